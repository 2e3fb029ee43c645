import { type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Text } from './text';
import { useColors } from './theme';
import { radii, sizes, spacing } from './tokens';
import { Touchable } from './touchable';

const TRACK_PADDING = 3;
const MAX_FONT_SCALE = 1.6;

interface SegmentedControlProps<Value> {
  /** The accessibility label of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Scrolls when the segments do not fit, and keeps the selected one in view. */
export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const colors = useColors();
  const scrollViewRef = useRef<ScrollView>(null);
  const [centres, setCentres] = useState<Record<string, number>>({});
  const [trackWidth, setTrackWidth] = useState(0);
  const scrollOffset = Math.max(0, (centres[value] ?? 0) - trackWidth / 2);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: scrollOffset });
  }, [scrollOffset]);

  return (
    <ScrollView
      ref={scrollViewRef}
      onLayout={(event) => setTrackWidth(event.nativeEvent.layout.width)}
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.track, { backgroundColor: colors.surfaceMuted }]}
      contentContainerStyle={styles.trackContent}
    >
      <View role="tablist" aria-label={label} style={styles.segments}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="tab"
              aria-selected={isSelected}
              style={styles.segment}
              onPress={() => onChange(option.value)}
              onLayout={({ nativeEvent: { layout } }) =>
                setCentres((previous) => ({ ...previous, [option.value]: layout.x + layout.width / 2 }))
              }
            >
              <View
                style={[
                  styles.thumb,
                  isSelected && { backgroundColor: colors.surfaceSelected, borderColor: colors.border },
                ]}
              >
                <Text
                  variant="caption"
                  maxFontSizeMultiplier={MAX_FONT_SCALE}
                  weight={isSelected ? 'semibold' : 'medium'}
                  color={isSelected ? 'text' : 'textSecondary'}
                >
                  {option.label}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  track: { flexGrow: 0, flexShrink: 0, borderRadius: radii.input },
  trackContent: { flexGrow: 1 },
  segments: { flexGrow: 1, flexDirection: 'row', paddingHorizontal: TRACK_PADDING },
  segment: { flexGrow: 1, minHeight: sizes.touchTarget, paddingVertical: TRACK_PADDING },
  thumb: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    paddingVertical: spacing.xs,
    borderRadius: radii.input - TRACK_PADDING,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
