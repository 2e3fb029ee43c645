import { router } from 'expo-router';

/** A screen that a link opened can be the only one in the stack. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
