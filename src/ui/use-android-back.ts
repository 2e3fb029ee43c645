import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Replaces the navigation of Android's Back while the component is mounted on the focused screen. */
export function useAndroidBack(listener: () => void): void {
  const isFocused = useIsFocused();
  const onBack = useEffectEvent(listener);

  useEffect(() => {
    if (Platform.OS !== 'android' || !isFocused) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [isFocused]);
}
