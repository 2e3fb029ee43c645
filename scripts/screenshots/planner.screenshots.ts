import { captureScreen } from './capture';
import { getControl, launchApp, openTab, pressButton, scrollDown, test } from '../../e2e/preview-page';

const SEGMENTS = [
  { noun: 'goal', itemName: /^Memorise Romans 8/ },
  { noun: 'habit', itemName: /^Morning prayer/ },
  { noun: 'checklist', itemName: /^Evening routine/ },
  { noun: 'deadline', itemName: /^Small group questions/ },
  { noun: 'project', itemName: /^Church/ },
];

for (const { noun, itemName } of SEGMENTS) {
  test(`${noun} screens`, async ({ page }) => {
    await launchApp(page, `/plan?segment=${noun}s`, { sampleData: 'typical' });
    await captureScreen(page, `plan-${noun}s`);
    await pressButton(page, `New ${noun}`);
    await pressButton(page, 'Save');
    await captureScreen(page, `${noun}-form-errors`);
    await pressButton(page, 'Cancel');
    await pressButton(page, itemName);
    await captureScreen(page, `${noun}-detail`);
    await pressButton(page, 'Edit');
    if (noun === 'habit') {
      await openTab(page, 'Chosen days');
      await getControl(page, 'checkbox', 'Wednesday').click();
    }
    await captureScreen(page, `${noun}-form`);
  });
}

test('secondary planner screens', async ({ page }) => {
  await launchApp(page, '/plan?segment=deadlines&view=calendar&date=2027-01-15', { sampleData: 'typical' });
  await captureScreen(page, 'plan-deadlines-calendar');
  await openTab(page, 'Goals');
  await pressButton(page, /^Read to the children/);
  await captureScreen(page, 'goal-completed');
  await pressButton(page, 'Add an amount');
  await captureScreen(page, 'goal-amount-form');
  await launchApp(page, '/plan?segment=habits');
  await pressButton(page, /^Call someone/);
  await pressButton(page, 'Mark rest days');
  await captureScreen(page, 'habit-skip-form');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'More');
  await captureScreen(page, 'habit-menu');
  await pressButton(page, 'Archive');
  await captureScreen(page, 'habit-archived');
  await launchApp(page, '/plan?segment=projects');
  await pressButton(page, /^Family/);
  await pressButton(page, 'More');
  await pressButton(page, 'Delete');
  await captureScreen(page, 'project-delete-dialog');
});

test('dashboard', async ({ page }) => {
  await launchApp(page, '/', { sampleData: 'typical' });
  await captureScreen(page, 'dashboard');
  await scrollDown(page, 2000);
  await captureScreen(page, 'dashboard-end');
  for (const [period, time] of [
    ['evening', '18:30'],
    ['night', '22:30'],
  ]) {
    await launchApp(page, '/', { now: `2027-01-13T${time}:00-05:00` });
    await captureScreen(page, `dashboard-${period}`);
  }
});
