import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { BackBar } from '../../components/back-bar';
import { ChecklistCaption, formatChecklistCount } from '../../components/checklist-card';
import { ChecklistItemRow } from '../../components/checklist-item-row';
import { ScreenTitle } from '../../components/detail-screen';
import { ItemActions } from '../../components/item-actions';
import { ItemRoute } from '../../components/item-route';
import { useDeleteAction } from '../../components/use-menu-actions';
import { type Checklist, deleteChecklist, findChecklist } from '../../core/checklists/checklist-repository';
import { getFormPath } from '../../core/links/routes';
import { useToday } from '../../hooks/use-current-time';
import { useFormatter } from '../../hooks/use-formatter';
import { useInstantFormatter } from '../../hooks/use-instant-formatter';
import { ListRow } from '../../ui/list-row';
import { Screen, screenStyles } from '../../ui/screen';
import { SectionHeader } from '../../ui/section';
import { SectionedList } from '../../ui/sectioned-list';

export function ChecklistDetailScreen(): ReactNode {
  return (
    <ItemRoute noun="checklist" find={findChecklist}>
      {(checklist) => <ChecklistDetail checklist={checklist} />}
    </ItemRoute>
  );
}

function ChecklistDetail({ checklist }: { checklist: Checklist }): ReactNode {
  const { id, title, items, lastResetAt, nextResetDate } = checklist;
  const today = useToday();
  const { formatRelativeDate } = useFormatter();
  const formatInstant = useInstantFormatter();
  const deleteAction = useDeleteAction(checklist, deleteChecklist, 'Its items are deleted with it.');
  const editPath = getFormPath('checklists', id);

  const itemRows =
    items.length > 0
      ? items.map((item) => <ChecklistItemRow key={item.id} item={item} />)
      : [
          <ListRow
            key="add"
            icon={Plus}
            title="Add the first item"
            onPress={() => router.navigate(editPath)}
          />,
        ];
  const resetRows =
    nextResetDate === null
      ? []
      : [
          <ListRow key="last" title="Last reset" value={formatInstant(lastResetAt)} />,
          <ListRow key="next" title="Next reset" value={formatRelativeDate(nextResetDate, today)} />,
        ];

  return (
    <Screen>
      <BackBar actions={<ItemActions editPath={editPath} menuActions={[deleteAction]} />} />
      <SectionedList
        ListHeaderComponent={
          <ScreenTitle title={title} subtitle={<ChecklistCaption checklist={checklist} variant="label" />} />
        }
        ListHeaderComponentStyle={screenStyles.listHeader}
        sections={[
          {
            key: 'items',
            header: <SectionHeader title="Items" detail={formatChecklistCount(checklist)} />,
            rows: itemRows,
          },
          { key: 'resets', rows: resetRows },
        ]}
      />
    </Screen>
  );
}
