import type { DialogService } from '../../src/services/dialog-service';

export const browserDialogs: DialogService = {
  showDialog: ({ title, message = '', actions, cancelLabel }) =>
    new Promise((resolve) => {
      const dialog = Object.assign(document.createElement('dialog'), { ariaLabel: title });
      const buttons = [...actions, { value: null, label: cancelLabel, isDestructive: false }].map((action) =>
        Object.assign(document.createElement('button'), {
          textContent: action.label,
          className: action.isDestructive ? 'destructive' : '',
          onclick() {
            resolve(action.value);
            dialog.close();
          },
        }),
      );
      dialog.append(
        Object.assign(document.createElement('h2'), { textContent: title }),
        Object.assign(document.createElement('p'), { textContent: message }),
        ...buttons,
      );
      dialog.onclose = () => {
        resolve(null);
        dialog.remove();
      };
      document.body.append(dialog);
      dialog.showModal();
    }),
};
