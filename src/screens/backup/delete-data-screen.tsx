import { router } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useState } from 'react';

import { BackBar } from '../../components/back-bar';
import { ScreenTitle } from '../../components/detail-screen';
import { deleteAllData } from '../../core/backup/data-deletion';
import { useAction } from '../../hooks/use-action';
import { useServices } from '../../hooks/use-services';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { KeyboardScrollView } from '../../ui/keyboard-scroll-view';
import { Screen } from '../../ui/screen';
import { TextField } from '../../ui/text-field';

const CONFIRMATION_WORD = 'DELETE';
/** Keeps the button under the field above the keyboard. */
const KEYBOARD_OFFSET = 120;

export function DeleteDataScreen(): ReactNode {
  const services = useServices();
  const [typedText, setTypedText] = useState('');
  // Deletion clears the onboarding flag, on which the root layout replaces this screen.
  const { mutate: deleteData, isPending } = useAction(
    async () => {
      if (await services.journalLock.authorize('Delete all your data')) await deleteAllData(services);
    },
    {
      errorMessage: 'Not everything could be deleted. Check that your phone has free space, then try again.',
    },
  );
  usePreventRemove(isPending, () => {});

  return (
    <Screen>
      <BackBar />
      <KeyboardScrollView bottomOffset={KEYBOARD_OFFSET}>
        <ScreenTitle
          title="Delete all data"
          subtitle="Your journal, prayers, notes, plans, reminders and settings are erased from this phone."
        />
        <Banner
          icon={TriangleAlert}
          tone="danger"
          message="This can’t be undone. Only a file that you have exported can bring them back."
          action={
            isPending ? undefined : { label: 'Export first', onPress: () => router.push('/settings/export') }
          }
        />
        <TextField
          label={`Type ${CONFIRMATION_WORD} to confirm`}
          value={typedText}
          onChangeText={setTypedText}
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="done"
        />
        <Button
          label={isPending ? 'Deleting…' : 'Delete everything'}
          variant="danger"
          disabled={isPending || typedText.trim() !== CONFIRMATION_WORD}
          onPress={() => deleteData()}
        />
      </KeyboardScrollView>
    </Screen>
  );
}
