import { getAssessment } from '../../wall/assessment';
import { createReport, type ReportOptions } from '../createReport';
import { stackBlocks } from './blocks';
import { createCharts, createLayerBlocks } from './drawingBlocks';
import { createTableBlocks } from './table';
import { createBulletSection, createClosingBlocks, createConditions, createTitleBlocks } from './textBlocks';
import type { PdfOptions } from './types';
import { createFixBlocks, createKeyFigureRow, createVerdictCard } from './verdictBlocks';
import { writeDocument } from './writeDocument';

/** Resolves to one wall's report in base64. Rejects when `getAssessment` gives null for the wall. */
export async function createWallPdf(options: PdfOptions & ReportOptions): Promise<string> {
  const { wall, catalog, details } = options;
  const assessment = getAssessment(wall, catalog);
  if (!assessment) {
    throw new Error(`Cannot create a PDF: the layers of wall "${wall.id}" cannot be assessed`);
  }
  const report = createReport(options);
  return writeDocument(report.title, options, layout => [
    ...createTitleBlocks(report.title, report.subtitle, details, layout),
    createVerdictCard(report, layout),
    createKeyFigureRow(report, layout),
    createCharts(assessment, layout),
    ...createLayerBlocks(report.layerTable, assessment, layout),
    ...createFixBlocks(report, layout),
    createConditions(report, layout),
    stackBlocks(createTableBlocks(report.monthTable, layout)),
    ...createBulletSection(report.notes, layout),
    ...createClosingBlocks(details, layout),
  ]);
}
