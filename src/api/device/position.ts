import { PermissionsAndroid, Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import { POSITION_OPTIONS, getPositionFailure } from '../positionRequest';
import type { PositionResult } from '../services';

async function requestPermission(): Promise<'granted' | 'denied' | 'unavailable'> {
  if (Platform.OS === 'android') {
    const result = await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.ACCESS_COARSE_LOCATION);
    return result === PermissionsAndroid.RESULTS.GRANTED ? 'granted' : 'denied';
  }
  const result = await Geolocation.requestAuthorization('whenInUse');
  if (result === 'disabled') {
    return 'unavailable';
  }
  return result === 'granted' ? 'granted' : 'denied';
}

function readPosition(): Promise<PositionResult> {
  return new Promise(resolve => {
    Geolocation.getCurrentPosition(
      ({ coords }) => resolve({ status: 'found', lat: coords.latitude, lon: coords.longitude }),
      error => resolve({ status: getPositionFailure(error.code) }),
      {
        ...POSITION_OPTIONS,
        // iOS keeps measuring until it reaches the requested accuracy, which defaults to 100 m.
        accuracy: { ios: 'reduced', android: 'balanced' },
        // Uses Android's own LocationManager instead of Google Play services.
        forceLocationManager: true,
      },
    );
  });
}

export async function getPosition(): Promise<PositionResult> {
  try {
    const permission = await requestPermission();
    return permission === 'granted' ? await readPosition() : { status: permission };
  } catch (error) {
    console.warn('The position request failed.', error);
    return { status: 'unavailable' };
  }
}
