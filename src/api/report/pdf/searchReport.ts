import { searchSafetyMargin } from '../../calculation';
import { runSearchInSlices } from '../../runSearchInSlices';
import type { Assessment } from '../../wall/assessment';
import { searchFixFindings } from '../../wall/fixFindings';
import type { Wall } from '../../wall/types';
import { createReport } from '../createReport';
import type { Report } from '../types';
import type { PdfOptions } from './types';

/** Searches the fixes and the safety margin of `wall` in slices, and resolves to its report. */
export async function searchReport(
  wall: Wall,
  assessment: Assessment,
  { catalog, localizer, now }: PdfOptions,
): Promise<Report> {
  const findings = await runSearchInSlices(searchFixFindings(assessment, localizer.unitSystem));
  const margin = await runSearchInSlices(searchSafetyMargin(assessment.input));
  return createReport({ ...findings, margin, wall, catalog, localizer, now });
}
