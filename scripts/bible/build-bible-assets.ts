import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import JSZip from 'jszip';

import { applyErrata, renumberWebVerses } from './corrections';
import { readImpVerses } from './imp-reader';
import { getPlainText, toVerseRecord, type VerseDraft } from './verse-draft';
import { readYltVerses } from './ylt-reader';
import type { VerseRecord } from '../../src/core/bible/verse-record';
import { getBookEntryName } from '../../src/core/bible/zip-bible-source';
import { groupBy } from '../../src/lib/group-by';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets/bible');
/** A fixed timestamp makes the archives reproducible. */
const ENTRY_DATE = new Date('2000-01-01T00:00:00Z');

async function writeArchive(translationId: string, records: VerseRecord[]): Promise<void> {
  const zip = new JSZip();
  for (const [book, bookRecords] of groupBy(records, (record) => record.book)) {
    zip.file(getBookEntryName(book), JSON.stringify(bookRecords), { date: ENTRY_DATE });
  }
  const bytes = await zip.generateAsync({
    type: 'uint8array',
    compression: 'DEFLATE',
    compressionOptions: { level: 9 },
  });
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${translationId}.zip`), bytes);
  console.log(`${translationId}: ${records.length} verses, ${bytes.length} bytes`);
}

function writeChapterSizes(kjvDrafts: VerseDraft[]): void {
  const books = [...groupBy(kjvDrafts, ({ book }) => book).values()].map((drafts) => [
    ...groupBy(drafts, ({ chapter }) => chapter).values(),
  ]);
  const chapterSizes = {
    verseCounts: books.map((chapters) => chapters.map((drafts) => drafts.length)),
    wordCounts: books.map((chapters) =>
      chapters.map((drafts) => drafts.map(getPlainText).join(' ').split(' ').length),
    ),
  };
  writeFileSync(path.join(OUTPUT_DIRECTORY, 'chapter-sizes.json'), `${JSON.stringify(chapterSizes)}\n`);
}

/** The YLT source has no paragraphs. It has the KJV's verses, so it takes the breaks between them. */
function copyVerseBreaks(sourceDrafts: VerseDraft[], targetDrafts: VerseDraft[]): void {
  for (const [index, { characters }] of targetDrafts.entries()) {
    if (characters[0]) characters[0].breakBefore = sourceDrafts[index]?.characters[0]?.breakBefore;
  }
}

async function buildBibleAssets(sourceDirectory: string): Promise<void> {
  const readSource = (fileName: string): string =>
    gunzipSync(readFileSync(path.join(sourceDirectory, fileName))).toString();
  const web = readImpVerses(readSource('web.imp.gz'));
  const kjv = readImpVerses(readSource('kjv.imp.gz'));
  const ylt = readYltVerses(readSource('ylt.json.gz'));
  renumberWebVerses(web);
  copyVerseBreaks(kjv, ylt);

  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  for (const [translationId, drafts] of Object.entries({ web, kjv, ylt })) {
    applyErrata(drafts, translationId);
    await writeArchive(
      translationId,
      drafts.map((draft) => toVerseRecord(draft, translationId)),
    );
  }
  writeChapterSizes(kjv);
}

const sourceDirectory = process.argv[2];
if (sourceDirectory) {
  void buildBibleAssets(sourceDirectory);
} else {
  console.error('Usage: npm run build:bible -- <source_directory>');
  process.exitCode = 2;
}
