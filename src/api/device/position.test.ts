import { PermissionsAndroid, Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import { getPosition } from './position';

jest.mock('react-native-geolocation-service', () => ({
  requestAuthorization: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

const FOUND = { status: 'found', lat: 45.8, lon: 24.15 };

beforeEach(() => {
  jest.resetAllMocks();
  Geolocation.getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess({ coords: { latitude: 45.8, longitude: 24.15, altitude: 0 } }),
  );
});

afterEach(() => jest.restoreAllMocks());

describe('on iOS', () => {
  test.each([
    ['granted', FOUND],
    ['denied', { status: 'denied' }],
    ['restricted', { status: 'denied' }],
    ['disabled', { status: 'unavailable' }],
  ])('maps the authorisation "%s"', async (authorization, expectedResult) => {
    Geolocation.requestAuthorization.mockResolvedValue(authorization);
    expect(await getPosition()).toEqual(expectedResult);
  });
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');
  });

  test('asks for coarse location only', async () => {
    await getPosition();
    expect(PermissionsAndroid.request.mock.calls).toEqual([['android.permission.ACCESS_COARSE_LOCATION']]);
  });

  test.each(['denied', 'never_ask_again'])('takes no reading after "%s"', async permission => {
    PermissionsAndroid.request.mockResolvedValue(permission);
    expect(await getPosition()).toEqual({ status: 'denied' });
    expect(Geolocation.getCurrentPosition).not.toHaveBeenCalled();
  });

  test('takes a time-limited reading without Google Play services', async () => {
    expect(await getPosition()).toEqual(FOUND);
    const [, , options] = Geolocation.getCurrentPosition.mock.lastCall;
    expect(options).toMatchObject({ forceLocationManager: true, timeout: 15_000, maximumAge: 60_000 });
  });

  test.each([
    [1, 'denied'],
    [2, 'unavailable'],
    [3, 'timeout'],
    [-1, 'unavailable'],
  ])('maps error code %i to %s', async (code, status) => {
    Geolocation.getCurrentPosition.mockImplementation((_onSuccess, onError) => onError({ code }));
    expect(await getPosition()).toEqual({ status });
  });

  test('resolves when the permission request throws', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    PermissionsAndroid.request.mockRejectedValue(new Error('Not attached to an Activity.'));
    expect(await getPosition()).toEqual({ status: 'unavailable' });
  });
});
