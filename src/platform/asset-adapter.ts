import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** On Android a bundled asset is a resource, which `downloadAsync` copies to a file without a network. */
export async function readAssetBytes(assetModule: number | string): Promise<Uint8Array> {
  const { localUri, name } = await Asset.fromModule(assetModule).downloadAsync();
  if (localUri === null) throw new Error(`Asset "${name}" has no localUri after downloadAsync`);
  return new File(localUri).bytes();
}
