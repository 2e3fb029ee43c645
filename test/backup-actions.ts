import { screen } from '@testing-library/react-native';

import { enterText, pressButton } from './render-app';

/** In fake time. An import takes a timer step for each batch of rows and each book of the Bible. */
const IMPORT_TIMEOUT_MS = 20_000;

export async function chooseFile(app, bytes) {
  app.files.pickedBytes = bytes;
  await pressButton('Choose a file');
}

export async function confirmImport() {
  await pressButton('Replace all');
  await screen.findByRole('heading', { name: 'Good morning' }, { timeout: IMPORT_TIMEOUT_MS });
}

export async function confirmDeletion() {
  await enterText('Type DELETE to confirm', 'DELETE');
  await pressButton('Delete everything');
}
