import { NavigationContext } from 'expo-router/react-navigation';
import { type ReactNode, use } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a pressable with the role `button` and visible press feedback. */
export function Touchable({ style, onPress, ...props }: TouchableProps): ReactNode {
  const navigation = use(NavigationContext);
  // The second tap of a double tap can arrive after the first has navigated away.
  const pressIfFocused: typeof onPress = (event) => {
    if (navigation?.isFocused() ?? true) onPress?.(event);
  };
  return (
    <Pressable
      role="button"
      onPress={pressIfFocused}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
});
