import { drawSection } from '../../drawing/section';
import { getSharedMmPerPoint } from '../../drawing/sharedScale';
import type { Localizer } from '../../i18n/types';
import { getAssessment } from '../../wall/assessment';
import { resolveLayer } from '../../wall/resolveWall';
import type { Wall } from '../../wall/types';
import { createComparison } from '../createComparison';
import { createReport } from '../createReport';
import { joinWithoutBreak, SEPARATOR } from '../formatFigures';
import type { Comparison, ComparisonRow } from '../types';
import { type Block, createColumns, createIndentedBlock, scaleDrawing, stackBlocks } from './blocks';
import { createCharts, createLayerBlocks, getPrintTheme, PRINT_SCALE } from './drawingBlocks';
import { createBulletItem, createParagraph, TEXT_STYLES } from './paragraph';
import { createRuledRow } from './table';
import { createBulletSection, createClosingBlocks, createConditions, createTitleBlocks } from './textBlocks';
import type { Layout, PdfOptions } from './types';
import { createVerdictCard, createVerdictLabel } from './verdictBlocks';
import { writeDocument } from './writeDocument';

type ComparisonPdfOptions = PdfOptions & { walls: Wall[] };

const ROW_LABEL_WIDTH = 165;
const WALL_COLUMN_GAP = 14;
const SECTION_HEIGHT = 90;

/** The first wall is the existing one. Several proposals are numbered. */
function getRoleName(wallIndex: number, wallCount: number, { t }: Localizer): string {
  if (wallIndex === 0) {
    return t('drawing.pdf.existing');
  }
  return wallCount === 2 ? t('drawing.pdf.proposed') : t('drawing.pdf.proposal', { number: wallIndex });
}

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
function createSectionRow({ walls, catalog, localizer }: ComparisonPdfOptions, layout: Layout): Block {
  const buildUps = walls.map(wall => wall.layers.map(layer => resolveLayer(layer, catalog)));
  const createLabel = (label: Layout): Block =>
    createParagraph(localizer.t('drawing.pdf.sectionScale'), TEXT_STYLES.caption, label);
  return createOverviewRow(createLabel, walls, layout, (wall, cell, index) => {
    const width = cell.width / PRINT_SCALE;
    const mmPerPoint = getSharedMmPerPoint(buildUps, width);
    const section = drawSection(
      { layers: buildUps[index], width, height: SECTION_HEIGHT, mmPerPoint },
      getPrintTheme(layout),
    );
    return stackBlocks([
      createParagraph(getRoleName(index, walls.length, localizer), TEXT_STYLES.heading, cell),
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
  const row = createOverviewRow(createLabel, cells, layout, (text, cell, index) => {
    const { verdict } = walls[index];
    return id === 'verdict' && verdict
      ? createVerdictLabel(verdict, text, TEXT_STYLES.lead.fontSize, cell)
      : createParagraph(text, TEXT_STYLES.strong, cell);
  });
  return createRuledRow(row, layout);
}

/** The verdict, drawings and layers of each wall that can be assessed. A shared climate and room appear once. */
function createEvidenceBlocks(
  options: ComparisonPdfOptions,
  { notices }: Comparison,
  layout: Layout,
): Block[] {
  const { walls, catalog, localizer } = options;
  const assessedWalls = walls.flatMap((wall, index) => {
    const assessment = getAssessment(wall, catalog);
    return assessment ? [{ wall, assessment, role: getRoleName(index, walls.length, localizer) }] : [];
  });
  return assessedWalls.flatMap(({ wall, assessment, role }, index) => {
    const report = createReport({ ...options, wall, fixes: [] });
    const title = [{ text: role, color: 'accent' as const }, { text: SEPARATOR + wall.name }];
    const layerTable = { ...report.layerTable, title: role + SEPARATOR + report.layerTable.title };
    const showsConditions = notices.length > 0 || index === assessedWalls.length - 1;
    return [
      stackBlocks([
        createParagraph(title, TEXT_STYLES.figure, layout, 20),
        { ...createVerdictCard(report, layout), spaceBefore: 6 },
        createCharts(assessment, layout),
      ]),
      ...createLayerBlocks(layerTable, assessment, layout),
      ...createBulletSection(report.notes, layout),
      ...(showsConditions ? [createConditions(report, layout)] : []),
    ];
  });
}

/** Resolves to a comparison in base64, with the first of `walls` as existing and the others as proposed. */
export async function createComparisonPdf(options: ComparisonPdfOptions): Promise<string> {
  const { walls, catalog, localizer, details } = options;
  const comparison = createComparison(walls, catalog, localizer);
  return writeDocument(comparison.title, options, layout => [
    ...createTitleBlocks(comparison.title, localizer.t('drawing.pdf.comparisonSubtitle'), details, layout),
    { ...createRuledRow(createSectionRow(options, layout), layout), spaceBefore: 14 },
    ...comparison.rows.map(row => createFigureRow(row, comparison, layout)),
    ...comparison.notices.map(notice => ({
      ...createBulletItem(notice, TEXT_STYLES.body, layout),
      spaceBefore: 5,
    })),
    ...createEvidenceBlocks(options, comparison, layout),
    ...createClosingBlocks(details, layout),
  ]);
}
