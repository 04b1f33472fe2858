import { getAssessment } from '../../wall/assessment';
import type { Wall } from '../../wall/types';
import { stackBlocks } from './blocks';
import { createCharts, createLayerBlocks } from './drawingBlocks';
import { searchReport } from './searchReport';
import { createTableBlocks } from './table';
import { createBulletSection, createClosingBlocks, createConditions, createTitleBlocks } from './textBlocks';
import type { PdfOptions } from './types';
import { createFixBlocks, createKeyFigureBlock, createVerdictCard } from './verdictBlocks';
import { writeDocument } from './writeDocument';

/** Resolves to one wall's report in base64. Rejects when `getAssessment` gives null for the wall. */
export async function createWallPdf(options: PdfOptions & { wall: Wall }): Promise<string> {
  const { wall, catalog, details } = options;
  const assessment = getAssessment(wall, catalog);
  if (!assessment) {
    throw new Error(`Cannot create a PDF: the layers of wall "${wall.id}" cannot be assessed`);
  }
  const report = await searchReport(wall, assessment, options);
  return writeDocument(report.title, options, layout => [
    ...createTitleBlocks(report.title, report.subtitle, details, layout),
    createVerdictCard(report, layout),
    createKeyFigureBlock(report, layout),
    createCharts(assessment, layout),
    ...createLayerBlocks(report.layerTable, assessment, layout),
    ...createFixBlocks(report.fixes, layout),
    createConditions(report, layout),
    {
      ...stackBlocks([
        ...createTableBlocks(report.monthTable, layout),
        ...createBulletSection(report.notes, layout),
      ]),
      // The last page never holds only the method and the signature.
      keepWithNext: true,
    },
    ...createClosingBlocks(details, layout),
  ]);
}
