import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { Text as InlineText, Keyboard, StyleSheet } from 'react-native';

import { SourceLabel } from '../../components/verse-excerpt';
import type { SearchTerm } from '../../core/search/search-query';
import { buildSnippet, markMatches } from '../../core/search/text-matching';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

export interface SearchResult {
  label: string;
  text: string;
  path: string;
  /** Shows the whole text instead of a snippet. */
  isWhole?: boolean;
}

export const SearchResultRow = memo(function SearchResultRow({
  label,
  text,
  path,
  isWhole,
  terms,
}: SearchResult & { terms: SearchTerm[] }): ReactNode {
  const colors = useColors();
  const parts = isWhole ? markMatches(text, terms) : buildSnippet(text, terms);

  function openResult(): void {
    Keyboard.dismiss();
    router.push(path);
  }

  return (
    <Touchable onPress={openResult} style={styles.row}>
      <SourceLabel>{label}</SourceLabel>
      <Text variant="excerpt">
        {parts.map((part, index) =>
          part.isMatch ? (
            <InlineText key={index} style={{ backgroundColor: colors.yellowHighlight }}>
              {part.text}
            </InlineText>
          ) : (
            part.text
          ),
        )}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: 14 },
});
