// Identifiers are camelCase in TypeScript and snake_case in PostgreSQL. Kysely's CamelCasePlugin
// does the same conversion, but it copies every query's syntax tree, which slows each door open.
import {
  type IdentifierNode,
  type KyselyPlugin,
  PostgresDialect,
  PostgresQueryCompiler,
  type UnknownRow,
} from 'kysely';

/** The cache is bounded, because identifiers come from the source code and never from a request. */
function memoizeConversion(convertName: (name: string) => string): (name: string) => string {
  const convertedNames = new Map<string, string>();
  return (name) => {
    const convertedName = convertedNames.get(name) ?? convertName(name);
    convertedNames.set(name, convertedName);
    return convertedName;
  };
}

const toSnakeCase = memoizeConversion((name) => name.replace(/[A-Z]/g, '_$&').toLowerCase());

const toCamelCase = memoizeConversion((name) =>
  name.replace(/_(.)/g, (_match, letter: string) => letter.toUpperCase()),
);

class SnakeCaseCompiler extends PostgresQueryCompiler {
  protected override compileUnwrappedIdentifier({ kind, name }: IdentifierNode): void {
    super.compileUnwrappedIdentifier({ kind, name: toSnakeCase(name) });
  }
}

export class SnakeCaseDialect extends PostgresDialect {
  override createQueryCompiler(): SnakeCaseCompiler {
    return new SnakeCaseCompiler();
  }
}

function toCamelCaseRows(rows: UnknownRow[]): UnknownRow[] {
  const columns = Object.keys(rows[0] ?? {}).map((name) => ({ name, key: toCamelCase(name) }));
  return rows.map((row) => {
    const convertedRow: UnknownRow = {};
    for (const { name, key } of columns) convertedRow[key] = row[name];
    return convertedRow;
  });
}

/** Leaves the keys inside a JSON value unchanged. */
export const camelCaseRowPlugin: KyselyPlugin = {
  transformQuery: ({ node }) => node,
  transformResult: ({ result }) =>
    Promise.resolve({ ...result, rows: toCamelCaseRows(result.rows) }),
};
