export interface TableEntry {
  /** The dotted path, without a plural suffix. */
  key: string;
  pluralCategory: string | undefined;
  text: string;
}

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;

export function listTableEntries(table: object, prefix = ''): TableEntry[] {
  return Object.entries(table).flatMap(([name, value]: [string, string | object]) =>
    typeof value === 'string'
      ? {
          key: prefix + name.replace(PLURAL_SUFFIX_PATTERN, ''),
          pluralCategory: PLURAL_SUFFIX_PATTERN.exec(name)?.[1],
          text: value,
        }
      : listTableEntries(value, `${prefix}${name}.`),
  );
}

export function listTableKeys(table: object): string[] {
  return [...new Set(listTableEntries(table).map((entry) => entry.key))].sort();
}
