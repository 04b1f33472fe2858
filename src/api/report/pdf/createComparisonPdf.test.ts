/**
 * Node's export conditions select the CommonJS build of jsPDF.
 *
 * @jest-environment node
 */
import { buildWall } from '../../../../test/builders';
import { PDF_OPTIONS, readPages } from '../../../../test/pdfReader';
import { createLocalizer } from '../../i18n/createLocalizer';
import { createComparisonPdf } from './createComparisonPdf';

const THREE_WALLS = ['oldBrick', 'insideInsulation', 'outsideInsulation'].map(templateId => ({ templateId }));

async function readPageTexts(wallOptions, overrides = {}) {
  const pdf = await createComparisonPdf({ ...PDF_OPTIONS, walls: wallOptions.map(buildWall), ...overrides });
  return (await readPages(pdf)).map(page => page.text);
}

async function readComparisonText(...wallOptions) {
  return (await readPageTexts(wallOptions)).join(' ');
}

/** The widths in points of the layers in the comparison's sections, which are the only rectangles 55.8 pt high. */
function readSectionLayerWidths(base64) {
  const content = Buffer.from(base64, 'base64').toString('latin1');
  return [...content.matchAll(/ ([\d.]+) -55\.8 re/g)].map(match => Number(match[1]));
}

describe('comparison', () => {
  test('sets the first wall as existing against the second as proposed', async () => {
    const text = await readComparisonText(
      { templateId: 'oldBrick', name: 'Before' },
      { templateId: 'outsideInsulation', name: 'After' },
    );

    expect(text).toMatch(/Existing Before Proposed After Verdict At risk Safe/);
  });

  test('numbers two proposals, including one without layers', async () => {
    const text = await readComparisonText({ templateId: 'oldBrick' }, { templateId: 'roof' }, {});

    expect(text).toMatch(/Proposal 1 .*Proposal 2/);
  });

  test('gives the reasons, the shared conditions and the signature on the first page', async () => {
    const [summary] = await readPageTexts(THREE_WALLS);

    expect(summary).toMatch(/Findings Existing At risk In Berlin, mould.*Place Berlin.*Method.*Signature/);
  });

  test.each(['en', 'de', 'ro'])(
    'fits three walls on a summary and a Letter page each in %s',
    async language => {
      expect(await readPageTexts(THREE_WALLS, { localizer: createLocalizer(language, 'us') })).toHaveLength(
        4,
      );
    },
  );

  test('suggests fixes on the pages of the walls that are at risk', async () => {
    const [, ...wallPages] = await readPageTexts(THREE_WALLS);

    expect(wallPages.map(text => /Suggested fixes 1\./.test(text))).toEqual([true, true, false]);
  });

  test('says on the first page that a wall only just passes', async () => {
    const room = { typeId: 'bedroom', tempC: 20, measuredRh: 0.59 };
    const layers = [
      ['calcium_silicate', 20],
      ['solid_brick', 380],
    ];
    const [summary] = await readPageTexts([
      { templateId: 'oldBrick', room },
      { layers, room },
    ]);

    expect(summary).toContain('Only just passes');
  });

  test('gives a wall’s cautions on the first page', async () => {
    const [summary] = await readPageTexts(THREE_WALLS);

    expect(summary).toMatch(/driving rain/i);
  });

  test('rejects walls of which none can be assessed', async () => {
    await expect(readPageTexts([{}, {}])).rejects.toThrow('none of the compared walls');
  });

  test('draws one layer equally wide in both sections, though sheets take extra room in one', async () => {
    const brick = ['solid_brick', 240];
    const walls = [[brick], [brick, ['polyethylene_sheet'], ['breather_membrane']]].map(layers =>
      buildWall({ layers }),
    );
    const [plainWidth, linedWidth] = readSectionLayerWidths(
      await createComparisonPdf({ ...PDF_OPTIONS, walls }),
    );

    expect(linedWidth).toBeCloseTo(plainWidth, 2);
  });

  test('prints entered climate figures', async () => {
    const climateOverride = buildWall().location.monthly.map(month => ({ ...month, tempC: -7.3 }));
    const wallOptions = { templateId: 'oldBrick', climateOverride };

    expect(await readComparisonText(wallOptions, wallOptions)).toContain('−7.3');
  });

  test('gives the climate of each wall when they differ', async () => {
    const text = await readComparisonText(
      { templateId: 'oldBrick' },
      { templateId: 'oldBrick', cityId: 'fi-helsinki' },
    );

    expect(text).toMatch(/Place Berlin.*Place Helsinki/);
  });
});
