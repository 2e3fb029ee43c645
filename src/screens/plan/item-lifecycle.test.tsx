import { fireEvent, screen } from '@testing-library/react-native';

import { createTestApp } from '../../../test/create-test-app';
import { enterText, flushUpdates, pressButton, pressDialogButton, renderApp } from '../../../test/render-app';
import { addChecklist, addDeadline, addGoal, addHabit, addProject } from '../../../test/test-records';

const KINDS = [
  { noun: 'goal', addItem: addGoal, titleLabel: 'Title', isArchivable: true },
  { noun: 'habit', addItem: addHabit, titleLabel: 'Title', isArchivable: true },
  { noun: 'checklist', addItem: addChecklist, titleLabel: 'Title' },
  { noun: 'deadline', addItem: addDeadline, titleLabel: 'Title' },
  {
    noun: 'project',
    addItem: (app, { title }) => addProject(app, { name: title }),
    titleLabel: 'Name',
    isArchivable: true,
  },
];

async function openDetail({ noun, addItem }, title) {
  const app = await createTestApp();
  await addItem(app, { title });
  await renderApp(app, `/plan?segment=${noun}s`);
  await pressButton(title);
  return app;
}

describe.each(KINDS)('$noun', (kind) => {
  const { noun, titleLabel } = kind;
  const listRows = (connection) => connection.selectFrom(noun).selectAll().execute();

  async function fillNewForm(title) {
    const app = await createTestApp();
    await renderApp(app, `/plan?segment=${noun}s`);
    await pressButton(`New ${noun}`);
    await enterText(titleLabel, title);
    if (noun === 'goal') await enterText('Target', '10');
    return app;
  }

  test('shows a title with quotes, emoji, % and markup as typed', async () => {
    await fillNewForm(`"Mum's" 🙏 100% <b>now</b>`);

    await pressButton('Save');

    expect(await screen.findByText(`"Mum's" 🙏 100% <b>now</b>`)).toBeVisible();
  });

  test('rejects a title of spaces', async () => {
    await fillNewForm('   ');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(`Enter a ${titleLabel.toLowerCase()}.`);
  });

  test('is created once when Save is pressed twice', async () => {
    const app = await fillNewForm('Once');
    const saveButton = screen.getByRole('button', { name: 'Save' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await flushUpdates();

    expect(await app.read(listRows)).toHaveLength(1);
  });

  test('is edited from its detail screen', async () => {
    await openDetail(kind, 'Before');
    await pressButton('Edit');
    await enterText(titleLabel, '  After ');

    await pressButton('Save');

    expect((await screen.findByRole('heading', { name: 'After' })).props.children).toBe('After');
  });

  test('is deleted after confirmation', async () => {
    const app = await openDetail(kind, 'Old');
    await pressButton('More');
    await pressButton('Delete');

    await pressDialogButton(app, 'Delete');

    expect(await app.read(listRows)).toEqual([]);
  });

  test('shows the not-found state for a link to a deleted item', async () => {
    await renderApp(await createTestApp(), `/${noun}s/deleted-id`);

    expect(await screen.findByText(`This ${noun} is no longer here.`)).toBeVisible();
  });
});

describe.each(KINDS.filter(({ isArchivable }) => isArchivable))('an archived $noun', (kind) => {
  async function archiveItem() {
    await openDetail(kind, 'Old');
    await pressButton('More');
    await pressButton('Archive');
  }

  test('is listed under Archived', async () => {
    await archiveItem();

    await pressButton('Back');

    expect(await screen.findByRole('heading', { name: 'Archived' })).toBeVisible();
  });

  test('can be restored', async () => {
    await archiveItem();

    await pressButton(`Restore ${kind.noun}`);
    await pressButton('Back');

    expect(await screen.findByText('Old')).toBeVisible();
    expect(screen.queryByRole('heading', { name: 'Archived' })).toBeNull();
  });
});
