import { createContext } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import type { AnimatedRef } from 'react-native-reanimated';

/** The enclosing scroll view, which a drag near its edge scrolls. */
export const ScrollRefContext = createContext<AnimatedRef<KeyboardAwareScrollViewRef> | undefined>(undefined);
