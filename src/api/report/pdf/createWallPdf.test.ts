/**
 * Node's export conditions select the CommonJS build of jsPDF.
 *
 * @jest-environment node
 */
import { buildCustomMaterial, buildWall } from '../../../../test/builders';
import { PDF_OPTIONS, readPages } from '../../../../test/pdfReader';
import { createLocalizer } from '../../i18n/createLocalizer';
import { createMaterialCatalog } from '../../material/catalog';
import { TEMPLATE_IDS } from '../../wall/templates';
import { createWallPdf } from './createWallPdf';

async function readWallPdf(wallOptions, overrides = {}) {
  return readPages(await createWallPdf({ ...PDF_OPTIONS, wall: buildWall(wallOptions), ...overrides }));
}

describe('wall report', () => {
  test.each(TEMPLATE_IDS)('fits %s and its fixes on two Letter pages in German', async templateId => {
    expect(await readWallPdf({ templateId }, { localizer: createLocalizer('de', 'us') })).toHaveLength(2);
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

      expect(await readWallPdf(wallOptions, { localizer: createLocalizer(language, 'us') })).toHaveLength(2);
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
      { details: { ...PDF_OPTIONS.details, client: ' ' } },
    );

    expect(page.text).not.toContain('Client');
  });

  test.each([
    ['keeps Romanian and Greek letters', 'ș ț λ μ', 'ș ț λ μ'],
    ['keeps Cyrillic and Vietnamese letters', 'Улица Hường', 'Улица Hường'],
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

  test.each([8, 14, 20])('signs a wall of %i layers on the page of its month table', async layerCount => {
    const layers = [['stone_wool', 80], ...Array(layerCount - 1).fill(['solid_brick', 20])];
    const pages = await readWallPdf({ layers }, { localizer: createLocalizer('en', 'us') });

    expect(pages.at(-1).text).toMatch(/Dec.*Signature/);
  });

  test('rejects a wall without layers', async () => {
    await expect(readWallPdf({})).rejects.toThrow('cannot be assessed');
  });
});
