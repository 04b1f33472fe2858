import { buildInput } from '../../../test/builders';
import { assessWall, getMonthProfile, getProfilePointAt, getSaturationPressure } from './index';

function getProfile(input, month) {
  return getMonthProfile(input, assessWall(input), month);
}

/** 200 mm with R = 0.25, from 20 °C and 50 % to 0 °C and 80 %. */
function getBrickProfile() {
  const climateOverride = Array.from({ length: 12 }, (_, index) => ({ month: index + 1, tempC: 0, rh: 0.8 }));
  const input = buildInput({ layers: [['solid_brick', 200]], climateOverride });
  return getProfile({ ...input, room: { ...input.room, measuredRh: 0.5 } }, 1);
}

const INSIDE_INSULATION = buildInput({ templateId: 'insideInsulation' });

test('gives the dew point of the room air', () => {
  expect(getBrickProfile().indoorAir.dewPointC).toBeCloseTo(9.3, 1);
});

test('interpolates temperature and vapour pressure linearly inside a layer', () => {
  const expectedTempC = 20 - (20 * (0.13 + 0.125)) / 0.42;
  const expectedPa = (0.5 * getSaturationPressure(20) + 0.8 * 610.5) / 2;

  const point = getProfilePointAt(getBrickProfile(), 100);

  expect(point.tempC).toBeCloseTo(expectedTempC, 6);
  expect(point.rh).toBeCloseTo(expectedPa / getSaturationPressure(expectedTempC), 6);
});

test('clamps a depth outside the wall to its surfaces', () => {
  const profile = getBrickProfile();

  expect([-5, 900].map(depthMm => getProfilePointAt(profile, depthMm).depthMm)).toEqual([0, 200]);
});

test('ends at the last counted layer', () => {
  const { points } = getProfile(
    buildInput({ layers: [['solid_brick', 240], ['air_ventilated'], ['softwood']] }),
    1,
  );

  expect(points[points.length - 1]).toMatchObject({ depthMm: 240, layerIndex: 0 });
});

test('lets the dew point touch the temperature at a wet plane', () => {
  const point = getProfilePointAt(getProfile(INSIDE_INSULATION, 1), 92.5);

  expect(point.dewPointC).toBeCloseTo(point.tempC, 6);
});

test('marks a plane as condensing in January', () => {
  expect(getProfile(INSIDE_INSULATION, 1).wetPoints).toMatchObject([{ depthMm: 92.5, isCondensing: true }]);
});

test('keeps a drying plane saturated in May', () => {
  const profile = getProfile(INSIDE_INSULATION, 5);

  expect(profile.wetPoints).toMatchObject([{ depthMm: 92.5, isCondensing: false }]);
  expect(getProfilePointAt(profile, 92.5).rh).toBeCloseTo(1, 6);
});

test('has no wet point once the plane has dried', () => {
  expect(getProfile(INSIDE_INSULATION, 9).wetPoints).toEqual([]);
});
