import { browserDialogs } from './browser-dialogs';
import type { AuthenticationService } from '../../src/services/authentication-service';

export const browserAuthentication: AuthenticationService = {
  hasPasscode: async () => true,
  async authenticate(reason) {
    const choice = await browserDialogs.showDialog({
      title: reason,
      message: 'A phone asks for a face, a fingerprint or its passcode here.',
      actions: [{ value: 'authenticate', label: 'Authenticate' }],
      cancelLabel: 'Cancel',
    });
    return choice !== null;
  },
  setAppSwitcherProtection: async () => {},
};
