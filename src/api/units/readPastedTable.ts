import { normaliseTypedText } from './readNumber';

/** The first letters of each month in English, German and Romanian, January first. */
const MONTH_PATTERNS = [
  /^(jan|jän|ian)/i,
  /^feb/i,
  /^(mar|mär|mrz|maer)/i,
  /^apr/i,
  /^ma[iy]\b/i,
  /^[ij]un/i,
  /^[ij]ul/i,
  /^aug/i,
  /^sep/i,
  /^o[ck]t/i,
  /^no[iv]/i,
  /^de[cz]/i,
];

/** A comma that cannot be a decimal comma: before a space, or in one word with a letter or second separator. */
const DELIMITING_COMMA = /\d, |[a-z%"], ?[-\d"]|\.\d+,|,-?\d+[.,]/i;
const UNQUOTED_COMMA = /,(?=(?:[^"]*"[^"]*")*[^"]*$)/;
/** Spaces, except those inside "20 °C", "61 %" and "− 3". */
const DELIMITING_SPACE = /(?<!(?:^|\s)[−–-])\s+(?![°º%\s])/;

type PastedTable = {
  /** The rows or columns that hold figures or month names, without their labels. */
  series: string[][];
  /** All text that is not a figure, in reading order. */
  labelText: string;
};

export function isFigure(cell: string): boolean {
  return /^[+-]?[.,]?\d/.test(cell);
}

/** 1 to 12 for a month's name or abbreviation, otherwise 0. */
export function readMonthName(cell: string): number {
  return MONTH_PATTERNS.findIndex(pattern => pattern.test(cell)) + 1;
}

function isData(cell: string): boolean {
  return isFigure(cell) || readMonthName(cell) > 0;
}

function splitLine(line: string, text: string): string[] {
  if (/[\t;]/.test(text)) {
    return line.split(/[\t;]/);
  }
  return DELIMITING_COMMA.test(text) ? line.split(UNQUOTED_COMMA) : line.trim().split(DELIMITING_SPACE);
}

function splitCells(text: string): string[][] {
  return text
    .split(/[\r\n]+/)
    .map(line => splitLine(line, text).map(cell => normaliseTypedText(cell.replace(/"/g, ''))));
}

/** A line with a single figure or month name is a title, such as "Berlin 1991–2020". */
function isDataLine(cells: string[]): boolean {
  return cells.filter(isData).length > 1;
}

function readRows(lines: string[][]): string[][] {
  return lines.filter(isDataLine).map(cells => {
    const lastIndex = cells.map(cell => cell !== '').lastIndexOf(true);
    return cells.slice(cells.findIndex(isData), lastIndex + 1);
  });
}

function readColumns(lines: string[][]): string[][] {
  const namedLines = lines.filter(cells => cells.some(readMonthName) && cells.some(isFigure));
  const figureLines = lines.filter(cells => cells.some(isFigure));
  const hasTitle = figureLines.length > MONTH_PATTERNS.length && !isDataLine(figureLines[0]);
  const dataLines =
    namedLines.length >= MONTH_PATTERNS.length ? namedLines : figureLines.slice(hasTitle ? 1 : 0);
  const columnCount = Math.max(0, ...dataLines.map(cells => cells.length));
  return Array.from({ length: columnCount }, (_, index) => dataLines.map(cells => cells[index] ?? '')).filter(
    column => column.some(isData),
  );
}

/** Splits text from a spreadsheet into series of monthly cells, whether it holds them as rows or columns. */
export function readPastedTable(text: string): PastedTable {
  const lines = splitCells(text);
  const figureCounts = lines.map(cells => cells.filter(isFigure).length).filter(count => count > 0);
  const hasMonthsInRows = Math.max(...figureCounts) > figureCounts.length;
  return {
    series: hasMonthsInRows ? readRows(lines) : readColumns(lines),
    labelText: lines
      .flat()
      .filter(cell => !isFigure(cell))
      .join(' '),
  };
}
