/** Null and undefined are empty cells. */
type CellValue = string | number | null | undefined;

/** The value of "hours" is in seconds, of "money" a decimal string, of "date" "YYYY-MM-DD" and of "time" "HH:mm". */
export type CellType = "text" | "integer" | "hours" | "money" | "date" | "time";

export interface SheetColumn<Row> {
  title: string;
  type: CellType;
  getValue: (row: Row) => CellValue;
}

export interface Cell {
  type: CellType;
  value: CellValue;
}

export interface Sheet {
  name: string;
  columns: { title: string; type: CellType }[];
  /** Can be iterated once. */
  rows: Iterable<Cell[]>;
}

/** The cells are built as they are written, so a large sheet is never in memory as a whole. */
export function createSheet<Row>(
  name: string,
  rows: Iterable<Row>,
  columns: SheetColumn<NoInfer<Row>>[],
): Sheet {
  function* generateRows(): Generator<Cell[]> {
    for (const row of rows) {
      yield columns.map(({ type, getValue }) => ({
        type,
        value: getValue(row),
      }));
    }
  }
  return { name, columns, rows: generateRows() };
}
