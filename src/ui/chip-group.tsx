import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from './button';
import { ColorDot } from './color-dot';
import { Row } from './stack';
import { useColors } from './theme';
import { sizes, spacing } from './tokens';

export interface ChipOption<Value> {
  value: Value;
  label: string;
  icon?: LucideIcon;
  dotColor?: string;
}

interface ChipGroupProps<Value> {
  /** The accessibility label of the group. */
  label: string;
  options: readonly ChipOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Scrolls one line across the screen margins instead of wrapping. */
  isScrollable?: boolean;
}

/** A single choice among chips. */
export function ChipGroup<Value extends string | number | null>({
  label,
  options,
  value,
  onChange,
  isScrollable,
}: ChipGroupProps<Value>): ReactNode {
  const colors = useColors();
  const chips = (
    <Row role="radiogroup" aria-label={label} wrap={!isScrollable} style={styles.chips}>
      {options.map((option) => (
        <Button
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          size="small"
          variant={option.value === value ? 'primary' : 'muted'}
          label={option.label}
          icon={option.icon}
          leading={
            option.dotColor !== undefined && (
              <ColorDot color={option.value === value ? colors.onPrimary : option.dotColor} />
            )
          }
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
  if (!isScrollable) return chips;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { columnGap: spacing.sm },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -sizes.screenMargin },
  scrollerContent: { paddingHorizontal: sizes.screenMargin },
});
