import JSZip from 'jszip';

import { createBundledBibleSource } from './bundled-bible-source';

// Metro resolves each of these imports to an asset id.
jest.mock('../../assets/bible/web.zip', () => 1);
jest.mock('../../assets/bible/kjv.zip', () => 2);
jest.mock('../../assets/bible/ylt.zip', () => 3);

test.each([
  ['web', 1],
  ['kjv', 2],
  ['ylt', 3],
])('reads only the asset of translation %s', async (translationId, expectedAssetId) => {
  const readAssetBytes = jest.fn(() => new JSZip().generateAsync({ type: 'uint8array' }));

  await createBundledBibleSource(readAssetBytes).open(translationId);

  expect(readAssetBytes.mock.calls).toEqual([[expectedAssetId]]);
});
