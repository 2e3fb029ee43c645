import { type SampleContext, shiftContext } from './sample-context';
import { saveChecklist, setChecklistItemDone } from '../../src/core/checklists/checklist-repository';
import { saveDeadline, setDeadlineDone } from '../../src/core/deadlines/deadline-repository';
import { addGoalProgress, saveGoal } from '../../src/core/goals/goal-repository';
import { saveHabit, setHabitArchived } from '../../src/core/habits/habit-repository';
import { addHabitSkips } from '../../src/core/habits/habit-skip-repository';
import { DEFAULT_HABIT_VALUES, type HabitValues } from '../../src/core/habits/habit-values';
import { insertRows } from '../../src/db/insert-rows';
import { addDays, FRIDAY, getWeekday, listDates, MONDAY, WEDNESDAY } from '../../src/lib/local-date';

/** The typical sample has no check or journal entry older than this, except one entry a year ago. */
export const TYPICAL_DAY_COUNT = 90;

export async function insertHabits({ connection, context, projectIds }: SampleContext): Promise<void> {
  async function insertHabit(values: Partial<HabitValues>, uncheckedDayOffsets: number[]): Promise<string> {
    const habit = { ...DEFAULT_HABIT_VALUES, ...values };
    const habitId = await saveHabit(connection, habit, shiftContext(context, -TYPICAL_DAY_COUNT));
    const dates = listDates(addDays(context.today, -TYPICAL_DAY_COUNT), TYPICAL_DAY_COUNT + 1).filter(
      (date, index) =>
        habit.weekdays.includes(getWeekday(date)) && !uncheckedDayOffsets.includes(index - TYPICAL_DAY_COUNT),
    );
    await insertRows(
      connection,
      'habitCheck',
      dates.map((date) => ({ habitId, date })),
    );
    return habitId;
  }

  const { faith, family, church } = projectIds;
  const habitId = await insertHabit(
    { title: 'Morning prayer', reminderTime: '06:30', autoCheckTrigger: 'prayer', projectId: faith },
    [-24, -32, -39, -47, -48],
  );
  await addHabitSkips(connection, {
    habitId,
    startDate: addDays(context.today, -48),
    endDate: addDays(context.today, -47),
    appliesToAllHabits: false,
  });
  await insertHabit({ title: 'Give thanks at dinner', projectId: family }, [-6, -15, -35, -44, -60, -77]);
  await insertHabit(
    { title: 'Read Scripture', autoCheckTrigger: 'reading', projectId: faith },
    [0, -12, -43, -44, -70],
  );
  await insertHabit(
    { title: 'Call someone who is alone', weekdays: [MONDAY, WEDNESDAY, FRIDAY], projectId: church },
    [0, -8, -9, -10, -29, -30, -31, -50, -51, -52, -71],
  );
  const archivedId = await insertHabit(
    { title: 'Fast from lunch', weekdays: [FRIDAY], projectId: faith },
    [],
  );
  await setHabitArchived(connection, { id: archivedId, isArchived: true });
}

export async function insertGoals({ connection, context, projectIds }: SampleContext): Promise<void> {
  const goals = [
    {
      title: 'Memorise Romans 8',
      description: '',
      target: 39,
      unit: 'verses',
      dueDate: addDays(context.today, 75),
      projectId: projectIds.faith,
      steps: [11, 8, 3, 1, 2, 1],
    },
    {
      title: 'Save for the mission trip',
      description: 'Flights and lodging for two weeks in July.',
      target: 1800,
      unit: 'dollars',
      dueDate: addDays(context.today, 160),
      projectId: projectIds.church,
      steps: [300, 250, 90, 120],
    },
    {
      title: 'Read to the children',
      description: '',
      target: 7,
      unit: 'books',
      dueDate: null,
      projectId: projectIds.family,
      steps: [2, 2, 3],
    },
  ];
  for (const { target, steps, ...goal } of goals) {
    const id = await saveGoal(
      connection,
      { ...goal, targetThousandths: target * 1000, currentThousandths: 0 },
      shiftContext(context, -40),
    );
    for (const [index, step] of steps.entries()) {
      await addGoalProgress(
        connection,
        { id, deltaThousandths: step * 1000 },
        shiftContext(context, 3 * (index - steps.length) + 2),
      );
    }
  }
}

export async function insertChecklists({ connection, context, projectIds }: SampleContext): Promise<void> {
  const checklists = [
    {
      title: 'Evening routine',
      recurrence: 'daily',
      projectId: projectIds.family,
      doneCount: 1,
      texts: ['Pack tomorrow’s lunches', 'Pray with the children', 'Phone away by nine'],
    },
    {
      title: 'Ready for Sunday',
      recurrence: 'weekly',
      projectId: projectIds.church,
      doneCount: 3,
      texts: ['Read the sermon passage', 'Print the song sheets', 'Invite someone to lunch'],
    },
    {
      title: 'Monthly review',
      recurrence: 'monthly',
      projectId: null,
      doneCount: 2,
      texts: ['Review giving', 'Look back on answered prayers'],
    },
  ] as const;
  for (const { doneCount, texts, ...checklist } of checklists) {
    const items = texts.map((text) => ({ id: context.createId(), text }));
    await saveChecklist(connection, { ...checklist, items }, context);
    for (const { id } of items.slice(0, doneCount))
      await setChecklistItemDone(connection, { id, isDone: true });
  }
}

export async function insertDeadlines({ connection, context, projectIds }: SampleContext): Promise<void> {
  const { family, church, work } = projectIds;
  const deadlines = [
    { title: 'Return the library books', dayOffset: -6, time: '17:00', projectId: family },
    { title: 'Send the volunteer rota', dayOffset: -1, time: '17:00', projectId: null },
    {
      title: 'Small group questions',
      dayOffset: 3,
      time: '18:00',
      projectId: church,
      reminderMinutes: 1440,
      notes: 'Five questions on the parable of the sower. Ask Miriam to open in prayer.',
    },
    { title: 'Book the retreat', dayOffset: 3, time: '21:00', projectId: family },
    { title: 'Post Grandad’s birthday card', dayOffset: 8, time: '12:00', projectId: family },
    { title: 'Quarterly report', dayOffset: 14, time: '09:00', projectId: work },
    { title: 'Youth weekend deposit', dayOffset: 17, time: '17:00', projectId: church },
  ];
  for (const { dayOffset, time, ...deadline } of deadlines) {
    const due = { date: addDays(context.today, dayOffset), time };
    const id = await saveDeadline(
      connection,
      { notes: '', reminderMinutes: null, ...deadline, due },
      context,
    );
    if (dayOffset < -1)
      await setDeadlineDone(connection, { id, isDone: true }, shiftContext(context, dayOffset));
  }
}
