import { createContext, use } from 'react';
import type { ScrollView } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';

export const ScrollRefContext = createContext<AnimatedRef<ScrollView> | undefined>(undefined);

/** Returns the enclosing scroll view, which a drag near its edge scrolls. */
export function useScrollRef(): AnimatedRef<ScrollView> | undefined {
  return use(ScrollRefContext);
}
