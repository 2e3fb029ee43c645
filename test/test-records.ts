import { saveChecklist, setChecklistItemDone } from '../src/core/checklists/checklist-repository';
import { saveDeadline } from '../src/core/deadlines/deadline-repository';
import { saveGoal } from '../src/core/goals/goal-repository';
import { writeHabitCheck } from '../src/core/habits/habit-check-repository';
import { saveHabit } from '../src/core/habits/habit-repository';
import { DEFAULT_HABIT_VALUES } from '../src/core/habits/habit-values';
import { saveJournalEntry } from '../src/core/journal/journal-repository';
import { savePrayerRequest } from '../src/core/prayers/prayer-repository';
import { saveProject } from '../src/core/projects/project-repository';
import { startReadingPlan } from '../src/core/reading/reading-plan-repository';
import { ALL_WEEKDAYS } from '../src/lib/local-date';

// Each function writes one record through its repository, with defaults for what a test does not state.

export function addProject(app, values = {}) {
  return app.write(saveProject, { name: 'Church', colour: '#4F8A6E', ...values });
}

export async function addHabit(app, { checkDates = [], ...values } = {}) {
  const habitId = await app.write(saveHabit, { ...DEFAULT_HABIT_VALUES, title: 'Pray', ...values });
  for (const date of checkDates) await app.write(writeHabitCheck, { habitId, date, isChecked: true });
  return habitId;
}

export function addGoal(app, { target = 10, current = 0, ...values } = {}) {
  const amounts = {
    targetThousandths: Math.round(target * 1000),
    currentThousandths: Math.round(current * 1000),
  };
  return app.write(saveGoal, {
    title: 'Read books',
    description: '',
    unit: '',
    dueDate: null,
    projectId: null,
    ...amounts,
    ...values,
  });
}

export async function addChecklist(app, { openTexts = [], doneTexts = [], ...values } = {}) {
  const items = [...doneTexts, ...openTexts].map((text) => ({ id: app.createId(), text }));
  const checklistId = await app.write(saveChecklist, {
    title: 'Routine',
    recurrence: 'none',
    projectId: null,
    items,
    ...values,
  });
  for (const { id } of items.slice(0, doneTexts.length))
    await app.write(setChecklistItemDone, { id, isDone: true });
  return checklistId;
}

export function addDeadline(app, values = {}) {
  return app.write(saveDeadline, {
    title: 'Send the rota',
    due: { date: '2027-01-15', time: '17:00' },
    notes: '',
    reminderMinutes: null,
    projectId: null,
    ...values,
  });
}

export function addJournalEntry(app, values = {}) {
  return app.write(saveJournalEntry, { date: '2027-01-12', title: '', body: 'Amen.', ...values });
}

export function addPrayerRequest(app, values = {}) {
  return app.write(savePrayerRequest, {
    title: 'Dad’s scan',
    details: '',
    weekdays: ALL_WEEKDAYS,
    projectId: null,
    ...values,
  });
}

export function addReadingPlan(app, values = {}) {
  return app.write(startReadingPlan, {
    templateId: null,
    title: 'My plan',
    days: [[43_003], [43_004]],
    startDay: 1,
    ...values,
  });
}
