import { searchSafetyMargin } from '../../calculation';
import { runSearchInSlices } from '../../runSearchInSlices';
import type { Assessment } from '../../wall/assessment';
import { createReport, type ReportOptions } from '../createReport';
import type { Report } from '../types';

export type PdfReportOptions = Omit<ReportOptions, 'margin'>;

/** Searches the safety margin of `assessment` in slices, and resolves to the report of `options.wall`. */
export async function searchReport({ input }: Assessment, options: PdfReportOptions): Promise<Report> {
  return createReport({ ...options, margin: await runSearchInSlices(searchSafetyMargin(input)) });
}
