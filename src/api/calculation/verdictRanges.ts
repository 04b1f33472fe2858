import { getVerdictStep, runSearch } from './search';
import type { Search, VerdictRange, WallInput } from './types';

type InputFactory = (thicknessMm: number) => WallInput;

/** Assesses each of the ascending `thicknessesMm`, and merges neighbours with the same verdict. */
export function* searchVerdictRanges(
  thicknessesMm: number[],
  getInputAt: InputFactory,
): Search<VerdictRange[]> {
  const ranges: VerdictRange[] = [];
  for (const thicknessMm of thicknessesMm) {
    const verdict = yield* getVerdictStep(getInputAt(thicknessMm));
    const lastRange: VerdictRange | undefined = ranges[ranges.length - 1];
    if (lastRange?.verdict === verdict) {
      lastRange.toMm = thicknessMm;
    } else {
      ranges.push({ verdict, fromMm: thicknessMm, toMm: thicknessMm });
    }
  }
  return ranges;
}

export function findVerdictRanges(thicknessesMm: number[], getInputAt: InputFactory): VerdictRange[] {
  return runSearch(searchVerdictRanges(thicknessesMm, getInputAt));
}
