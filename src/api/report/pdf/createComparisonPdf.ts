import { drawSection } from '../../drawing/section';
import { getSharedMmPerPoint } from '../../drawing/sharedScale';
import { type Assessment, getAssessment } from '../../wall/assessment';
import { resolveLayer } from '../../wall/resolveWall';
import type { Wall } from '../../wall/types';
import { createComparison } from '../createComparison';
import { joinWithoutBreak, SEPARATOR } from '../formatFigures';
import type { Comparison, ComparisonRow, Report } from '../types';
import { type Block, createColumns, createIndentedBlock, scaleDrawing, stackBlocks } from './blocks';
import { createCharts, createLayerBlocks, getPrintTheme, PRINT_SCALE } from './drawingBlocks';
import { createBulletItem, createParagraph, TEXT_STYLES } from './paragraph';
import { searchReport } from './searchReport';
import { createRuledRow, createTableBlocks } from './table';
import { createBulletSection, createClosingBlocks, createConditions, createTitleBlocks } from './textBlocks';
import type { Layout, PdfOptions } from './types';
import { createVerdictCard, createVerdictLabel } from './verdictBlocks';
import { writeDocument } from './writeDocument';

type ComparisonPdfOptions = PdfOptions & { walls: Wall[] };
type Evidence = { wall: Wall; role: string; assessment: Assessment; report: Report };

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
function createSectionRow(
  { walls, catalog, localizer }: ComparisonPdfOptions,
  comparison: Comparison,
  layout: Layout,
): Block {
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
      createParagraph(comparison.walls[index].role, TEXT_STYLES.heading, cell),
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

/** Resolves to the reports of the walls that can be assessed. */
async function searchEvidence(options: ComparisonPdfOptions, comparison: Comparison): Promise<Evidence[]> {
  const evidence: Evidence[] = [];
  for (const [index, wall] of options.walls.entries()) {
    const assessment = getAssessment(wall, options.catalog);
    if (assessment) {
      const report = await searchReport(assessment, { ...options, wall, fixes: [] });
      evidence.push({ wall, role: comparison.walls[index].role, assessment, report });
    }
  }
  return evidence;
}

/** Each wall's verdict, drawings and layers. A shared climate and room appear once. */
function createEvidenceBlocks(evidence: Evidence[], { notices }: Comparison, layout: Layout): Block[] {
  return evidence.flatMap(({ wall, role, assessment, report }, index) => {
    const title = [{ text: role, color: 'accent' as const }, { text: SEPARATOR + wall.name }];
    const layerTable = { ...report.layerTable, title: role + SEPARATOR + report.layerTable.title };
    const showsConditions = notices.length > 0 || index === evidence.length - 1;
    // A reader cannot look up entered climate figures, so they are printed.
    const showsMonths = showsConditions && Boolean(wall.climateOverride);
    const monthTable = { ...report.monthTable, title: role + SEPARATOR + report.monthTable.title };
    return [
      stackBlocks([
        createParagraph(title, TEXT_STYLES.figure, layout, 20),
        { ...createVerdictCard(report, layout), spaceBefore: 6 },
        createCharts(assessment, layout),
      ]),
      ...createLayerBlocks(layerTable, assessment, layout),
      ...createBulletSection(report.notes, layout),
      ...(showsConditions ? [createConditions(report, layout)] : []),
      ...(showsMonths ? [stackBlocks(createTableBlocks(monthTable, layout))] : []),
    ];
  });
}

/** Resolves to a comparison in base64, with the first of `walls` as existing and the others as proposed. */
export async function createComparisonPdf(options: ComparisonPdfOptions): Promise<string> {
  const { walls, catalog, localizer, details } = options;
  const comparison = createComparison(walls, catalog, localizer);
  const evidence = await searchEvidence(options, comparison);
  return writeDocument(comparison.title, options, layout => [
    ...createTitleBlocks(comparison.title, localizer.t('drawing.pdf.comparisonSubtitle'), details, layout),
    { ...createRuledRow(createSectionRow(options, comparison, layout), layout), spaceBefore: 14 },
    ...comparison.rows.map(row => createFigureRow(row, comparison, layout)),
    ...comparison.notices.map(notice => ({
      ...createBulletItem(notice, TEXT_STYLES.body, layout),
      spaceBefore: 5,
    })),
    ...createEvidenceBlocks(evidence, comparison, layout),
    ...createClosingBlocks(details, layout),
  ]);
}
