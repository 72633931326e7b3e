import type { ErrorCode } from '@chit/locales';

/** Describes a kind of file by its column names. Plain data, because it is sent to a worker. */
export interface TableLayout<Column extends string> {
  /** Each column's names, preferred first. Case, punctuation and abbreviations are ignored. */
  columnNames: Record<Column, string[]>;
  /** A row is a header if it has every column of one of these sets. */
  requiredColumnSets: Column[][];
  /** For a column whose name may repeat: the column that the correct one is adjacent to. */
  adjacentColumns?: Partial<Record<Column, Column>>;
}

/** Trimmed text by column: `''` for a blank cell, `undefined` for a column that the file lacks. */
export type Cells<Column extends string> = Partial<Record<Column, string>>;

export interface TableRow<Column extends string> {
  /** One-based, as a spreadsheet program shows it. */
  rowNumber: number;
  cells: Cells<Column>;
  /** The first non-blank cell in any column, where a label such as "Total" is. */
  firstCell: string;
  /** In delimited text, a value beyond the last header: a stray separator shifted the row. */
  overflowCell?: string;
}

export interface Table<Column extends string> {
  /** Column names as the file spells them. */
  headings: Cells<Column>;
  /** The non-blank rows above the header. Sorting a sheet can move data here. */
  titleRows: TableRow<Column>[];
  /** The non-blank rows below the header, without repeated headers. */
  rows: TableRow<Column>[];
}

export type CellProblemCode = Extract<ErrorCode, `CELL_${string}`>;

/** The fields fill the placeholders of the code's user message. */
export interface CellProblem {
  rowNumber: number;
  /** The column's name as the file spells it. */
  column: string;
  value: string;
  code: CellProblemCode;
}

const MAXIMUM_PROBLEM_VALUE_LENGTH = 60;

export function createCellProblem<Column extends string>(
  headings: Cells<Column>,
  row: TableRow<Column>,
  column: Column,
  code: CellProblemCode,
): CellProblem {
  const value = code === 'CELL_OUTSIDE_TABLE' ? row.overflowCell : row.cells[column];
  return {
    rowNumber: row.rowNumber,
    column: headings[column] ?? column,
    value: (value ?? '').slice(0, MAXIMUM_PROBLEM_VALUE_LENGTH).toWellFormed(),
    code,
  };
}
