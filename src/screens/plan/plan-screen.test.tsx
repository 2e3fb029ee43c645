import { fireEvent, screen } from '@testing-library/react-native';

import { createTestApp } from '../../../test/create-test-app';
import {
  enterText,
  flushUpdates,
  pickDateTime,
  pressButton,
  pressControl,
  pressDialogButton,
  renderApp,
} from '../../../test/render-app';
import { addChecklist, addDeadline, addGoal, addHabit, addProject } from '../../../test/test-records';
import { findChecklist } from '../../core/checklists/checklist-repository';
import { listHabits } from '../../core/habits/habit-repository';
import { MONDAY } from '../../lib/local-date';

describe('forms', () => {
  test('shows an error and keeps the text when the write fails', async () => {
    const app = await createTestApp();
    await renderApp(app, '/habits/form');
    app.failStatements(/insert into "habit_schedule"/);
    await enterText('Title', 'Pray');

    await pressButton('Save');

    expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Pray');
  });

  test('saves on a second attempt after a failed write', async () => {
    const app = await createTestApp();
    await renderApp(app, '/habits/form');
    const restoreStatements = app.failStatements(/insert into "habit_schedule"/);
    await enterText('Title', 'Pray');
    await pressButton('Save');
    restoreStatements();

    await pressButton('Save');

    expect(await app.read(listHabits)).toMatchObject([{ title: 'Pray' }]);
  });

  test.each([
    ['Keep editing', 1],
    ['Discard', 0],
  ])('answering "%s" to Cancel leaves %d form open', async (answer, formCount) => {
    const app = await createTestApp();
    await renderApp(app, '/habits/form');
    await enterText('Title', 'Pray');

    await pressButton('Cancel');
    await pressDialogButton(app, answer);

    expect(screen.queryAllByRole('heading', { name: 'New habit' })).toHaveLength(formCount);
  });
});

describe('goals', () => {
  test('shows 2,5 typed in a German locale as 2,5', async () => {
    const app = await createTestApp({ languageTag: 'de-DE' });
    await renderApp(app, `/goals/${await addGoal(app, { target: 10, unit: 'km' })}`);
    await pressButton('Add an amount');
    await enterText('Amount', '2,5');

    await pressButton('Save');

    expect(await screen.findByText('2,5 of 10 km')).toBeVisible();
  });

  test('rejects a target of zero', async () => {
    await renderApp(await createTestApp(), '/goals/form');
    await enterText('Title', 'Read');
    await enterText('Target', '0');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a number above zero.');
  });

  test('starts a new goal in the project of the filter', async () => {
    const app = await createTestApp();
    await addGoal(app, { projectId: await addProject(app, { name: 'Church' }) });
    await renderApp(app, '/plan?segment=goals');
    await pressControl('radio', 'Church');

    await pressButton('New goal');

    expect(await screen.findByRole('radio', { name: 'Church' })).toBeChecked();
  });

  test('filters by project', async () => {
    const app = await createTestApp();
    await addGoal(app, { title: 'Goal of the church', projectId: await addProject(app, { name: 'Church' }) });
    await addGoal(app, { title: 'Goal of my own' });
    await renderApp(app, '/plan?segment=goals');

    await pressControl('radio', 'Church');

    expect(screen.getByText(/^Goal of/)).toHaveTextContent('Goal of the church');
  });
});

describe('habits', () => {
  test('creates one habit from a template that is pressed twice', async () => {
    const app = await createTestApp();
    await renderApp(app, '/plan?segment=habits');
    const template = await screen.findByRole('button', { name: 'Morning prayer' });

    fireEvent.press(template);
    fireEvent.press(template);
    await flushUpdates();

    expect(await app.read(listHabits)).toMatchObject([
      { title: 'Morning prayer', autoCheckTrigger: 'prayer' },
    ]);
  });

  test('requires at least one weekday', async () => {
    await renderApp(await createTestApp(), '/habits/form');
    await enterText('Title', 'Fast');
    await pressControl('tab', 'Chosen days');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose at least one day.');
  });

  test('orders the weekday picker from the week start', async () => {
    await renderApp(await createTestApp({ weekStart: MONDAY }), '/habits/form');

    await pressControl('tab', 'Chosen days');

    expect(screen.getAllByRole('checkbox')[0]).toHaveAccessibleName('Monday');
  });

  test('makes today and the past seven days of the heatmap editable', async () => {
    const app = await createTestApp();

    await renderApp(app, `/habits/${await addHabit(app, { title: 'Pray' })}`);

    expect(await screen.findAllByRole('checkbox', { name: /^Pray, / })).toHaveLength(8);
  });

  test('starts the heatmap on the week start', async () => {
    const app = await createTestApp({ now: '2027-01-12T09:00:00-05:00', weekStart: MONDAY });

    await renderApp(app, `/habits/${await addHabit(app)}`);

    expect(await screen.findByText('Nov 23 – Jan 12')).toBeVisible();
  });

  test('joins two streaks when the days between are marked as rest', async () => {
    const app = await createTestApp({ now: '2027-01-12T09:00:00-05:00' });
    await renderApp(
      app,
      `/habits/${await addHabit(app, { checkDates: ['2027-01-07', '2027-01-08', '2027-01-12'] })}`,
    );
    await pressButton('Mark rest days');
    await pickDateTime('First day', '2027-01-09');
    await pickDateTime('Last day', '2027-01-11');

    await pressButton('Save');

    expect(await screen.findByLabelText('Day streak: 3')).toBeVisible();
  });
});

describe('checklists', () => {
  test('adds the next item after the one in which Return is pressed', async () => {
    const app = await createTestApp();
    const id = await addChecklist(app, { openTexts: ['First', 'Last'] });
    await renderApp(app, `/checklists/form?id=${id}`);

    fireEvent(await screen.findByLabelText('Item 1'), 'submitEditing');
    await enterText('Item 2', 'Middle');
    await pressButton('Save');

    expect((await app.read(findChecklist, id)).items.map(({ text }) => text)).toEqual([
      'First',
      'Middle',
      'Last',
    ]);
  });

  test('moves an item with its check by accessibility action', async () => {
    const app = await createTestApp();
    const id = await addChecklist(app, { doneTexts: ['Read'], openTexts: ['Pray'] });
    await renderApp(app, `/checklists/form?id=${id}`);

    fireEvent(await screen.findByLabelText('Reorder Read'), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveDown' },
    });
    await pressButton('Save');

    expect((await app.read(findChecklist, id)).items).toMatchObject([
      { text: 'Pray', isDone: false },
      { text: 'Read', isDone: true },
    ]);
  });

  test('shows the last reset time', async () => {
    const app = await createTestApp({ now: '2027-01-11T21:00:00-05:00' });
    const id = await addChecklist(app, { recurrence: 'daily', doneTexts: ['Read'] });
    app.clock.setNow('2027-01-12T06:45:00-05:00');

    await renderApp(app, `/checklists/${id}`);

    expect(await screen.findByText('Today, 6:45 AM')).toBeVisible();
  });
});

test('moves a done deadline to its own section', async () => {
  const app = await createTestApp();
  await addDeadline(app, { title: 'Send the rota' });
  await renderApp(app, '/plan?segment=deadlines');

  await pressControl('checkbox', 'Send the rota');

  expect(screen.getByRole('heading', { name: /Upcoming|Done/ })).toHaveTextContent('Done');
});

describe('projects', () => {
  async function renderProjectWithItems() {
    const app = await createTestApp();
    const projectId = await addProject(app, { name: 'Church' });
    for (const addItem of [addGoal, addHabit, addChecklist, addDeadline])
      await addItem(app, { title: 'Project item', projectId });
    await renderApp(app, '/plan?segment=projects');
    return app;
  }

  test('lists the item counts', async () => {
    await renderProjectWithItems();

    expect(await screen.findByText('1 goal · 1 habit · 1 checklist · 1 deadline')).toBeVisible();
  });

  test('shows every kind of item in the detail', async () => {
    await renderProjectWithItems();

    await pressButton('Church');

    expect(await screen.findAllByText('Project item')).toHaveLength(4);
  });

  test.each([
    ['Keep the items', [{ projectId: null }]],
    ['Delete the items too', []],
  ])('deleting with "%s" leaves %j of each kind', async (answer, expected) => {
    const app = await renderProjectWithItems();
    await pressButton('Church');
    await pressButton('More');
    await pressButton('Delete');

    await pressDialogButton(app, answer);

    for (const table of ['goal', 'habit', 'checklist', 'deadline']) {
      expect(
        await app.read((connection) => connection.selectFrom(table).select('projectId').execute()),
      ).toEqual(expected);
    }
  });
});
