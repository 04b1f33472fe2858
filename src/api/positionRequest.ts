import type { PositionFailure } from './services';

// The error codes of the W3C Geolocation API, which react-native-geolocation-service uses too.
const PERMISSION_DENIED = 1;
const TIMEOUT = 3;

/** One coarse reading. `timeout` and `maximumAge` are in ms; browsers and Android have no default timeout. */
export const POSITION_OPTIONS = { enableHighAccuracy: false, timeout: 15_000, maximumAge: 60_000 };

export function getPositionFailure(errorCode: number): PositionFailure {
  if (errorCode === PERMISSION_DENIED) {
    return 'denied';
  }
  return errorCode === TIMEOUT ? 'timeout' : 'unavailable';
}
