import type { ReactNode, Ref } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useColors } from './theme';
import { type ColorName, COMPACT_FONT_SCALE, fontWeights, type TextVariant, typography } from './tokens';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: keyof typeof fontWeights;
  align?: 'center' | 'right';
  /** Limits the system's text scaling, for a container that cannot grow. Defaults to true for `display`. */
  isCompact?: boolean;
  ref?: Ref<NativeText>;
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  isCompact = variant === 'display',
  style,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={isCompact ? COMPACT_FONT_SCALE : undefined}
      style={[
        typography[variant],
        { color: colors[color] },
        weight && { fontWeight: fontWeights[weight] },
        align && { textAlign: align },
        style,
      ]}
      {...props}
    />
  );
}
