export interface DialogAction<Value extends string> {
  value: Value;
  label: string;
  isDestructive?: boolean;
}

export interface DialogRequest<Value extends string> {
  title: string;
  message?: string;
  /** At most two: an Android alert has three buttons, and one of them cancels. */
  actions: [DialogAction<Value>] | [DialogAction<Value>, DialogAction<Value>];
  cancelLabel: string;
}

export interface DialogService {
  /** Resolves to the value of the chosen action, or to null on cancellation. */
  showDialog: <Value extends string>(request: DialogRequest<Value>) => Promise<Value | null>;
}
