import { buildInput } from '../../../test/builders';
import { getLayerSpans } from './layerSpans';
import { getSharedMmPerPoint } from './sharedScale';

test('draws one layer equally wide in two walls, though sheets take extra room in one', () => {
  const plain = buildInput({ layers: [['solid_brick', 240]] }).layers;
  const lined = buildInput({ layers: [['solid_brick', 240], ['polyethylene_sheet']] }).layers;
  const mmPerPoint = getSharedMmPerPoint([plain, lined], 80);

  expect(getLayerSpans(plain, 0, 80, mmPerPoint)[0].width).toBeCloseTo(
    getLayerSpans(lined, 0, 80, mmPerPoint)[0].width,
  );
});
