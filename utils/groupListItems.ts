export type GroupedListItem<Row> =
  {type: 'header'; key: string; rows: Row[]} | {type: 'row'; key: string; row: Row; isFirst: boolean; isLast: boolean};

/** Flattens `rows` for a virtualized list, with a header item before the rows that share a group key. */
export function groupListItems<Row extends {id: string}>(
  rows: Row[],
  getGroupKey: (row: Row) => string,
): GroupedListItem<Row>[] {
  const groups = new Map<string, Row[]>();
  for (const row of rows) {
    const key = getGroupKey(row);
    const groupRows = groups.get(key) ?? [];
    groupRows.push(row);
    groups.set(key, groupRows);
  }

  const items: GroupedListItem<Row>[] = [];
  for (const [key, groupRows] of groups) {
    items.push({type: 'header', key, rows: groupRows});
    groupRows.forEach((row, index) =>
      items.push({type: 'row', key: row.id, row, isFirst: index === 0, isLast: index === groupRows.length - 1}),
    );
  }
  return items;
}
