import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Field, type FieldProps } from './field';
import { TextInput, type TextInputProps } from './text-input';
import { useColors } from './theme';
import { radii, spacing } from './tokens';

export type TextFieldProps = Omit<FieldProps, 'children'> &
  Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'>;

export function TextField({ label, hint, error, ...props }: TextFieldProps): ReactNode {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.border;

  return (
    <Field label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          {
            backgroundColor: colors.surface,
            borderColor: error === undefined ? validBorderColor : colors.danger,
          },
        ]}
        {...props}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 54,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.input,
    borderWidth: 1,
  },
  multiline: { minHeight: 96 },
});
