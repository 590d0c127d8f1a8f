export function sumField<Field extends string>(
  rows: Record<Field, number>[],
  field: Field,
): number {
  return rows.reduce((sum, row) => sum + row[field], 0);
}

/** Map.groupBy, which Hermes and Node 20 lack. */
export function groupBy<Row>(
  rows: Row[],
  getKey: (row: Row) => string,
): Map<string, [Row, ...Row[]]> {
  const groups = new Map<string, [Row, ...Row[]]>();
  for (const row of rows) {
    const key = getKey(row);
    const group = groups.get(key);
    if (group) {
      group.push(row);
    } else {
      groups.set(key, [row]);
    }
  }
  return groups;
}

export function hasNoDuplicates(values: (string | number)[]): boolean {
  return new Set(values).size === values.length;
}
