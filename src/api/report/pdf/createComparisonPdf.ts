import { type Assessment, getAssessment } from '../../wall/assessment';
import { resolveWall } from '../../wall/resolveWall';
import type { Wall } from '../../wall/types';
import { createComparison } from '../createComparison';
import { SEPARATOR } from '../formatFigures';
import type { Comparison, Report } from '../types';
import { type Block, createIndentedBlock, stackBlocks } from './blocks';
import { createCharts, createLayerBlocks } from './drawingBlocks';
import { createOverviewBlocks } from './overviewBlocks';
import { createHeading, createParagraph, TEXT_STYLES } from './paragraph';
import { searchReport } from './searchReport';
import { createRuledRow, createTableBlocks } from './table';
import { createBulletSection, createClosingBlocks, createConditions, createTitleBlocks } from './textBlocks';
import type { Layout, PdfOptions } from './types';
import { createFixBlocks, createVerdictCard, createVerdictLabel } from './verdictBlocks';
import { writeDocument } from './writeDocument';

type ComparisonPdfOptions = PdfOptions & { walls: Wall[] };
type AssessedWall = { wall: Wall; role: string; assessment: Assessment; report: Report };

const FINDING_INDENT = 84;

/** Resolves to the walls that can be assessed, each with its report. */
async function searchReports(options: ComparisonPdfOptions, comparison: Comparison): Promise<AssessedWall[]> {
  const assessedWalls: AssessedWall[] = [];
  for (const [index, wall] of options.walls.entries()) {
    const assessment = getAssessment(wall, options.catalog);
    if (assessment) {
      const report = await searchReport(wall, assessment, options);
      assessedWalls.push({ wall, role: comparison.walls[index].role, assessment, report });
    }
  }
  return assessedWalls;
}

/** One wall's verdict with its reason and its caveats, since the signed page may be read alone. */
function createFinding({ role, report }: AssessedWall, layout: Layout): Block {
  const { verdict, verdictName, reason, margin, cautions } = report;
  const label = stackBlocks([
    createParagraph(role, TEXT_STYLES.strong, layout),
    createVerdictLabel(verdict, verdictName, TEXT_STYLES.body.fontSize, layout),
  ]);
  const segments = [
    ...reason,
    ...(margin.isMarginal ? [{ text: ` ${margin.title}.`, isStrong: true }] : []),
    ...cautions.map(caution => ({ text: ` ${caution}`, color: 'secondaryText' as const })),
  ];
  const row = createIndentedBlock(label, FINDING_INDENT, layout, content =>
    createParagraph(segments, TEXT_STYLES.body, content),
  );
  return createRuledRow(row, layout);
}

function createFindings(assessedWalls: AssessedWall[], layout: Layout): Block {
  const { t } = layout.localizer;
  return stackBlocks([
    createHeading(t('pdf.findings'), layout),
    ...assessedWalls.map(assessedWall => createFinding(assessedWall, layout)),
    createParagraph(t('pdf.detailsFollow'), TEXT_STYLES.caption, layout, 4),
  ]);
}

/** Each heading names the wall's role, so that a section which runs onto another page stays attributable. */
function createWallPage(
  { wall, role, assessment, report }: AssessedWall,
  { showsConditions, showsMonths }: { showsConditions: boolean; showsMonths: boolean },
  layout: Layout,
): Block[] {
  function prefixTitle<Titled extends { title: string }>(section: Titled): Titled {
    return { ...section, title: role + SEPARATOR + section.title };
  }
  const title = [{ text: role, color: 'accent' as const }, { text: SEPARATOR + wall.name }];
  const conditions = { climate: prefixTitle(report.climate), room: prefixTitle(report.room) };
  return [
    { ...createParagraph(title, TEXT_STYLES.figure, layout), startsPage: true },
    { ...createVerdictCard(report, layout), spaceBefore: 6 },
    createCharts(assessment, layout),
    ...createLayerBlocks(prefixTitle(report.layerTable), assessment, layout),
    ...createFixBlocks(prefixTitle(report.fixes), layout),
    ...createBulletSection(prefixTitle(report.notes), layout),
    ...(showsConditions ? [createConditions(conditions, layout)] : []),
    ...(showsMonths ? [stackBlocks(createTableBlocks(prefixTitle(report.monthTable), layout))] : []),
  ];
}

/**
 * Resolves to a comparison in base64, with the first of `walls` as existing and the others as proposed. It is a
 * summary page with the signature, then a page for each wall. Rejects when no wall can be assessed.
 */
export async function createComparisonPdf(options: ComparisonPdfOptions): Promise<string> {
  const { walls, catalog, localizer, details } = options;
  const comparison = createComparison(walls, catalog, localizer);
  const buildUps = walls.map(wall => resolveWall(wall, catalog).layers);
  const assessedWalls = await searchReports(options, comparison);
  const lastWall = assessedWalls.at(-1);
  if (!lastWall) {
    throw new Error('Cannot create a PDF: none of the compared walls can be assessed');
  }
  const sharesConditions = comparison.notices.length === 0;

  /** A reader cannot look up entered climate figures, so they are printed: once, when they are shared. */
  function needsMonthTable(assessedWall: AssessedWall): boolean {
    return (
      assessedWall.wall.climateOverride !== undefined && (!sharesConditions || assessedWall === lastWall)
    );
  }

  return writeDocument(comparison.title, options, layout => [
    ...createTitleBlocks(comparison.title, localizer.t('drawing.pdf.comparisonSubtitle'), details, layout),
    ...createOverviewBlocks(comparison, buildUps, layout),
    // On an overfull page, these move to the next one together with the signature.
    { ...createFindings(assessedWalls, layout), keepWithNext: true },
    ...(sharesConditions ? [{ ...createConditions(lastWall.report, layout), keepWithNext: true }] : []),
    ...createClosingBlocks(details, layout),
    ...assessedWalls.flatMap(assessedWall =>
      createWallPage(
        assessedWall,
        { showsConditions: !sharesConditions, showsMonths: needsMonthTable(assessedWall) },
        layout,
      ),
    ),
  ]);
}
