import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { launchApp, test } from './preview-page';

/** Each path, with a text that shows that its content has loaded. */
const SCREEN_GROUPS = {
  'the Dashboard, Settings and search': {
    '/': 'Habits',
    '/settings': 'Sunday',
    '/search?q=still': 'See all',
    '/devotional-flow': 'Be still',
  },
  'the Bible': {
    '/bible': 'Matthew',
    '/bible/41': '16',
    '/bible/41/4': 'Again he began',
    '/reading-plans': 'Holy Week',
    '/verses': 'Enough for today',
  },
  'the journal': {
    '/journal': 'Asleep in the boat',
    '/journal/2027-01-12': 'He awoke',
    '/journal?segment=prayers': 'Youth weekend',
  },
  'the planner': {
    '/plan?segment=goals': 'Memorise',
    '/plan?segment=habits': 'Best 30',
    '/plan?segment=deadlines&view=calendar': 'Add a deadline',
    '/habits/form': 'Church',
  },
};

for (const [name, screens] of Object.entries(SCREEN_GROUPS)) {
  test(`axe finds no WCAG violation in ${name}`, async ({ page }) => {
    test.slow();
    const violations = [];

    for (const [path, text] of Object.entries(screens)) {
      await launchApp(page, path, { sampleData: 'typical' });
      await page.getByText(text).filter({ visible: true }).first().waitFor();
      for (const colorScheme of ['light', 'dark']) {
        await page.emulateMedia({ colorScheme });
        const result = await new AxeBuilder({ page })
          .withTags(['wcag2a', 'wcag2aa', 'wcag21aa', 'wcag22aa'])
          .analyze();
        violations.push(
          ...result.violations.flatMap(({ id, nodes }) =>
            nodes.map(({ html }) => `${path} ${colorScheme} ${id}: ${html}`),
          ),
        );
      }
    }

    expect(violations).toEqual([]);
  });
}
