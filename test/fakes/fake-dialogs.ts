export function createFakeDialogs() {
  const dialogs = {
    /** The request of the open dialog, or null. */
    openDialog: null,
    showDialog: (request) =>
      new Promise((resolve) => {
        dialogs.openDialog = { ...request, resolve };
      }),
    pressButton(label) {
      const { actions, cancelLabel, resolve } = dialogs.openDialog;
      const button = [...actions, { label: cancelLabel, value: null }].find(
        (action) => action.label === label,
      );
      if (!button) throw new Error(`The open dialog has no button with label "${label}"`);
      dialogs.openDialog = null;
      resolve(button.value);
    },
  };
  return dialogs;
}
