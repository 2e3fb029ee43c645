import { router } from 'expo-router';

import { getItemPath } from '../../core/links/routes';

export function openStartedPlan(planId: string): void {
  router.push(getItemPath('reading-plans', planId));
}
