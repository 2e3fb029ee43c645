import { type ReactNode, useRef } from 'react';
import { type FieldValues, FormProvider, type UseFormReturn, useFormState } from 'react-hook-form';
import { Platform, StyleSheet } from 'react-native';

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

interface FormScreenProps<Input extends FieldValues, Output> {
  title: string;
  saveLabel?: string;
  form: UseFormReturn<Input, unknown, Output>;
  save: (connection: Connection, values: Output, context: WriteContext) => Promise<unknown>;
  children: ReactNode;
}

/** A modal form. It validates and saves once, stays open after a failure, and asks before discarding. */
export function FormScreen<Input extends FieldValues, Output>({
  title,
  saveLabel = 'Save',
  form,
  save,
  children,
}: FormScreenProps<Input, Output>): ReactNode {
  const { isDirty } = useFormState({ control: form.control });
  const disableGuard = useDiscardGuard(isDirty, {
    title: 'Discard your changes?',
    message: 'They haven’t been saved.',
  });
  // A ref, because a second tap can arrive before the next render.
  const isSavingRef = useRef(false);
  const { mutate } = useDatabaseMutation(save, {
    onSuccess() {
      disableGuard();
      goBack();
    },
  });

  function saveOnce(values: Output): void {
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    mutate(values, { onError: () => (isSavingRef.current = false) });
  }

  return (
    <Screen omittedInset={Platform.OS === 'ios' ? 'top' : undefined}>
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
}

const styles = StyleSheet.create({
  cancelButton: { paddingLeft: 2 },
  title: { flex: 1 },
});
