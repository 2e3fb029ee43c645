import { randomUUID } from 'node:crypto';

/** Behaves as the iOS widgets do: they follow the clock through the snapshot, and store presses. */
export function createFakeWidgets(clock) {
  let actions = [];
  const widgets = {
    snapshot: null,
    listPendingActions: async () => [...actions],
    publishSnapshot: jest.fn(async (snapshot) => {
      widgets.snapshot = snapshot;
      actions = [];
    }),

    getDisplayedDay: () => widgets.snapshot.days.findLast(({ startsAt }) => startsAt <= clock.getNow()),
    pressHabit(habitId, isChecked = true) {
      actions.push({
        actionId: randomUUID(),
        habitId,
        date: widgets.getDisplayedDay().habits.date,
        isChecked,
      });
    },
  };
  return widgets;
}
