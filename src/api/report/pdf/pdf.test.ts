/**
 * Node's export conditions select the CommonJS build of jsPDF.
 *
 * @jest-environment node
 */
import { readFileSync } from 'node:fs';
import { BUILT_IN_CATALOG, buildCustomMaterial, buildInput, buildWall } from '../../../../test/builders';
import { lightColors } from '../../../component/theme/colors';
import { findFixes } from '../../calculation';
import { createLocalizer } from '../../i18n/createLocalizer';
import { createMaterialCatalog } from '../../material/catalog';
import { TEMPLATE_IDS } from '../../wall/templates';
import { createComparisonPdf, createWallPdf } from '.';

// The React Native preset defines `window`, so the PDF parser reads the user agent while it loads.
global.navigator = { userAgent: '' };
process.env.PDF2JSON_DISABLE_LOGS = '1';
const PdfParser = require('pdf2json');

const POINTS_PER_PARSER_UNIT = 16;
const OPTIONS = {
  catalog: BUILT_IN_CATALOG,
  localizer: createLocalizer('en', 'metric'),
  now: new Date(2026, 2, 14),
  details: { project: 'Attic conversion', client: 'Client name', author: 'Author name' },
  fonts: {
    regular: readFileSync('assets/fonts/Inter-Regular.ttf', 'base64'),
    semiBold: readFileSync('assets/fonts/Inter-SemiBold.ttf', 'base64'),
  },
  colors: lightColors,
};

/** Each page's size in points, and its text with all white space as single spaces. */
async function readPages(base64) {
  const parser = new PdfParser();
  const { Pages } = await new Promise((resolve, reject) => {
    parser.on('pdfParser_dataReady', resolve).on('pdfParser_dataError', reject);
    parser.parseBuffer(Buffer.from(base64, 'base64'));
  });
  return Pages.map(({ Width, Height, Texts }) => ({
    size: [Width, Height].map(length => Math.round(length * POINTS_PER_PARSER_UNIT)),
    text: Texts.map(text => decodeURIComponent(text.R[0].T))
      .join(' ')
      .replace(/\s+/g, ' '),
  }));
}

async function readWallPdf(wallOptions, overrides = {}) {
  return readPages(
    await createWallPdf({ ...OPTIONS, wall: buildWall(wallOptions), fixes: [], ...overrides }),
  );
}

async function readComparisonText(...wallOptions) {
  const pages = await readPages(await createComparisonPdf({ ...OPTIONS, walls: wallOptions.map(buildWall) }));
  return pages.map(page => page.text).join(' ');
}

/** The widths in points of the layers in the comparison's sections, which are the only rectangles 55.8 pt high. */
function readSectionLayerWidths(base64) {
  const content = Buffer.from(base64, 'base64').toString('latin1');
  return [...content.matchAll(/ ([\d.]+) -55\.8 re/g)].map(match => Number(match[1]));
}

describe('wall report', () => {
  test.each(TEMPLATE_IDS)('fits %s and its fixes on two Letter pages in German', async templateId => {
    const fixes = findFixes(buildInput({ templateId }));

    expect(await readWallPdf({ templateId }, { fixes, localizer: createLocalizer('de', 'us') })).toHaveLength(
      2,
    );
  });

  test.each(['en', 'de', 'ro'])(
    'fits a six-layer wall with fixes and a target on two Letter pages in %s',
    async language => {
      const wallOptions = {
        layers: [
          ['gypsum_board'],
          ['stone_wool', 80],
          ['lime_plaster'],
          ['solid_brick'],
          ['lime_plaster'],
          ['latex_paint'],
        ],
        uValueTarget: { kind: 'reference', referenceId: 'romaniaRenovation' },
      };
      const fixes = findFixes(buildInput(wallOptions));

      expect(
        await readWallPdf(wallOptions, { fixes, localizer: createLocalizer(language, 'us') }),
      ).toHaveLength(2);
    },
  );

  test('says beside the verdict that a wall only just passes', async () => {
    const [page] = await readWallPdf({
      layers: [
        ['calcium_silicate', 20],
        ['solid_brick', 380],
      ],
      room: { typeId: 'bedroom', tempC: 20, measuredRh: 0.59 },
    });

    expect(page.text).toMatch(/Only just passes.*U-value/);
  });

  test('gives a reference value with its caveat', async () => {
    const uValueTarget = { kind: 'reference', referenceId: 'romaniaRenovation' };
    const [page] = await readWallPdf({ templateId: 'outsideInsulation', uValueTarget });

    expect(page.text).toMatch(/Reached.*thermal bridges.*For orientation only/);
  });

  test.each([
    ['metric', [595, 842]],
    ['us', [612, 792]],
  ])('uses the paper of %s units', async (unitSystem, expectedSize) => {
    const [page] = await readWallPdf(
      { templateId: 'oldBrick' },
      { localizer: createLocalizer('en', unitSystem) },
    );

    expect(page.size).toEqual(expectedSize);
  });

  test('gives the verdict and its evidence on the first page', async () => {
    const [page] = await readWallPdf({ templateId: 'insideInsulation' });

    expect(page.text).toMatch(
      /Attic conversion.*At risk.*0\.33.*Condenses at.*Limit 500.*4\. Solid brick 380/,
    );
  });

  test('ends with the signature line and the page number', async () => {
    const pages = await readWallPdf({ templateId: 'oldBrick' });

    expect(pages[1].text).toMatch(/Signature · Author name North wall Page 2 of 2$/);
  });

  test('leaves out a blank client line', async () => {
    const [page] = await readWallPdf(
      { templateId: 'oldBrick' },
      { details: { ...OPTIONS.details, client: ' ' } },
    );

    expect(page.text).not.toContain('Client');
  });

  test.each([
    ['keeps Romanian and Greek letters', 'ș ț λ μ', 'ș ț λ μ'],
    ['keeps markup as plain text', '<b>{{x}} (a\\b) "c"', '<b>{{x}} (a\\b) "c"'],
    ['replaces characters that the font lacks', 'A 🏠 墙 end', 'A □ □ end'],
    ['composes a letter with its combining mark', 'Bras\u0326ov', 'Brașov'],
  ])('%s', async (_, name, expectedText) => {
    const [page] = await readWallPdf({ templateId: 'oldBrick', name });

    expect(page.text).toContain(expectedText);
  });

  test('repeats the table head where twenty long names continue', async () => {
    const material = buildCustomMaterial({
      name: 'Wärmedämmverbundsystemplatte mit Stufenfalz und Armierung 35',
    });
    const pages = await readWallPdf(
      { layers: Array(20).fill([material.id, 20]) },
      { catalog: createMaterialCatalog([material]), localizer: createLocalizer('de', 'metric') },
    );

    expect(pages[1].text).toMatch(/\(Fortsetzung\) d λ μ R sd Schicht .*20\. Wärme/);
  });

  test('rejects a wall without layers', async () => {
    await expect(readWallPdf({})).rejects.toThrow('cannot be assessed');
  });
});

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

  test('draws one layer equally wide in both sections, though sheets take extra room in one', async () => {
    const brick = ['solid_brick', 240];
    const walls = [[brick], [brick, ['polyethylene_sheet'], ['breather_membrane']]].map(layers =>
      buildWall({ layers }),
    );
    const [plainWidth, linedWidth] = readSectionLayerWidths(await createComparisonPdf({ ...OPTIONS, walls }));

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
