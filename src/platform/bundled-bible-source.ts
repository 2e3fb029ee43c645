import kjvAsset from '../../assets/bible/kjv.zip';
import webAsset from '../../assets/bible/web.zip';
import yltAsset from '../../assets/bible/ylt.zip';
import { createZipBibleSource } from '../core/bible/zip-bible-source';
import type { BibleSource } from '../services/bible-source';

const ASSET_MODULES = { web: webAsset, kjv: kjvAsset, ylt: yltAsset };

export function createBundledBibleSource(
  readAssetBytes: (assetModule: number | string) => Promise<Uint8Array>,
): BibleSource {
  return createZipBibleSource(({ id }) => readAssetBytes(ASSET_MODULES[id]));
}
