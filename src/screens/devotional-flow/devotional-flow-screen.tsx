import { type ReactNode, useState } from 'react';
import { useDebounce } from 'use-debounce';

import { JournalStep, PrayerStep, ReadingStep, VerseStep } from './devotional-steps';
import { goBack } from '../../components/navigation';
import {
  completeDevotionalFlow,
  type DevotionalFlow,
  getDevotionalFlow,
} from '../../core/devotional-flow/devotional-flow';
import { useToday } from '../../hooks/use-current-time';
import { useDatabaseMutation } from '../../hooks/use-database-mutation';
import { useDatabaseQuery } from '../../hooks/use-database-query';
import { Screen } from '../../ui/screen';

const DOUBLE_TAP_MS = 400;
const STEP_COMPONENTS = { verse: VerseStep, reading: ReadingStep, prayer: PrayerStep, journal: JournalStep };

export function DevotionalFlowScreen(): ReactNode {
  const [date] = useState(useToday());
  const flow = useDatabaseQuery(['startedDevotionalFlow', date], (connection) =>
    getDevotionalFlow(connection, date),
  );
  return <Screen>{flow && <StartedFlow initialFlow={flow} />}</Screen>;
}

function StartedFlow({ initialFlow }: { initialFlow: DevotionalFlow }): ReactNode {
  // The steps stay as they were at the start, although finishing the reading removes it from later results.
  const [flow] = useState(initialFlow);
  const [stepIndex, setStepIndex] = useState(0);
  const [settledStepIndex] = useDebounce(stepIndex, DOUBLE_TAP_MS);
  const { mutate: saveCompletion } = useDatabaseMutation(completeDevotionalFlow);
  const Step = STEP_COMPONENTS[flow.steps[stepIndex] ?? 'journal'];

  function advanceFlow(): void {
    if (stepIndex + 1 < flow.steps.length) setStepIndex(stepIndex + 1);
    else saveCompletion(flow.date, { onSuccess: goBack });
  }

  return (
    <Step
      flow={flow}
      stepIndex={stepIndex}
      acceptsInput={settledStepIndex === stepIndex}
      onAdvance={advanceFlow}
    />
  );
}
