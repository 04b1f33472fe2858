import { BUILT_IN_CATALOG, buildWall } from '../../../test/builders';
import { lightColors } from '../../component/theme/colors';
import { createLocalizer } from '../i18n/createLocalizer';
import { getAssessment } from '../wall/assessment';
import { TEMPLATE_IDS } from '../wall/templates';
import { clipPolyline, doBoundsOverlap } from './geometry';
import { addCursor } from './profile/cursor';
import { describeProfile } from './profile/describeProfile';
import { drawProfileFrame, getYearProfiles } from './profile/profileFrame';
import { drawProfileLines } from './profile/profileLines';
import { getWetZones } from './profile/wetZones';
import { estimateTextWidth } from './textMetrics';
import { drawWaterChart } from './water/waterChart';

const TWO_PLANE_ROOF = {
  kind: 'roof',
  layers: [
    ['gypsum_board'],
    ['glass_wool', 60],
    ['osb'],
    ['stone_wool', 120],
    ['plywood'],
    ['bitumen_membrane'],
  ],
};
const WET_ZONE_WALL = {
  cityId: 'fi-helsinki',
  layers: [['aerated_concrete', 365]],
  room: { typeId: 'indoorPool', tempC: 28 },
};
const TWENTY_LAYER_WALL = {
  layers: [['stone_wool', 80], ['solid_brick'], ...Array(18).fill(['latex_paint'])],
};
const WALLS = [
  ...TEMPLATE_IDS.map(templateId => ({ templateId })),
  TWO_PLANE_ROOF,
  WET_ZONE_WALL,
  TWENTY_LAYER_WALL,
];

function buildAssessment(wallOptions) {
  return getAssessment(buildWall(wallOptions), BUILT_IN_CATALOG);
}

function createOptions(language = 'en', unitSystem = 'metric', width = 326) {
  const theme = { isDark: false, colors: lightColors };
  return { width, fontSize: 12, theme, localizer: createLocalizer(language, unitSystem) };
}

function drawProfileYear(wallOptions, options = createOptions()) {
  const assessment = buildAssessment(wallOptions);
  const profiles = getYearProfiles(assessment);
  const frame = drawProfileFrame(assessment, profiles, options);
  return { frame, months: profiles.map(profile => drawProfileLines(frame, profile)) };
}

function getTexts(shapes) {
  return shapes.filter(shape => shape.type === 'text').map(shape => shape.text);
}

/** The labels that overlap another or leave the drawing. */
function findMisplacedLabels({ shapes, width, height }) {
  const labels = shapes
    .filter(shape => shape.type === 'text')
    .map(({ text, x, y, fontSize, anchor }) => {
      const textWidth = estimateTextWidth(text, fontSize);
      const left = x - { start: 0, middle: 0.5, end: 1 }[anchor] * textWidth;
      return { text, x: left, y: y - 0.75 * fontSize, width: textWidth, height: 0.75 * fontSize };
    });
  return labels.filter(
    label =>
      label.x < 0 ||
      label.x + label.width > width + 0.01 ||
      label.y + label.height > height ||
      labels.some(other => other !== label && doBoundsOverlap(label, other)),
  );
}

describe.each(WALLS.map(wall => [wall]))('wall %#, in German on a small phone', wall => {
  const options = createOptions('de', 'metric', 256);

  test('keeps the labels of the profile apart and inside the drawing', () => {
    const { frame, months } = drawProfileYear(wall, options);

    expect(
      months.flatMap(shapes => findMisplacedLabels({ ...frame, shapes: [...frame.shapes, ...shapes] })),
    ).toEqual([]);
  });

  test('keeps the lines of every month inside the plot', () => {
    const { frame, months } = drawProfileYear(wall, options);
    const lines = months.flat().flatMap(shape => shape.polylines ?? []);

    expect(lines.flatMap(line => clipPolyline(line, frame.plot))).toEqual(lines);
  });

  test('keeps the first label off the lines', () => {
    const coveredParts = drawProfileYear(wall, options).months.flatMap(shapes => {
      const pill = shapes.find(shape => shape.type === 'rect' && shape.radius);
      const { polylines } = shapes.find(shape => shape.polylines?.length === 2);
      return pill ? polylines.flatMap(line => clipPolyline(line, pill)) : [];
    });

    expect(coveredParts).toEqual([]);
  });

  test('keeps the labels of the water chart apart and inside the drawing', () => {
    expect(findMisplacedLabels(drawWaterChart(buildAssessment(wall).result, 1, options))).toEqual([]);
  });
});

describe('profile', () => {
  test('marks each of two wet planes', () => {
    const [january] = drawProfileYear(TWO_PLANE_ROOF).months;

    expect(january.filter(shape => shape.type === 'circle')).toHaveLength(2);
  });

  test('labels the second wet plane with its temperature', () => {
    const [january] = drawProfileYear(TWO_PLANE_ROOF).months;

    expect(getTexts(january)).toEqual([
      expect.stringMatching(/^Condenses at/),
      expect.stringMatching(/^\S+\s°C$/),
    ]);
  });

  test('keeps a label on the near side of the next wet plane', () => {
    const wall = {
      layers: [
        ['stone_wool', 60],
        ['osb', 15],
        ['stone_wool', 60],
        ['reinforced_concrete', 150],
      ],
    };
    const [january] = drawProfileYear(wall, createOptions('ro', 'metric', 324)).months;
    const [, outerBand, innerPlanePill] = january.filter(shape => shape.type === 'rect');

    expect(innerPlanePill.x).toBeLessThan(outerBand.x);
  });

  test('labels the cursor with the temperature and humidity at its depth', () => {
    const { frame } = drawProfileYear({ templateId: 'oldBrick' });

    const shapes = addCursor([], frame, { depthMm: 0, tempC: 16.4, dewPointC: 12.3, rh: 0.77 });

    expect(getTexts(shapes)).toEqual([expect.stringMatching(/^16\.4\s°C\s·\s77\s%$/)]);
  });

  test('keeps the label of a cursor on the outer surface inside the drawing', () => {
    const { frame } = drawProfileYear({ templateId: 'oldBrick' }, createOptions('de', 'metric', 256));

    const shapes = addCursor([], frame, { depthMm: 415, tempC: -12.5, dewPointC: -12.5, rh: 1 });

    expect(findMisplacedLabels({ ...frame, shapes })).toEqual([]);
  });

  test('labels surface mould in January but not in July', () => {
    const { months } = drawProfileYear({ templateId: 'oldBrick' });

    expect([getTexts(months[0]), getTexts(months[6])]).toEqual([['Mould risk'], []]);
  });

  test('joins the wet points inside one layer into a zone', () => {
    const [january] = getYearProfiles(buildAssessment(WET_ZONE_WALL));

    expect(january.wetPoints.length).toBeGreaterThan(1);
    expect(getWetZones(january)).toHaveLength(1);
  });

  test('labels a plane as condensing in January and drying in May', () => {
    const { months } = drawProfileYear({ templateId: 'insideInsulation' });

    expect(getTexts([...months[0], ...months[4]])).toEqual([
      expect.stringMatching(/^Condenses at/),
      expect.stringMatching(/^Drying at/),
    ]);
  });

  test('labels the layers from a ventilated gap outwards as not counted', () => {
    expect(getTexts(drawProfileYear({ templateId: 'roof' }).frame.shapes)).toContain('not counted');
  });

  test('has round Fahrenheit ticks in US units', () => {
    const { frame } = drawProfileYear({ templateId: 'oldBrick' }, createOptions('en', 'us'));

    expect(getTexts(frame.shapes)).toEqual(expect.arrayContaining(['40°', '50°', '60°', '70°']));
  });

  test('speaks the depth of a wet plane', () => {
    const [january] = getYearProfiles(buildAssessment({ templateId: 'insideInsulation' }));

    expect(describeProfile(january, createOptions().localizer)).toMatch(
      /There is water 92\.5\smm from inside/,
    );
  });
});

describe('water chart', () => {
  function drawChart(templateId) {
    return drawWaterChart(buildAssessment({ templateId }).result, null, createOptions());
  }

  test('starts with the first month of condensation', () => {
    expect(getTexts(drawChart('insideInsulation').shapes).slice(0, 12).join('')).toBe('ONDJFMAMJJAS');
  });

  test('scales to the water when it is far below the limit', () => {
    expect(getTexts(drawChart('concretePanel').shapes).slice(12)).toEqual([
      '0',
      '10',
      '20',
      '30',
      'g/m²',
      'Limit 500 (off the scale)',
    ]);
  });

  test('marks all twelve months of a dry wall', () => {
    expect(drawChart('outsideInsulation').shapes.filter(shape => shape.type === 'circle')).toHaveLength(12);
  });
});
