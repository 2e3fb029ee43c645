import { type ReactNode, useId, useState } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { buildLandscapeSvg, LANDSCAPE_PALETTES, type LandscapeOptions } from '../lib/landscape';

/** Fills its parent with the illustration. */
export function LandscapeBackground({
  period,
  hillHeight,
}: Pick<LandscapeOptions, 'period' | 'hillHeight'>): ReactNode {
  const idPrefix = useId();
  const [layout, setLayout] = useState<LayoutRectangle>();
  return (
    <View
      aria-hidden
      style={[StyleSheet.absoluteFill, { backgroundColor: LANDSCAPE_PALETTES[period].sky[0] }]}
      onLayout={(event) => setLayout(event.nativeEvent.layout)}
    >
      {layout && layout.height > 0 && (
        <SvgXml
          xml={buildLandscapeSvg({
            period,
            hillHeight,
            idPrefix,
            width: Math.ceil(layout.width),
            height: Math.ceil(layout.height),
          })}
        />
      )}
    </View>
  );
}
