import BookOpen from 'lucide-react-native/icons/book-open';
import { type ReactNode, useRef, useState } from 'react';
import { type TextInput as NativeTextInput, StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CitedPassages } from './cited-passages';
import type { JournalEditorState } from './use-journal-editor';
import { VersePickerSheet } from './verse-picker-sheet';
import { appendParagraph } from '../../core/journal/journal-repository';
import { useToday } from '../../hooks/use-current-time';
import { useFormatter } from '../../hooks/use-formatter';
import { isSameYear } from '../../lib/local-date';
import { Button } from '../../ui/button';
import { KeyboardScrollView } from '../../ui/keyboard-scroll-view';
import { Column, Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { TextInput } from '../../ui/text-input';
import { useColors } from '../../ui/theme';
import { sizes, spacing } from '../../ui/tokens';

/** The toolbar and one line of text. */
const CARET_CLEARANCE = 104;

interface JournalEditorProps {
  editor: JournalEditorState;
  autoFocus: boolean;
  /** Stands at the end of the toolbar, which stays above the keyboard. */
  mainAction?: ReactNode;
}

export function JournalEditor({
  editor: { date, text, changeText, saveNow },
  autoFocus,
  mainAction,
}: JournalEditorProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const today = useToday();
  const { formatDate } = useFormatter();
  const bodyRef = useRef<NativeTextInput>(null);
  // Puts the caret at the end of the text, then leaves the selection to the input.
  const [initialSelection, setInitialSelection] = useState(
    autoFocus ? { start: text.body.length } : undefined,
  );
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function addReference(label: string): void {
    setIsPickerOpen(false);
    changeText({ body: appendParagraph(text.body, label) });
    saveNow();
  }

  return (
    <>
      <KeyboardScrollView bottomOffset={CARET_CLEARANCE} contentContainerStyle={styles.content}>
        <Column gap="sm">
          <Text variant="overline" color="textSecondary" role="heading">
            {formatDate(date, isSameYear(date, today) ? 'weekdayMonthDay' : 'full')}
          </Text>
          <TextInput
            variant="title"
            aria-label="Title"
            placeholder="Title (optional)"
            multiline
            scrollEnabled={false}
            enterKeyHint="next"
            submitBehavior="submit"
            value={text.title}
            onChangeText={(title) => changeText({ title: title.replaceAll('\n', ' ') })}
            onSubmitEditing={() => bodyRef.current?.focus()}
            style={styles.title}
          />
          <TextInput
            ref={bodyRef}
            variant="prose"
            aria-label="Entry"
            placeholder="Write your prayer…"
            multiline
            scrollEnabled={false}
            autoFocus={autoFocus}
            selection={initialSelection}
            onFocus={() => setInitialSelection(undefined)}
            value={text.body}
            onChangeText={(body) => changeText({ body })}
            style={styles.body}
          />
        </Column>
        <CitedPassages date={date} />
      </KeyboardScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <Row
          gap="md"
          justify="space-between"
          style={[styles.toolbar, { backgroundColor: colors.background }]}
        >
          <Button
            size="small"
            variant="muted"
            icon={BookOpen}
            label="Add a verse"
            onPress={() => setIsPickerOpen(true)}
          />
          {mainAction}
        </Row>
      </KeyboardStickyView>
      {isPickerOpen && (
        <VersePickerSheet date={date} onPick={addReference} onClose={() => setIsPickerOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: sizes.readerMargin, paddingTop: spacing.xs },
  title: { fontSize: 27, lineHeight: 36 },
  body: { minHeight: 210 },
  toolbar: { paddingHorizontal: sizes.screenMargin, paddingVertical: spacing.sm },
});
