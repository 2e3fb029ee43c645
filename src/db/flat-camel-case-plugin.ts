import { CamelCasePlugin, type PluginTransformResultArgs, type QueryResult, type UnknownRow } from 'kysely';

/** Converts the column names once for each result. The base class inspects every value, which is slow without a JIT. */
export class FlatCamelCasePlugin extends CamelCasePlugin {
  override async transformResult({ result }: PluginTransformResultArgs): Promise<QueryResult<UnknownRow>> {
    const columns = Object.keys(result.rows[0] ?? {}).map((sqlName) => ({
      sqlName,
      name: this.camelCase(sqlName),
    }));
    if (columns.every(({ sqlName, name }) => sqlName === name)) return result;

    const rows = result.rows.map((sqlRow) => {
      const row: UnknownRow = {};
      columns.forEach((column) => {
        row[column.name] = sqlRow[column.sqlName];
      });
      return row;
    });
    return { ...result, rows };
  }
}
