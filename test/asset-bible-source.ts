import { readFileSync } from 'node:fs';

import { createZipBibleSource } from '../src/core/bible/zip-bible-source';

/** The committed Bible assets, read from disk. */
export const assetBibleSource = createZipBibleSource(
  async ({ sourceRef }) => new Uint8Array(readFileSync(sourceRef)),
);
