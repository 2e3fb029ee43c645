import type { ReactNode } from 'react';

import { GeneralSettings } from './general-settings';
import { DetailScreen } from '../../components/detail-screen';

export function SettingsScreen(): ReactNode {
  return (
    <DetailScreen title="Settings">
      <GeneralSettings />
    </DetailScreen>
  );
}
