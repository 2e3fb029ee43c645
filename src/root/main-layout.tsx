import { router } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

import { StackLayout } from './stack-layout';
import { useServices } from '../hooks/use-services';

/** The stack of all screens after onboarding. It opens the subject of a tapped reminder. */
export function MainLayout(): ReactNode {
  const { notifications } = useServices();
  useEffect(() => notifications.addTapListener((path) => router.navigate(path)), [notifications]);
  return <StackLayout />;
}
