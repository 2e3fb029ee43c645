import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactNode } from 'react';
import { StyleSheet, Text as InlineText, View } from 'react-native';

import { useReaderState } from './reader-context';
import type { TextRun, VerseSegment } from '../../core/bible/text-blocks';
import { toVerseRef } from '../../core/bible/verse-ref';
import { Icon } from '../../ui/icon';
import { useColors } from '../../ui/theme';

/** Nested text has no baseline offset, so raised numbers are these characters. */
const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
const NO_BREAK_SPACE = '\u00A0';
const SMALL_CAPITALS_SCALE = 0.8;

interface SegmentTextProps {
  segment: VerseSegment;
  showsNumber: boolean;
  isPressable: boolean;
}

/** Inline content, which inherits the font of the enclosing block. */
export function SegmentText({ segment, showsNumber, isPressable }: SegmentTextProps): ReactNode {
  const colors = useColors();
  const { annotations, selectedVerseIds, linkedVerseId, fontSize, onPressVerse } = useReaderState();
  const { verse, runs, isVerseEnd } = segment;
  const { hasNote, highlight } = annotations[verse.verseId] ?? {};
  const isSelected = selectedVerseIds.includes(verse.verseId);
  const selectVerse = isPressable ? () => onPressVerse(verse) : undefined;
  const number = String(toVerseRef(verse.displayId).verse).replace(/\d/g, (digit) =>
    SUPERSCRIPT_DIGITS.charAt(Number(digit)),
  );

  return (
    <InlineText onPress={selectVerse} onLongPress={selectVerse}>
      {showsNumber && (
        <InlineText style={[styles.number, { color: colors.textSecondary }]}>
          {number + NO_BREAK_SPACE}
        </InlineText>
      )}
      <InlineText
        style={[
          verse.text === null && [styles.italic, { color: colors.textSecondary }],
          isSelected && styles.underlined,
          (isSelected || verse.verseId === linkedVerseId) && { backgroundColor: colors.border },
          highlight && { backgroundColor: colors[`${highlight}Highlight`] },
        ]}
      >
        {runs.map((run, index) => (run.styles.length === 0 ? run.text : <StyledRun key={index} run={run} />))}
      </InlineText>
      {hasNote && isVerseEnd && (
        <>
          {NO_BREAK_SPACE}
          <View accessible role="img" aria-label="Has a note">
            <Icon icon={StickyNote} color="accent" size={Math.round(fontSize * 0.75)} strokeWidth={2} />
          </View>
        </>
      )}
    </InlineText>
  );
}

function StyledRun({ run: { text, styles: runStyles } }: { run: TextRun }): ReactNode {
  const colors = useColors();
  const { fontSize, showsWordsOfJesusInRed } = useReaderState();
  return (
    <InlineText
      style={[
        runStyles.includes('suppliedWords') && styles.italic,
        runStyles.includes('wordsOfJesus') && showsWordsOfJesusInRed && { color: colors.wordsOfJesus },
      ]}
    >
      {runStyles.includes('divineNames') ? (
        <>
          {text.charAt(0)}
          <InlineText style={{ fontSize: fontSize * SMALL_CAPITALS_SCALE }}>{text.slice(1)}</InlineText>
        </>
      ) : (
        text
      )}
    </InlineText>
  );
}

const styles = StyleSheet.create({
  number: { fontFamily: 'Inter', fontWeight: '500' },
  italic: { fontStyle: 'italic' },
  underlined: { textDecorationLine: 'underline' },
});
