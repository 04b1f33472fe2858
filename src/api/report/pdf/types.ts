import type { DrawingColors } from '../../drawing/types';
import type { Localizer } from '../../i18n/types';
import type { MaterialCatalog } from '../../material/types';

/** TrueType files in base64. */
export type PdfFonts = { regular: string; semiBold: string };

/** The colours of the light theme. */
export type PdfColors = DrawingColors &
  Record<'background' | 'acceptable' | 'acceptableTint' | 'riskTint', string>;

/** A blank line is left out. */
export type PdfDetails = { project: string; client: string; author: string };

export type PdfOptions = {
  catalog: MaterialCatalog;
  localizer: Localizer;
  now: Date;
  details: PdfDetails;
  fonts: PdfFonts;
  colors: PdfColors;
};

/** In points. */
export type PageSize = { width: number; height: number };

/** The width in points of `text` as it will be printed. */
export type MeasureText = (text: string, fontSize: number, isStrong?: boolean) => number;

/** What each part of the document needs for its layout. `width` is the width available to that part. */
export type Layout = { width: number; colors: PdfColors; localizer: Localizer; measureText: MeasureText };
