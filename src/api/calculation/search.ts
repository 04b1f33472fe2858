import { assessWall, getWallVerdict } from './assessWall';
import type { Result, Search, Verdict, WallInput } from './types';

/** Runs `search` to its end without pausing. */
export function runSearch<T>(search: Search<T>): T {
  let step = search.next();
  while (!step.done) {
    step = search.next();
  }
  return step.value;
}

/** `assessWall` as one step of a search. */
export function* assessStep(input: WallInput): Search<Result> {
  const result = assessWall(input);
  yield;
  return result;
}

/** `getWallVerdict` as one step of a search. */
export function* getVerdictStep(input: WallInput): Search<Verdict> {
  const verdict = getWallVerdict(input);
  yield;
  return verdict;
}
