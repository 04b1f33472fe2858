import type { PositionFailure, PositionResult, Services } from '../src/api/services';

const FAILURES: PositionFailure[] = ['denied', 'timeout', 'unavailable'];
const NEAR_SIBIU: PositionResult = { status: 'found', lat: 45.7536, lon: 24.0571 };
const DELAY_MS = 600;

/** Gives the failure that `scenario` names, or else a fixed coordinate near Sibiu. */
export function createPositionStandIn(scenario: string | null): Services['getPosition'] {
  const failure = FAILURES.find(name => name === scenario);
  const result = failure ? { status: failure } : NEAR_SIBIU;
  return () => new Promise(resolve => setTimeout(() => resolve(result), DELAY_MS));
}
