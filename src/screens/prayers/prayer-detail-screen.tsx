import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';

import { PrayerRoute } from './prayer-route';
import { CompletionButton } from '../../components/completion-button';
import { DetailScreen } from '../../components/detail-screen';
import { ItemActions } from '../../components/item-actions';
import { ItemCaption } from '../../components/item-caption';
import { JournalGate } from '../../components/journal-gate';
import { AnswerDate } from '../../components/prayer-card';
import { useDeleteAction } from '../../components/use-menu-actions';
import {
  countPrayedDays,
  deletePrayerRequest,
  type PrayerRequest,
  reopenPrayerRequest,
  setRequestsPrayed,
} from '../../core/prayers/prayer-repository';
import { useToday } from '../../hooks/use-current-time';
import { useDatabaseMutation } from '../../hooks/use-database-mutation';
import { useDatabaseQuery } from '../../hooks/use-database-query';
import { useFormatter } from '../../hooks/use-formatter';
import { useWeekdaysLabel } from '../../hooks/use-weekdays-label';
import { Button } from '../../ui/button';
import { Card, CardList } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';

export function PrayerDetailScreen(): ReactNode {
  return (
    <JournalGate>
      <PrayerRoute>{(request) => <PrayerDetail request={request} />}</PrayerRoute>
    </JournalGate>
  );
}

function PrayerDetail({ request }: { request: PrayerRequest }): ReactNode {
  const { id, title, details, createdOn, lastPrayedOn, answeredOn, answerNote, projectId } = request;
  const today = useToday();
  const { formatCount, formatMonthDay } = useFormatter();
  const weekdaysLabel = useWeekdaysLabel(request.weekdays);
  const prayedDayCount =
    useDatabaseQuery(['prayedDayCount', id], (connection) => countPrayedDays(connection, id)) ?? 0;
  const { mutate: savePrayed } = useDatabaseMutation(setRequestsPrayed);
  const { mutate: reopenRequest } = useDatabaseMutation(reopenPrayerRequest);
  // The alert omits the title, because the journal lock cannot hide an alert.
  const deleteAction = useDeleteAction({ id }, deletePrayerRequest);
  const openAnswerForm = (): void => router.navigate({ pathname: '/prayers/answer', params: { id } });
  const answerActions = [
    { title: 'Edit the answer', icon: Pencil, onPress: openAnswerForm },
    { title: 'Keep praying for this', icon: Undo2, onPress: () => reopenRequest(id) },
  ];

  return (
    <DetailScreen
      title={title}
      subtitle={
        <ItemCaption variant="label" parts={[answeredOn === null && weekdaysLabel]} projectId={projectId} />
      }
      description={details}
      actions={
        <ItemActions
          editPath={`/prayers/edit?id=${encodeURIComponent(id)}`}
          menuActions={answeredOn ? [...answerActions, deleteAction] : [deleteAction]}
        />
      }
      footer={
        answeredOn === null && (
          <CompletionButton
            isDone={lastPrayedOn === today}
            openLabel="Mark as prayed"
            doneLabel="Prayed today"
            onChange={(isPrayed) => savePrayed({ requestIds: [id], isPrayed })}
          />
        )
      }
    >
      {answeredOn !== null && (
        <Card tone="accentContainer" style={{ gap: spacing.sm }}>
          <AnswerDate date={answeredOn} />
          {answerNote !== '' && (
            <Text variant="prose" selectable style={{ fontStyle: 'italic' }}>
              {answerNote}
            </Text>
          )}
        </Card>
      )}
      <CardList>
        <ListRow title="First asked" value={formatMonthDay(createdOn, today)} />
        {lastPrayedOn !== null && <ListRow title="Last prayed" value={formatMonthDay(lastPrayedOn, today)} />}
        {prayedDayCount > 0 && <ListRow title="Prayed on" value={formatCount(prayedDayCount, 'day')} />}
      </CardList>
      {answeredOn === null && (
        <Button variant="tonal" icon={Sparkles} label="Mark as answered" onPress={openAnswerForm} />
      )}
    </DetailScreen>
  );
}
