import { readFileSync } from 'node:fs';
import { createLocalizer } from '../src/api/i18n/createLocalizer';
import { lightColors } from '../src/component/theme/colors';
import { BUILT_IN_CATALOG } from './builders';

// The React Native preset defines `window`, so the PDF parser reads the user agent while it loads.
global.navigator = { userAgent: '' };
process.env.PDF2JSON_DISABLE_LOGS = '1';
const PdfParser = require('pdf2json');

const POINTS_PER_PARSER_UNIT = 16;

export const PDF_OPTIONS = {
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
export async function readPages(base64) {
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
