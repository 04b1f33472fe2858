import fc from 'fast-check';
import { PROPERTY_OPTIONS, wallInputArbitrary } from '../../../test/arbitraries/wallInput';
import { createBuildUp } from './buildUp';
import { getMonthConditions } from './indoorClimate';
import { createBuildUpMesh } from './mesh';
import { findVapourProfile, getNodeSaturation, hasCondensation, interpolatePressure } from './vapourProfile';

const TOLERANCE_PA = 1e-4;

/** Calls `check` for each month of random walls. `wetNodes` is a random, ascending set of inner nodes. */
function checkMonths(check) {
  const seedsArbitrary = fc.array(fc.nat(), { maxLength: 4 });
  fc.assert(
    fc.property(wallInputArbitrary, seedsArbitrary, (input, seeds) => {
      const mesh = createBuildUpMesh(createBuildUp(input));
      const innerNodes = [...mesh.cumulativeSdM.keys()].slice(1, -1);
      const wetNodes = innerNodes
        .filter((_, index) => seeds.some(seed => seed % innerNodes.length === index))
        .map(node => ({ node, waterGm2: 10 }));
      for (const month of input.climate) {
        check({ mesh, conditions: getMonthConditions(input.room, month), innerNodes, wetNodes });
      }
    }),
    PROPERTY_OPTIONS,
  );
}

test('the profile exceeds saturation at no node, including those that its search skips', () => {
  checkMonths(({ mesh, conditions, innerNodes, wetNodes }) => {
    const profile = findVapourProfile(mesh, conditions, wetNodes);

    const supersaturatedNodes = innerNodes.filter(node => {
      const index = profile.findIndex(vertex => vertex.node >= node);
      const pressurePa = interpolatePressure(profile[index - 1], profile[index], mesh.cumulativeSdM[node]);
      return pressurePa > getNodeSaturation(mesh, conditions, node) + TOLERANCE_PA;
    });
    expect(supersaturatedNodes).toEqual([]);
  });
});

test('every wet node is a vertex of the profile', () => {
  checkMonths(({ mesh, conditions, wetNodes }) => {
    const profile = findVapourProfile(mesh, conditions, wetNodes);

    expect(profile.filter(vertex => vertex.waterGm2 > 0)).toMatchObject(wetNodes);
  });
});

test('a dry build-up has condensation exactly when its profile has an inner vertex', () => {
  checkMonths(({ mesh, conditions }) => {
    expect(hasCondensation(mesh, conditions)).toBe(findVapourProfile(mesh, conditions, []).length > 2);
  });
});
