import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Row } from './stack';
import { TextInput, type TextInputProps } from './text-input';
import { useColors } from './theme';
import { COMPACT_FONT_SCALE, radii, sizes } from './tokens';

interface SearchFieldProps extends Omit<TextInputProps, 'style'> {
  /** The accessibility label. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...props }: SearchFieldProps): ReactNode {
  const colors = useColors();
  return (
    <Row gap="sm" style={[styles.frame, { backgroundColor: colors.surfaceMuted }]}>
      <Icon icon={Search} color="textSecondary" size={18} />
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
        {...props}
      />
      {props.value !== '' && (
        <IconButton icon={X} label="Clear" variant="plain" onPress={() => props.onChangeText('')} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.input, paddingLeft: 14 },
  input: { flex: 1, minWidth: 0, minHeight: sizes.touchTarget },
});
