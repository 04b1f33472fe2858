import { EMPTY_CELL, joinWithoutBreak, SEPARATOR } from './formatFigures';
import { getPlainText } from './segments';
import type { Fact, KeyFigure, Report, Table, TableColumn, TableRow } from './types';

function formatBlock(title: string, lines: string[]): string[] {
  return lines.length > 0 ? [[title.toUpperCase(), ...lines].join('\n')] : [];
}

function formatBullets(items: string[]): string[] {
  return items.map(item => `• ${item}`);
}

function formatFact({ label, value }: Fact): string {
  return `${label}: ${value}`;
}

function formatKeyFigure({ label, value, unit, detail, caveat }: KeyFigure): string {
  const line = `${label}: ${joinWithoutBreak(value, unit)} (${detail})`;
  return caveat ? `${line}\n${caveat}` : line;
}

/** Every figure carries its own label and unit, since columns do not line up in a proportional font. */
function formatRow({ label, cells, remarks }: TableRow, columns: TableColumn[]): string {
  const figuresByLabel = new Map<string, string[]>();
  columns.forEach((column, index) => {
    if (cells[index] !== EMPTY_CELL) {
      const figures = figuresByLabel.get(column.label) ?? [];
      figuresByLabel.set(column.label, [...figures, joinWithoutBreak(cells[index], column.unit)]);
    }
  });
  const parts = [...figuresByLabel].map(([columnLabel, figures]) => `${columnLabel} ${figures.join(' / ')}`);
  return `${label}: ${[...parts, ...remarks].join(SEPARATOR)}`;
}

function formatTable({ title, columns, rows, footnotes }: Table): string[] {
  return formatBlock(title, [...rows.map(row => formatRow(row, columns)), ...footnotes]);
}

function formatFixes({ title, items, emptyText }: Report['fixes']): string[] {
  const lines = formatBullets(items.map(fix => `${fix.title}. ${fix.detail}\n→ ${fix.outcome}`));
  return formatBlock(title, emptyText ? [emptyText] : lines);
}

/** Plain text for an e-mail or a quote. */
export function formatTextReport(report: Report): string {
  return [
    `${report.title}\n${report.subtitle}${SEPARATOR}${report.date}`,
    [
      report.verdictName,
      getPlainText(report.reason),
      ...report.cautions,
      `${report.margin.title}: ${report.margin.text}`,
    ].join('\n'),
    ...formatBlock(report.keyFigures.title, report.keyFigures.items.map(formatKeyFigure)),
    ...formatFixes(report.fixes),
    ...formatTable(report.layerTable),
    ...formatBlock(report.climate.title, report.climate.items.map(formatFact)),
    ...formatBlock(report.room.title, report.room.items.map(formatFact)),
    ...formatTable(report.monthTable),
    ...formatBlock(report.notes.title, formatBullets(report.notes.items)),
    ...formatBlock(report.omissions.title, formatBullets(report.omissions.items)),
    ...formatBlock(report.method.title, report.method.items),
  ].join('\n\n');
}
