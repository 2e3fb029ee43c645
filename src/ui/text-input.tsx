import { type ReactNode, type Ref, use } from 'react';
import {
  StyleSheet,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { ColorSchemeContext, useColors } from './theme';
import { type TextVariant, typography } from './tokens';

export interface TextInputProps extends NativeTextInputProps {
  variant?: TextVariant;
  ref?: Ref<NativeTextInput>;
}

/** A themed input without a frame, as the editors use it. */
export function TextInput({ variant = 'body', style, ...props }: TextInputProps): ReactNode {
  const colors = useColors();
  // A line height misaligns the text of a single-line input on iOS.
  const { lineHeight, ...font } = typography[variant];
  return (
    <NativeTextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      keyboardAppearance={use(ColorSchemeContext)}
      style={[
        styles.input,
        font,
        { color: colors.text },
        props.multiline && { lineHeight, textAlignVertical: 'top' },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { padding: 0 },
});
