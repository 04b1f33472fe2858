import { POSITION_OPTIONS, getPositionFailure } from '../../src/api/positionRequest';
import type { PositionResult } from '../../src/api/services';

export function getPosition(): Promise<PositionResult> {
  return new Promise(resolve => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ status: 'found', lat: coords.latitude, lon: coords.longitude }),
      error => resolve({ status: getPositionFailure(error.code) }),
      POSITION_OPTIONS,
    );
  });
}
