import type { WallLayer } from '../../calculation';
import { drawSection } from '../../drawing/section';
import { getSharedMmPerPoint } from '../../drawing/sharedScale';
import { joinWithoutBreak } from '../formatFigures';
import type { Comparison, ComparisonRow } from '../types';
import { type Block, createColumns, createIndentedBlock, scaleDrawing, stackBlocks } from './blocks';
import { getPrintTheme, PRINT_SCALE } from './drawingBlocks';
import { createBulletItem, createParagraph, TEXT_STYLES } from './paragraph';
import { createRuledRow } from './table';
import type { Layout } from './types';
import { createVerdictLabel } from './verdictBlocks';

const ROW_LABEL_WIDTH = 165;
const WALL_COLUMN_GAP = 14;
const SECTION_HEIGHT = 90;

/** A row of the overview: `label`, then a cell for each wall. */
function createOverviewRow<Item>(
  createLabel: (labelLayout: Layout) => Block,
  items: Item[],
  layout: Layout,
  createCell: (item: Item, cellLayout: Layout, wallIndex: number) => Block,
): Block {
  const label = createLabel({ ...layout, width: ROW_LABEL_WIDTH - WALL_COLUMN_GAP });
  return createIndentedBlock(label, ROW_LABEL_WIDTH, layout, content =>
    createColumns(items, content, createCell, WALL_COLUMN_GAP),
  );
}

/** Each wall's role, its section at the shared scale, and its name. */
function createSectionRow({ walls }: Comparison, buildUps: WallLayer[][], layout: Layout): Block {
  const createLabel = (label: Layout): Block =>
    createParagraph(layout.localizer.t('drawing.pdf.sectionScale'), TEXT_STYLES.caption, label);
  return createOverviewRow(createLabel, walls, layout, (wall, cell, index) => {
    const width = cell.width / PRINT_SCALE;
    const mmPerPoint = getSharedMmPerPoint(buildUps, width);
    const section = drawSection(
      { layers: buildUps[index], width, height: SECTION_HEIGHT, mmPerPoint },
      getPrintTheme(layout),
    );
    return stackBlocks([
      createParagraph(wall.role, TEXT_STYLES.heading, cell),
      { ...scaleDrawing(section, PRINT_SCALE), spaceBefore: 3 },
      createParagraph(wall.name, TEXT_STYLES.strong, cell, 5),
    ]);
  });
}

function createFigureRow(
  { id, label, unit, cells }: ComparisonRow,
  { walls }: Comparison,
  layout: Layout,
): Block {
  const labelSegments = [
    { text: label },
    { text: ` ${joinWithoutBreak(...unit.split(' '))}`, color: 'secondaryText' as const },
  ];
  const createLabel = (labelLayout: Layout): Block =>
    createParagraph(labelSegments, TEXT_STYLES.body, labelLayout);
  const row = createOverviewRow(createLabel, cells, layout, ({ value, detail, rating }, cell, index) => {
    const { verdict } = walls[index];
    const segments = [
      { text: value, isStrong: true, color: rating === 'failing' ? ('risk' as const) : undefined },
      { text: detail ? ` (${detail})` : '', color: 'secondaryText' as const },
    ];
    return id === 'verdict' && verdict
      ? createVerdictLabel(verdict, value, TEXT_STYLES.lead.fontSize, cell)
      : createParagraph(segments, TEXT_STYLES.body, cell);
  });
  return createRuledRow(row, layout);
}

/** The walls' sections and figures side by side, and what makes them less comparable. */
export function createOverviewBlocks(
  comparison: Comparison,
  buildUps: WallLayer[][],
  layout: Layout,
): Block[] {
  return [
    { ...createRuledRow(createSectionRow(comparison, buildUps, layout), layout), spaceBefore: 14 },
    ...comparison.rows.map(row => createFigureRow(row, comparison, layout)),
    ...comparison.notices.map(notice => ({
      ...createBulletItem(notice, TEXT_STYLES.body, layout),
      spaceBefore: 5,
    })),
  ];
}
