import { captureScreen } from './capture';
import { enterText, getControl, launchApp, openTab, pressButton, test } from '../../e2e/preview-page';

const LONG_TITLE =
  'Visit Great-aunt Wilhelmina at Llanfairpwllgwyngyllgogerychwyrndrobwll and read her the whole letter 🙏';
const LONG_NAME = 'Neighbourhood hospitality and refugee welcome team, 2027';

test('long texts', async ({ page }) => {
  await launchApp(page);
  await pressButton(page, 'Skip');
  await openTab(page, 'Plan');
  await openTab(page, 'Projects');
  await pressButton(page, 'New project');
  await enterText(page, 'Name', LONG_NAME);
  await pressButton(page, 'Save');

  for (const noun of ['Goal', 'Habit', 'Checklist', 'Deadline']) {
    await openTab(page, `${noun}s`);
    await pressButton(page, `New ${noun.toLowerCase()}`);
    await enterText(page, 'Title', LONG_TITLE);
    if (noun === 'Checklist') await enterText(page, 'Item 1', LONG_TITLE);
    if (noun === 'Goal') {
      await enterText(page, 'Target', '987654321.125');
      await enterText(page, 'Current value', '123456789.5');
      await enterText(page, 'Unit', 'Indonesian rupiah');
    }
    await getControl(page, 'radio', LONG_NAME).click();
    await pressButton(page, 'Save');
    await captureScreen(page, `overfull-${noun.toLowerCase()}s`);
    await pressButton(page, /^Visit Great-aunt/);
    await captureScreen(page, `overfull-${noun.toLowerCase()}-detail`);
    await pressButton(page, 'Back');
  }
  await openTab(page, 'Projects');
  await captureScreen(page, 'overfull-projects');
  await openTab(page, 'Dashboard');
  await captureScreen(page, 'overfull-dashboard');
});

test('ten years of data', async ({ page }) => {
  await launchApp(page, '/plan?segment=projects', { sampleData: 'ten-years' });
  await captureScreen(page, 'ten-years-projects');
  await openTab(page, 'Deadlines');
  await getControl(page, 'radio', 'Calendar').click();
  await pressButton(page, 'Previous month');
  await captureScreen(page, 'ten-years-calendar');
  await openTab(page, 'Journal');
  await captureScreen(page, 'ten-years-journal');
  await pressButton(page, 'Search');
  await enterText(page, 'Search', 'zoe');
  await captureScreen(page, 'ten-years-search');
});
