export interface AuthenticationService {
  /** False when the device has neither a passcode nor biometrics. */
  hasPasscode: () => Promise<boolean>;
  /** Shows the system's prompt, with passcode fallback. Resolves to false on cancellation or failure. */
  authenticate: (reason: string) => Promise<boolean>;
  /** Hides the app's content in the app switcher. */
  setAppSwitcherProtection: (isEnabled: boolean) => Promise<void>;
}
