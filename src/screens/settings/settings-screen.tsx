import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { DataSettings } from './data-settings';
import { GeneralSettings } from './general-settings';
import { DetailScreen } from '../../components/detail-screen';
import { CardList } from '../../ui/card';
import { ListRow } from '../../ui/list-row';

export function SettingsScreen(): ReactNode {
  return (
    <DetailScreen title="Settings">
      <GeneralSettings />
      <DataSettings />
      <CardList>
        <ListRow
          icon={Trash}
          title="Delete all data"
          isDestructive
          trailing={null}
          onPress={() => router.push('/settings/delete-data')}
        />
      </CardList>
      <CardList>
        <ListRow icon={Info} title="About" onPress={() => router.push('/settings/about')} />
      </CardList>
    </DetailScreen>
  );
}
