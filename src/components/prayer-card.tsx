import { router } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Checkbox } from './checkbox';
import { ItemCaption } from './item-caption';
import { getItemPath } from '../core/links/routes';
import { isRequestDue, type PrayerRequest, setRequestsPrayed } from '../core/prayers/prayer-repository';
import { useToday } from '../hooks/use-current-time';
import { useDatabaseMutation } from '../hooks/use-database-mutation';
import { useFormatter } from '../hooks/use-formatter';
import { useWeekdaysLabel } from '../hooks/use-weekdays-label';
import type { LocalDate } from '../lib/local-date';
import { Card } from '../ui/card';
import { Icon } from '../ui/icon';
import { Row } from '../ui/stack';
import { Text } from '../ui/text';
import { spacing } from '../ui/tokens';
import { Touchable } from '../ui/touchable';

export const PrayerCard = memo(function PrayerCard({ request }: { request: PrayerRequest }): ReactNode {
  return request.answeredOn === null ? (
    <OpenRequestCard request={request} />
  ) : (
    <AnsweredRequestCard request={request} answeredOn={request.answeredOn} />
  );
});

function OpenRequestCard({ request }: { request: PrayerRequest }): ReactNode {
  const { id, title, details, createdOn, lastPrayedOn, projectId } = request;
  const today = useToday();
  const { formatMonthDay } = useFormatter();
  const weekdaysLabel = useWeekdaysLabel(request.weekdays);
  const { mutate: savePrayed } = useDatabaseMutation(setRequestsPrayed);
  const history =
    lastPrayedOn && lastPrayedOn !== today
      ? `last prayed ${formatMonthDay(lastPrayedOn, today)}`
      : `since ${formatMonthDay(createdOn, today)}`;

  return (
    <Card style={styles.openCard}>
      <Touchable onPress={() => router.push(getItemPath('prayers', id))} style={styles.body}>
        <Text variant="heading" style={styles.title}>
          {title}
        </Text>
        {details !== '' && (
          <Text variant="excerpt" color="textSecondary" numberOfLines={4} style={styles.title}>
            {details}
          </Text>
        )}
        <ItemCaption parts={[weekdaysLabel, history]} projectId={projectId} />
      </Touchable>
      {isRequestDue(request, today) && (
        <Checkbox
          label={`Prayed: ${title}`}
          isChecked={lastPrayedOn === today}
          onChange={(isPrayed) => savePrayed({ requestIds: [id], isPrayed })}
          style={styles.checkbox}
        />
      )}
    </Card>
  );
}

function AnsweredRequestCard({
  request,
  answeredOn,
}: {
  request: PrayerRequest;
  answeredOn: LocalDate;
}): ReactNode {
  const { id, title, answerNote, createdOn, projectId } = request;
  const today = useToday();
  const { formatMonthDay } = useFormatter();
  return (
    <Card onPress={() => router.push(getItemPath('prayers', id))} style={styles.answeredCard}>
      <AnswerDate date={answeredOn} />
      <Text variant="heading">{title}</Text>
      {answerNote !== '' && (
        <Text variant="excerpt" numberOfLines={6} style={styles.answerNote}>
          {answerNote}
        </Text>
      )}
      <ItemCaption parts={[`First asked ${formatMonthDay(createdOn, today)}`]} projectId={projectId} />
    </Card>
  );
}

export function AnswerDate({ date }: { date: LocalDate }): ReactNode {
  const today = useToday();
  const { formatMonthDay } = useFormatter();
  return (
    <Row gap="sm">
      <Icon icon={Sparkles} color="accent" size={15} />
      <Text variant="overline" color="accent" style={styles.answerDate}>
        Answered {formatMonthDay(date, today)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  openCard: { padding: 0 },
  body: { gap: spacing.xs, padding: spacing.lg },
  title: { paddingRight: spacing.xxxl },
  checkbox: { position: 'absolute', top: 0, right: 0, padding: spacing.lg },
  answeredCard: { gap: 6 },
  answerDate: { flex: 1 },
  answerNote: { fontStyle: 'italic' },
});
