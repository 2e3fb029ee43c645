import type { ReactNode } from 'react';

import { StepButton, StepLayout, type StepProps, StepTitle } from './step-layout';
import { DailyVerseCard } from '../../components/daily-verse-card';
import { JournalEditor } from '../../components/journal-editor/journal-editor';
import { JournalEditorLoader } from '../../components/journal-editor/journal-editor-loader';
import { SaveStatusLabel } from '../../components/journal-editor/save-status-label';
import { LockedState } from '../../components/journal-gate';
import { PrayerCard } from '../../components/prayer-card';
import { PlanDayReader } from '../../components/reader/plan-day-reader';
import { listTodayRequests, setRequestsPrayed } from '../../core/prayers/prayer-repository';
import type { PlanDay } from '../../core/reading/reading-plan-repository';
import { setPlanDayRead } from '../../core/reading/reading-progress';
import { useToday } from '../../hooks/use-current-time';
import { useDatabaseMutation } from '../../hooks/use-database-mutation';
import { useDatabaseQuery } from '../../hooks/use-database-query';
import { useJournalLock } from '../../hooks/use-journal-lock';
import { Button } from '../../ui/button';
import { ScreenScrollView, screenStyles } from '../../ui/screen';
import { SectionedList } from '../../ui/sectioned-list';
import { Text } from '../../ui/text';

export function VerseStep(step: StepProps): ReactNode {
  return (
    <StepLayout step={step} status={null} onContinue={step.onAdvance}>
      <ScreenScrollView contentContainerStyle={screenStyles.listHeader}>
        <StepTitle step={step} title="Be still" />
        <DailyVerseCard verse={step.flow.verse} isExpanded />
        <Text variant="excerpt" color="textSecondary" align="center" style={{ fontStyle: 'italic' }}>
          Take a breath, and read it slowly.
        </Text>
      </ScreenScrollView>
    </StepLayout>
  );
}

export function ReadingStep(step: StepProps): ReactNode {
  const { mutate: markRead } = useDatabaseMutation(
    async (connection, planDays: PlanDay[], context) => {
      for (const planDay of planDays) await setPlanDayRead(connection, { planDay, isRead: true }, context);
    },
    { onSuccess: step.onAdvance },
  );
  return (
    <StepLayout step={step} onContinue={() => markRead(step.flow.planDays)}>
      <PlanDayReader planDays={step.flow.planDays} />
    </StepLayout>
  );
}

export function PrayerStep(step: StepProps): ReactNode {
  const today = useToday();
  const { isLocked } = useJournalLock();
  const requests =
    useDatabaseQuery(['todayRequests', today], (connection) => listTodayRequests(connection, today)) ?? [];
  const { mutate: savePrayed } = useDatabaseMutation(setRequestsPrayed);
  const requestIds = requests.filter(({ lastPrayedOn }) => lastPrayedOn !== today).map(({ id }) => id);

  if (isLocked)
    return (
      <StepLayout step={step}>
        <LockedState />
      </StepLayout>
    );
  return (
    <StepLayout step={step} onContinue={step.onAdvance}>
      <SectionedList
        ListHeaderComponent={<StepTitle step={step} title="Pray" />}
        ListHeaderComponentStyle={screenStyles.listHeader}
        ListFooterComponent={
          requestIds.length > 1 ? (
            <Button
              variant="text"
              size="small"
              label="Mark all as prayed"
              onPress={() => savePrayed({ requestIds, isPrayed: true })}
            />
          ) : null
        }
        sections={[
          {
            key: 'requests',
            hasSeparateCards: true,
            rows: requests.map((request) => <PrayerCard key={request.id} request={request} />),
          },
        ]}
      />
    </StepLayout>
  );
}

export function JournalStep(step: StepProps): ReactNode {
  if (useJournalLock().isLocked)
    return (
      <StepLayout step={step}>
        <LockedState />
      </StepLayout>
    );
  return (
    <JournalEditorLoader date={step.flow.date}>
      {(editor) => (
        <StepLayout step={step} status={<SaveStatusLabel editor={editor} />}>
          <JournalEditor
            editor={editor}
            autoFocus
            mainAction={<StepButton step={step} label="Done" onPress={step.onAdvance} style={{ flex: 1 }} />}
          />
        </StepLayout>
      )}
    </JournalEditorLoader>
  );
}
