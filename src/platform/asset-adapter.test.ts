import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import { readAssetBytes } from './asset-adapter';

jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));
jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ bytes: async () => Uint8Array.of(1, 2) })) }));

function mockLocalUri(localUri) {
  Asset.fromModule.mockReturnValue({ downloadAsync: async () => ({ name: 'web', localUri }) });
}

test('reads the local copy of the asset', async () => {
  mockLocalUri('file:///cache/web.zip');

  expect(await readAssetBytes(7)).toEqual(Uint8Array.of(1, 2));
  expect(Asset.fromModule).toHaveBeenCalledWith(7);
  expect(File).toHaveBeenCalledWith('file:///cache/web.zip');
});

test('rejects an asset without a local copy', async () => {
  mockLocalUri(null);

  await expect(readAssetBytes(7)).rejects.toThrow('Asset "web" has no localUri');
});
