import { buildInput } from '../../../test/builders';
import { darkColors, lightColors } from '../../component/theme/colors';
import { BUILT_IN_MATERIALS } from '../material/builtInMaterials';
import { getDepthAtX, getLayerSpans, getXAtDepth } from './layerSpans';
import { drawSection } from './section';
import { drawSwatch } from './swatch';

const LIGHT_THEME = { isDark: false, colors: lightColors };
const DARK_THEME = { isDark: true, colors: darkColors };

function buildLayers(...layers) {
  return buildInput({ layers }).layers;
}

function getFills(drawing) {
  return drawing.shapes.filter(shape => shape.type === 'rect').map(shape => shape.fill);
}

function drawSample(material, theme = LIGHT_THEME) {
  return drawSwatch({ ...material, materialId: material.id, width: 60, height: 44 }, theme);
}

describe('layer spans', () => {
  test('divides the width in proportion to thickness', () => {
    const spans = getLayerSpans(buildLayers(['eps', 100], ['solid_brick', 300]), 0, 200);

    expect(spans.map(span => span.width)).toEqual([50, 150]);
  });

  test('keeps a sheet visible without exceeding the width', () => {
    const spans = getLayerSpans(buildLayers(['vapour_retarder'], ['solid_brick', 380]), 0, 200);

    expect(spans.map(span => span.width)).toEqual([4.5, expect.closeTo(195.5)]);
  });

  test('fits twenty sheets into a small thumbnail', () => {
    const spans = getLayerSpans(buildLayers(...Array(19).fill(['latex_paint']), ['solid_brick']), 0, 56);

    expect(spans[19].x + spans[19].width).toBeCloseTo(56);
  });

  test('uses a shared scale instead of filling the width', () => {
    expect(getLayerSpans(buildLayers(['solid_brick', 240]), 0, 200, 4)[0].width).toBe(60);
  });

  test('converts a depth to x and back across a widened sheet', () => {
    const spans = getLayerSpans(buildLayers(['eps', 50], ['vapour_retarder'], ['solid_brick']), 20, 200);

    expect(getDepthAtX(spans, getXAtDepth(spans, 123))).toBeCloseTo(123);
  });
});

describe('materials', () => {
  test.each(BUILT_IN_MATERIALS)('hatches $id within its bounds', material => {
    const points = drawSample(material)
      .shapes.find(shape => shape.type === 'path')
      .polylines.flat();

    expect(points.length).toBeGreaterThan(1);
    expect(points.filter(([x, y]) => !(x >= 0 && x <= 60 && y >= 0 && y <= 44))).toEqual([]);
  });

  test('styles a custom wood-based insulation like wood fibre', () => {
    const custom = { id: 'custom', category: 'insulation', woodBased: true };

    expect(drawSample(custom)).toEqual(drawSample({ ...custom, id: 'wood_fibre_board' }));
  });

  test('uses another fill in the dark theme', () => {
    const [brick] = BUILT_IN_MATERIALS;

    expect(getFills(drawSample(brick, DARK_THEME))).not.toEqual(getFills(drawSample(brick)));
  });
});

describe('sections', () => {
  test('draws a stud in a framed layer', () => {
    const layers = buildLayers(['stone_wool', 160, { framing: { areaFraction: 0.15, lambda: 0.13 } }]);

    expect(drawSection({ layers, width: 100, height: 80 }, LIGHT_THEME).shapes).toContainEqual(
      expect.objectContaining({ type: 'rect', height: expect.closeTo(0.15 * 80 - 0.8) }),
    );
  });

  test('fades a layer outside a ventilated gap', () => {
    const layers = buildLayers(['softwood'], ['air_ventilated'], ['softwood']);
    const [innerFill, , outerFill] = getFills(drawSection({ layers, width: 100, height: 80 }, LIGHT_THEME));

    expect(outerFill).not.toBe(innerFill);
  });

  test('draws a wall without layers as an empty area', () => {
    expect(getFills(drawSection({ layers: [], width: 100, height: 80 }, LIGHT_THEME))).toEqual([
      lightColors.border,
    ]);
  });
});

test('does not draw a custom insulation as mineral wool', () => {
  const [customFills, woolFills] = ['custom', 'stone_wool'].map(id =>
    getFills(drawSample({ id, category: 'insulation' })),
  );

  expect(customFills).not.toEqual(woolFills);
});

test('leaves the dashes of a sheet out of a thumbnail', () => {
  const layers = buildLayers(['polyethylene_sheet'], ['solid_brick']);
  const [thumbnail, section] = [60, 200].map(width =>
    drawSection({ layers, width, height: 60 }, LIGHT_THEME),
  );

  expect(thumbnail.shapes).toHaveLength(section.shapes.length - 1);
});
