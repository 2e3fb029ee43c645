import { calculateGoalPercent } from './goal-progress';
import { addGoalProgress, findGoal, listGoalProgress, setGoalArchived } from './goal-repository';
import { createTestApp } from '../../../test/create-test-app';
import { addGoal } from '../../../test/test-records';

test('completes a target of 1 after ten steps of 0.1', async () => {
  const app = await createTestApp();
  const id = await addGoal(app, { target: 1 });

  for (let step = 0; step < 10; step++) await app.write(addGoalProgress, { id, deltaThousandths: 100 });

  expect((await app.read(findGoal, id)).status).toBe('completed');
});

test.each([
  [1184, 1189, 99, 'active'],
  [0.17, 0.17, 100, 'completed'],
  [2.3, 10, 23, 'active'],
  [12, 10, 100, 'completed'],
])('%d of %d is %d%% and %s', async (current, target, percent, status) => {
  const app = await createTestApp();

  const goal = await app.read(findGoal, await addGoal(app, { current, target }));

  expect([calculateGoalPercent(goal), goal.status]).toEqual([percent, status]);
});

test('changes nothing when 1 is subtracted from 0', async () => {
  const app = await createTestApp();
  const id = await addGoal(app, { current: 0 });

  await app.write(addGoalProgress, { id, deltaThousandths: -1000 });

  expect((await app.read(findGoal, id)).currentThousandths).toBe(0);
  expect(await app.read(listGoalProgress, id, 10)).toEqual([]);
});

test('records only the part of a subtraction that reaches zero', async () => {
  const app = await createTestApp();
  const id = await addGoal(app, { current: 0.4 });

  await app.write(addGoalProgress, { id, deltaThousandths: -1000 });

  expect(await app.read(listGoalProgress, id, 10)).toMatchObject([{ deltaThousandths: -400 }]);
});

test('records an edit of the current value in the history', async () => {
  const app = await createTestApp();
  const id = await addGoal(app, { current: 2 });

  await addGoal(app, { id, current: 4.5 });

  expect(await app.read(listGoalProgress, id, 10)).toMatchObject([{ deltaThousandths: 2500 }]);
});

test('reactivates a completed goal whose target is raised', async () => {
  const app = await createTestApp();
  const id = await addGoal(app, { current: 10, target: 10 });

  await addGoal(app, { id, current: 10, target: 12 });

  expect((await app.read(findGoal, id)).status).toBe('active');
});

test('keeps an archived goal archived when it is edited', async () => {
  const app = await createTestApp();
  const id = await addGoal(app);
  await app.write(setGoalArchived, { id, isArchived: true });

  await addGoal(app, { id, title: 'Renamed' });

  expect((await app.read(findGoal, id)).status).toBe('archived');
});

test('restores a goal that reached its target as completed', async () => {
  const app = await createTestApp();
  const id = await addGoal(app, { current: 10, target: 10 });
  await app.write(setGoalArchived, { id, isArchived: true });

  await app.write(setGoalArchived, { id, isArchived: false });

  expect((await app.read(findGoal, id)).status).toBe('completed');
});
