import { getSum } from '../../calculation/arrays';
import { SEPARATOR } from '../formatFigures';
import type { Table, TableRow } from '../types';
import { type Block, createIndentedBlock, createRule, stackBlocks, translateShapes } from './blocks';
import {
  createContinuedHeading,
  createHeading,
  createParagraph,
  createRightAlignedText,
  TEXT_STYLES,
} from './paragraph';
import type { Layout } from './types';

const ROW_PADDING = 1.5;
const CELL_GAP = 12;
const MIN_COLUMN_WIDTH = 44;
const MARKER_INDENT = 26;
const HEADER_STYLE = { ...TEXT_STYLES.caption, color: 'text', isStrong: true } as const;

type Columns = { labelWidth: number; rightEdges: number[] };

function measureColumns({ columns, rows }: Table, { width, measureText }: Layout): Columns {
  const widths = columns.map(({ label, unit }, index) => {
    const textWidths = [
      measureText(label, HEADER_STYLE.fontSize, true),
      measureText(unit, TEXT_STYLES.caption.fontSize),
      ...rows.map(row => measureText(row.cells[index], TEXT_STYLES.body.fontSize)),
    ];
    return Math.max(MIN_COLUMN_WIDTH, Math.max(...textWidths) + CELL_GAP);
  });
  return {
    labelWidth: width - getSum(widths),
    rightEdges: widths.map((_, index) => width - getSum(widths.slice(index + 1))),
  };
}

/** Pads `content` and rules it off from the next row. */
export function createRuledRow(content: Block, { width, colors }: Layout): Block {
  const height = content.height + 2 * ROW_PADDING;
  return {
    height,
    shapes: [...translateShapes(content.shapes, 0, ROW_PADDING), createRule(width, height, colors.border)],
  };
}

function createHeaderRow({ rowHeading, columns }: Table, { rightEdges }: Columns, layout: Layout): Block {
  const heading = createParagraph(rowHeading, HEADER_STYLE, layout);
  const labels = columns.map(({ label }, index) =>
    createRightAlignedText(label, rightEdges[index], HEADER_STYLE, layout),
  );
  const units = columns.map(({ unit }, index) =>
    createRightAlignedText(unit, rightEdges[index], TEXT_STYLES.caption, layout),
  );
  const height = 2 * heading.height + ROW_PADDING;
  return {
    height,
    shapes: [
      ...labels,
      ...translateShapes([...heading.shapes, ...units], 0, heading.height),
      createRule(layout.width, height, layout.colors.secondaryText, 0.7),
    ],
    keepWithNext: true,
  };
}

function createBodyRow(row: TableRow, marker: Block | undefined, columns: Columns, layout: Layout): Block {
  const remarks = row.remarks.map(remark => ({ text: SEPARATOR + remark, color: 'secondaryText' as const }));
  const createLabel = (labelLayout: Layout): Block =>
    createParagraph([{ text: row.label }, ...remarks], TEXT_STYLES.body, labelLayout);
  const labelLayout = { ...layout, width: columns.labelWidth };
  const label = marker
    ? createIndentedBlock(marker, MARKER_INDENT, labelLayout, createLabel)
    : createLabel(labelLayout);
  const cells = row.cells.map((cell, index) =>
    createRightAlignedText(cell, columns.rightEdges[index], TEXT_STYLES.body, layout),
  );
  return createRuledRow({ height: label.height, shapes: [...label.shapes, ...cells] }, layout);
}

/** A block for each row, so that the table can continue on the next page below a repeated header. */
export function createTableBlocks(table: Table, layout: Layout, rowMarkers: Block[] = []): Block[] {
  const columns = measureColumns(table, layout);
  const headerRow = createHeaderRow(table, columns, layout);
  const continuationHeader = stackBlocks([createContinuedHeading(table.title, layout), headerRow]);
  const rows = table.rows.map((row, index) => ({
    ...createBodyRow(row, rowMarkers[index], columns, layout),
    continuationHeader,
    // Neither the first row, nor the last row, nor the footnotes stand alone on a page.
    keepWithNext: index === 0 || index >= table.rows.length - 2,
  }));
  const footnotes = createParagraph(table.footnotes.join(' '), TEXT_STYLES.caption, layout, 4);
  return [createHeading(table.title, layout), headerRow, ...rows, footnotes];
}
