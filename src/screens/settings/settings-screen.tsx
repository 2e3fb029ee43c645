import type { ReactNode } from 'react';

import { DetailScreen } from '../../components/detail-screen';
import { GeneralSettings } from './general-settings';

export function SettingsScreen(): ReactNode {
  return (
    <DetailScreen title="Settings">
      <GeneralSettings />
    </DetailScreen>
  );
}
