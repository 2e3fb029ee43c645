import { screen } from '@testing-library/react-native';

import { createTestApp } from '../create-test-app';
import {
  advanceTime,
  closeApp,
  enterText,
  pickDateTime,
  pressButton,
  pressControl,
  renderApp,
} from '../render-app';
import { addDeadline, addGoal, addHabit } from '../test-records';

describe('4. Daily habit checks', () => {
  test('shows a streak of 3 after checks today and on the previous two days', async () => {
    await renderApp(await createTestApp({ now: '2027-01-12T09:00:00-05:00' }), '/plan?segment=habits');
    await pressButton('New habit');
    await enterText('Title', 'Pray');
    await pressButton('Save');

    for (const day of ['Tuesday, January 12', 'Monday, January 11', 'Sunday, January 10'])
      await pressControl('checkbox', `Pray, ${day}`);

    expect(await screen.findByLabelText('Current streak: 3')).toBeVisible();
  });

  test('drops the streak to 1 when yesterday is unchecked', async () => {
    const app = await createTestApp({ now: '2027-01-12T09:00:00-05:00' });
    await addHabit(app, { title: 'Pray', checkDates: ['2027-01-10', '2027-01-11', '2027-01-12'] });
    await renderApp(app, '/plan?segment=habits');

    await pressControl('checkbox', 'Pray, Monday, January 11');

    expect(await screen.findByLabelText('Current streak: 1')).toBeVisible();
  });
});

describe('5. Habit on weekdays only', () => {
  test('shows a streak of 3 on Saturday after checks on Monday, Wednesday and Friday', async () => {
    await renderApp(await createTestApp({ now: '2027-01-09T09:00:00-05:00' }), '/plan?segment=habits');
    await pressButton('New habit');
    await enterText('Title', 'Fast');
    await pressControl('tab', 'Chosen days');
    for (const weekday of ['Monday', 'Wednesday', 'Friday']) await pressControl('checkbox', weekday);
    await pressButton('Save');

    for (const day of ['Monday, January 4', 'Wednesday, January 6', 'Friday, January 8'])
      await pressControl('checkbox', `Fast, ${day}`);

    expect(await screen.findByLabelText('Current streak: 3')).toBeVisible();
  });
});

describe('6. Daily checklist reset', () => {
  test('unchecks all items when the app opens on the next day', async () => {
    const app = await createTestApp({ now: '2027-01-11T21:00:00-05:00' });
    await renderApp(app, '/checklists/form');
    await enterText('Title', 'Evening');
    await pressControl('tab', 'Daily');
    for (const [index, text] of ['Read', 'Pray', 'Sleep'].entries()) {
      await enterText(`Item ${index + 1}`, text);
      await pressButton('Add item');
    }
    await pressButton('Save');
    await pressControl('checkbox', 'Read');
    await pressControl('checkbox', 'Pray');
    await screen.findByText('2 of 3');
    await closeApp();

    app.clock.setNow('2027-01-12T07:00:00-05:00');
    await renderApp(app);

    expect(await screen.findByText('0 of 3')).toBeVisible();
    expect(screen.getAllByRole('checkbox', { checked: false })).toHaveLength(3);
  });
});

describe('7. Goal completion', () => {
  test('shows 100% and Completed when 9 of 10 gets +1', async () => {
    await renderApp(await createTestApp(), '/plan?segment=goals');
    await pressButton('New goal');
    await enterText('Title', 'Read ten books');
    await enterText('Target', '10');
    await enterText('Current value', '9');
    await pressButton('Save');
    await pressButton('Read ten books');

    await pressButton('Add 1');

    expect(await screen.findByText('100%')).toBeVisible();
    expect(screen.getByText('Completed')).toBeVisible();
  });

  test('returns a completed goal to the active goals of the Dashboard after −1', async () => {
    const app = await createTestApp();
    await renderApp(
      app,
      `/goals/${await addGoal(app, { title: 'Read ten books', target: 10, current: 10 })}`,
    );

    await pressButton('Subtract 1');
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Read ten books' })).toHaveTextContent(/9 of 10/);
  });
});

describe('8. Calendar view', () => {
  test('marks the day of a new deadline and lists the deadline under it', async () => {
    await renderApp(await createTestApp({ now: '2027-01-12T09:00:00-05:00' }), '/plan?segment=deadlines');
    await pressButton('New deadline');
    await enterText('Title', 'Send the rota');
    await pickDateTime('Due date', '2027-01-15');
    await pressButton('Save');

    await pressControl('radio', 'Calendar');
    await pressButton('Friday, January 15, 1 deadline');

    expect(await screen.findByRole('checkbox', { name: 'Send the rota' })).toBeVisible();
  });

  test('shows the deadline as overdue once its due time passes', async () => {
    const app = await createTestApp({ now: '2027-01-15T16:59:00-05:00' });
    await addDeadline(app, { due: { date: '2027-01-15', time: '17:00' } });
    await renderApp(app, '/plan?segment=deadlines&view=calendar');
    await screen.findByText('5:00 PM');

    await advanceTime(app, 120_000);

    expect(screen.getByText('Overdue · 5:00 PM')).toBeVisible();
  });
});
