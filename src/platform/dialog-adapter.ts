import { Alert } from 'react-native';

import type { DialogService } from '../services/dialog-service';

export const dialogAdapter: DialogService = {
  showDialog: ({ title, message, actions, cancelLabel }) =>
    new Promise((resolve) => {
      Alert.alert(
        title,
        message,
        [
          { text: cancelLabel, style: 'cancel', onPress: () => resolve(null) },
          ...actions.map(({ value, label, isDestructive }) => ({
            text: label,
            style: isDestructive ? ('destructive' as const) : ('default' as const),
            onPress: () => resolve(value),
          })),
        ],
        { cancelable: true, onDismiss: () => resolve(null) },
      );
    }),
};
