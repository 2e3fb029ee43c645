import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Verse } from '../../core/bible/verse-repository';
import { HIGHLIGHT_COLOURS, setHighlights } from '../../core/verses/highlight-repository';
import type { VerseAnnotations } from '../../core/verses/verse-annotations';
import { useDatabaseMutation } from '../../hooks/use-database-mutation';
import { Row } from '../../ui/stack';
import { highlightSwatches, palettes, radii, sizes } from '../../ui/tokens';
import { CheckTarget } from '../checkbox';

interface HighlightPickerProps {
  verses: Verse[];
  annotations: VerseAnnotations;
  onPick: () => void;
}

/** Picking the colour that all `verses` already have removes it. */
export function HighlightPicker({ verses, annotations, onPick }: HighlightPickerProps): ReactNode {
  const { mutate: saveHighlights } = useDatabaseMutation(setHighlights, { onSuccess: onPick });
  const verseIds = verses.map(({ verseId }) => verseId);

  return (
    <Row>
      {HIGHLIGHT_COLOURS.map((colour) => {
        const isApplied = verseIds.every((verseId) => annotations[verseId]?.highlight === colour);
        return (
          <CheckTarget
            key={colour}
            label={`Highlight in ${colour}`}
            isChecked={isApplied}
            onChange={(isChecked) => saveHighlights({ verseIds, colour: isChecked ? colour : null })}
            style={styles.target}
          >
            <View aria-hidden style={[styles.swatch, { backgroundColor: highlightSwatches[colour] }]}>
              {isApplied && <Check size={18} strokeWidth={2.5} color={palettes.light.text} />}
            </View>
          </CheckTarget>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  target: { width: sizes.touchTarget, height: sizes.touchTarget, padding: 6 },
  swatch: { flex: 1, borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center' },
});
