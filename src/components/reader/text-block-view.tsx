import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useReaderState } from './reader-context';
import { SegmentText } from './segment-text';
import type { TextBlock } from '../../core/bible/text-blocks';
import { toVerseRef } from '../../core/bible/verse-ref';
import { Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';

/** Keeps the Hebrew letter that starts a label of Psalm 119 from reversing the line. */
const LEFT_TO_RIGHT_MARK = '\u200E';

interface TextBlockViewProps {
  block: TextBlock;
  /** In the verse layout the enclosing row is the control, and every number stands in the margin. */
  isInVerseRow?: boolean;
}

export function TextBlockView({
  block: { kind, headings, segments },
  isInVerseRow = false,
}: TextBlockViewProps): ReactNode {
  const { fontSize, lineHeight } = useReaderState();
  const hasGutter = isInVerseRow || kind !== 'paragraph';
  const [firstSegment] = segments;

  return (
    <View
      style={!isInVerseRow && [kind === 'paragraph' && styles.paragraph, kind === 'stanza' && styles.stanza]}
    >
      {headings.map((heading) =>
        heading.kind === 'title' ? (
          <Superscription key={heading.text} text={heading.text} />
        ) : (
          <Text key={heading.text} variant="overline" color="accent" align="center" style={styles.label}>
            {LEFT_TO_RIGHT_MARK + heading.text}
          </Text>
        ),
      )}
      <Row align="flex-start">
        {hasGutter && (
          <Text
            weight="semibold"
            color="textSecondary"
            style={[
              styles.gutter,
              { fontSize: fontSize * 0.56, lineHeight: lineHeight * 0.9, minWidth: fontSize * 1.3 },
            ]}
          >
            {firstSegment?.isVerseStart && toVerseRef(firstSegment.verse.displayId).verse}
          </Text>
        )}
        <Text
          variant="scripture"
          style={[
            styles.text,
            { fontSize, lineHeight },
            kind === 'indentedLine' && { paddingLeft: fontSize },
            kind === 'selah' && styles.selah,
          ]}
        >
          {segments.map((segment, index) => (
            <Fragment key={index}>
              {index > 0 && ' '}
              <SegmentText
                segment={segment}
                showsNumber={segment.isVerseStart && (index > 0 || !hasGutter)}
                isPressable={!isInVerseRow}
              />
            </Fragment>
          ))}
        </Text>
      </Row>
    </View>
  );
}

/** A Psalm's title or a book's colophon. */
export function Superscription({ text }: { text: string }): ReactNode {
  const { fontSize, lineHeight } = useReaderState();
  return (
    <Text
      variant="excerpt"
      color="textSecondary"
      align="center"
      style={[styles.superscription, { fontSize: fontSize * 0.85, lineHeight: lineHeight * 0.8 }]}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  paragraph: { paddingVertical: 7 },
  stanza: { paddingTop: spacing.lg },

  label: { paddingTop: spacing.lg, paddingBottom: spacing.md },
  superscription: { fontStyle: 'italic', paddingBottom: spacing.lg },
  gutter: { paddingRight: spacing.xs },
  text: { flex: 1 },
  selah: { textAlign: 'right', fontStyle: 'italic' },
});
