export { createComparisonPdf } from './createComparisonPdf';
export { createWallPdf } from './createWallPdf';
export type { PdfDetails, PdfOptions } from './types';
