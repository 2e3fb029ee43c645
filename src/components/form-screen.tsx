import { type ReactNode, useRef } from 'react';
import { type FieldValues, FormProvider, type UseFormReturn, useFormState } from 'react-hook-form';
import { Platform, StyleSheet } from 'react-native';

import { JournalGate } from './journal-gate';
import { goBack } from './navigation';
import type { WriteContext } from '../core/time/write-context';
import type { Connection } from '../db/database';
import { useDatabaseMutation } from '../hooks/use-database-mutation';
import { useDiscardGuard } from '../hooks/use-discard-guard';
import { Button } from '../ui/button';
import { KeyboardScrollView } from '../ui/keyboard-scroll-view';
import { Screen } from '../ui/screen';
import { Text } from '../ui/text';
import { ToastHost } from '../ui/toast';
import { TopBar } from '../ui/top-bar';

interface FormScreenProps<Input extends FieldValues, Output, Result> {
  title: string;
  saveLabel?: string;
  form: UseFormReturn<Input, unknown, Output>;
  save: (connection: Connection, values: Output, context: WriteContext) => Promise<Result>;
  /** Called after the form has closed. */
  onSaved?: (result: Result) => void;
  /** Puts the form under the journal lock. Its route is pushed, like the other screens under the lock. */
  isPrivate?: boolean;
  children: ReactNode;
}

/** A form screen. It validates and saves once, stays open after a failure, and asks before discarding. */
export function FormScreen<Input extends FieldValues, Output, Result>({
  title,
  saveLabel = 'Save',
  form,
  save,
  onSaved,
  isPrivate,
  children,
}: FormScreenProps<Input, Output, Result>): ReactNode {
  const { isDirty } = useFormState({ control: form.control });
  const disableGuard = useDiscardGuard(isDirty, {
    title: 'Discard your changes?',
    message: 'They haven’t been saved.',
  });
  // A ref, because a second tap can arrive before the next render.
  const isSavingRef = useRef(false);
  const { mutate } = useDatabaseMutation(save, {
    onSuccess(result) {
      disableGuard();
      goBack();
      onSaved?.(result);
    },
  });

  function saveOnce(values: Output): void {
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    mutate(values, { onError: () => (isSavingRef.current = false) });
  }

  const content = (
    <Screen omittedInset={Platform.OS === 'ios' && !isPrivate ? 'top' : undefined}>
      <TopBar
        actions={<Button size="small" label={saveLabel} onPress={() => form.handleSubmit(saveOnce)()} />}
      >
        <Button size="small" variant="plain" label="Cancel" onPress={goBack} style={styles.cancelButton} />
        <Text variant="heading" role="heading" align="center" isCompact style={styles.title}>
          {title}
        </Text>
      </TopBar>
      <KeyboardScrollView>
        <FormProvider {...form}>{children}</FormProvider>
      </KeyboardScrollView>
      <ToastHost />
    </Screen>
  );
  return isPrivate ? <JournalGate>{content}</JournalGate> : content;
}

const styles = StyleSheet.create({
  cancelButton: { paddingLeft: 2 },
  title: { flex: 1 },
});
