import { z } from 'zod';

import type { BackupEntity } from './backup-entity';
import { countCharacters } from '../../../lib/text';
import { toVerseRef } from '../../bible/verse-ref';
import { HIGHLIGHT_COLOURS } from '../../verses/highlight-repository';
import { MAX_NOTE_LENGTH } from '../../verses/note-repository';
import { idField, instantField, requiredTextField, toIsoInstant, verseRefField } from '../backup-fields';

export const pinEntity: BackupEntity<'pin'> = {
  name: 'Pin',
  recordSchema: z
    .strictObject({ id: idField, ref: verseRefField, order: z.int(), createdAt: instantField })
    .transform(({ ref, order, ...fields }) => ({ ...fields, verseId: ref, sortOrder: order })),
  toRecord: ({ id, verseId, sortOrder, createdAt }) => ({
    id,
    ref: toVerseRef(verseId),
    order: sortOrder,
    createdAt: toIsoInstant(createdAt),
  }),
  uniqueKeys: [['id'], ['verseId']],
};

export const verseNoteEntity: BackupEntity<'verseNote'> = {
  name: 'VerseNote',
  recordSchema: z
    .strictObject({
      id: idField,
      ref: verseRefField,
      body: requiredTextField.refine((body) => countCharacters(body) <= MAX_NOTE_LENGTH),
      updatedAt: instantField,
    })
    .transform(({ ref, ...fields }) => ({ ...fields, verseId: ref })),
  toRecord: ({ id, verseId, body, updatedAt }) => ({
    id,
    ref: toVerseRef(verseId),
    body,
    updatedAt: toIsoInstant(updatedAt),
  }),
  uniqueKeys: [['id'], ['verseId']],
};

export const highlightEntity: BackupEntity<'highlight'> = {
  name: 'Highlight',
  recordSchema: z
    .strictObject({ ref: verseRefField, colour: z.enum(HIGHLIGHT_COLOURS), createdAt: instantField })
    .transform(({ ref, ...fields }) => ({ ...fields, verseId: ref })),
  toRecord: ({ verseId, colour, createdAt }) => ({
    ref: toVerseRef(verseId),
    colour,
    createdAt: toIsoInstant(createdAt),
  }),
  uniqueKeys: [['verseId']],
};
