import { HYPHENS, LIGATURE_EXPANSIONS } from '../../lib/search-characters';

/**
 * In `split`, hyphens separate words. `joined` repeats a text that has hyphens with them removed,
 * so "Beth-el" is found as "Bethel" and "self-control" as "control".
 */
export const SEARCH_INDEX_DEFINITION = `fts5(split, joined, content = '', columnsize = 0, tokenize = 'unicode61 remove_diacritics 2')`;

function buildReplaceSql(
  expression: string,
  replacements: [original: string, replacement: string][],
): string {
  return replacements.reduce(
    (sql, [original, replacement]) => `replace(${sql}, char(${original.codePointAt(0)}), '${replacement}')`,
    expression,
  );
}

/** Returns a SELECT of the `rowid`, `split` and `joined` of an index row. All parameters are SQL. */
export function buildIndexRowSql(rowId: string, text: string, fromClause = ''): string {
  const expandedText = buildReplaceSql(text, Object.entries(LIGATURE_EXPANSIONS));
  // Most verses are ASCII, and skip the replacements.
  const split = `iif(length(${text}) = octet_length(${text}), ${text}, ${expandedText})`;
  const joined = buildReplaceSql(
    'split',
    HYPHENS.map((character) => [character, '']),
  );
  // OFFSET prevents subquery flattening, which would evaluate `split` three times.
  return `SELECT id, split, nullif(${joined}, split)
    FROM (SELECT ${rowId} AS id, ${split} AS split ${fromClause} LIMIT -1 OFFSET 0)`;
}

/** Creates an index that triggers keep equal to `table`. `buildRowSql` receives `new` or `old`. */
function buildIndexSchema(index: string, table: string, buildRowSql: (row: string) => string): string {
  const insertion = `INSERT INTO ${index} (rowid, split, joined) ${buildRowSql('new')};`;
  const deletion = `INSERT INTO ${index} (${index}, rowid, split, joined) SELECT 'delete', * FROM (${buildRowSql('old')});`;
  return `
    CREATE VIRTUAL TABLE ${index} USING ${SEARCH_INDEX_DEFINITION};
    CREATE TRIGGER ${index}_insert AFTER INSERT ON ${table} BEGIN ${insertion} END;
    CREATE TRIGGER ${index}_update AFTER UPDATE ON ${table} BEGIN ${deletion} ${insertion} END;
    CREATE TRIGGER ${index}_delete AFTER DELETE ON ${table} BEGIN ${deletion} END;
  `;
}

/** The rowid is the display id in `verse_search`, the verse id in `note_search`, and YYYYMMDD in `journal_search`. */
export const SEARCH_SCHEMA = [
  `CREATE VIRTUAL TABLE verse_search USING ${SEARCH_INDEX_DEFINITION};`,
  buildIndexSchema('note_search', 'verse_note', (row) => buildIndexRowSql(`${row}.verse_id`, `${row}.body`)),
  buildIndexSchema('journal_search', 'journal_entry', (row) =>
    buildIndexRowSql(
      `CAST(replace(${row}.date, '-', '') AS INTEGER)`,
      `concat(${row}.title, ' ', ${row}.body)`,
    ),
  ),
].join('');
