import { GState, jsPDF } from 'jspdf';
import type { Paint, Shape, TextShape } from '../../drawing/types';
import type { Language } from '../../i18n/language';
import type { MeasureText, PageSize, PdfFonts } from './types';

type PdfWriter = {
  measureText: MeasureText;
  /** Paints one display list on each page, and returns the file in base64. */
  writePages(
    pages: Shape[][],
    properties: { title: string; author: string; language: Language; now: Date },
  ): string;
};

const REPLACEMENT_CHARACTER = '□';
/** Joiners, variation selectors and direction marks, which have no shape of their own. */
const INVISIBLE_CHARACTERS = /[\u00AD\u200B-\u200F\u2060\uFEFF]|[\uFE00-\uFE0F]/g;
const TEXT_ALIGNMENT_FACTORS = { start: 0, middle: 0.5, end: 1 };

function getFontName(isStrong?: boolean): string {
  return isStrong ? 'Inter-SemiBold' : 'Inter-Regular';
}

/** Sets the colours of `paint`, and returns the jsPDF style that paints with them. */
function applyPaint(pdf: jsPDF, { fill, stroke, strokeWidth = 1, opacity }: Paint): string {
  if (opacity !== undefined) {
    pdf.setGState(new GState({ opacity, 'stroke-opacity': opacity }));
  }
  if (fill) {
    pdf.setFillColor(fill);
  }
  if (stroke) {
    pdf.setDrawColor(stroke).setLineWidth(strokeWidth);
  }
  return (fill ? 'F' : '') + (stroke ? 'D' : '');
}

function paintGraphic(pdf: jsPDF, shape: Exclude<Shape, TextShape>): void {
  // The hatch of a very thin layer can be empty, and PDF forbids stroking an empty path.
  if (shape.type === 'path' && shape.polylines.length === 0) {
    return;
  }
  pdf.saveGraphicsState();
  const style = applyPaint(pdf, shape);
  if (shape.type === 'path') {
    pdf
      .setLineCap('round')
      .setLineJoin('round')
      .setLineDashPattern(shape.dash ?? [], 0);
    for (const polyline of shape.polylines) {
      polyline.forEach((point, index) =>
        index === 0 ? pdf.moveTo(point[0], point[1]) : pdf.lineTo(point[0], point[1]),
      );
    }
    pdf.stroke();
  } else if (shape.type === 'circle') {
    pdf.circle(shape.x, shape.y, shape.radius, style);
  } else if (shape.radius) {
    pdf.roundedRect(shape.x, shape.y, shape.width, shape.height, shape.radius, shape.radius, style);
  } else {
    pdf.rect(shape.x, shape.y, shape.width, shape.height, style);
  }
  pdf.restoreGraphicsState();
}

function createDocument({ width, height }: PageSize, fonts: PdfFonts): jsPDF {
  const pdf = new jsPDF({ unit: 'pt', format: [width, height], putOnlyUsedFonts: true, floatPrecision: 3 });
  for (const isStrong of [false, true]) {
    const name = getFontName(isStrong);
    pdf.addFileToVFS(`${name}.ttf`, isStrong ? fonts.semiBold : fonts.regular);
    pdf.addFont(`${name}.ttf`, name, 'normal');
  }
  return pdf;
}

/** The only module that calls jsPDF. */
export function createPdfWriter(pageSize: PageSize, fonts: PdfFonts): PdfWriter {
  const pdf = createDocument(pageSize, fonts);
  const font: { characterToGlyph(code: number): number } = pdf.setFont(getFontName()).getFont().metadata;
  const unitWidths = { regular: new Map<string, number>(), strong: new Map<string, number>() };

  /** jsPDF drops a character that the font lacks, and can drop the rest of the line with it. */
  function getPrintableCharacters(text: string): string[] {
    return Array.from(text.normalize('NFC').replace(INVISIBLE_CHARACTERS, ''), character =>
      character.length === 1 && font.characterToGlyph(character.charCodeAt(0)) !== 0
        ? character
        : REPLACEMENT_CHARACTER,
    );
  }

  function measureText(text: string, fontSize: number, isStrong?: boolean): number {
    const cache = isStrong ? unitWidths.strong : unitWidths.regular;
    const unitWidth =
      cache.get(text) ??
      pdf.setFont(getFontName(isStrong)).getStringUnitWidth(getPrintableCharacters(text).join(''));
    cache.set(text, unitWidth);
    return unitWidth * fontSize;
  }

  function paintText({ text, x, y, fontSize, fill, anchor, isStrong }: TextShape): void {
    const left = x - TEXT_ALIGNMENT_FACTORS[anchor] * measureText(text, fontSize, isStrong);
    pdf.setFont(getFontName(isStrong)).setFontSize(fontSize).setTextColor(fill);
    pdf.text(getPrintableCharacters(text).join(''), left, y);
  }

  return {
    measureText,
    writePages(pages, { title, author, language, now }) {
      pdf.setProperties({ title, author, creator: 'Dewline' }).setLanguage(language).setCreationDate(now);
      pages.forEach((shapes, pageIndex) => {
        if (pageIndex > 0) {
          pdf.addPage();
        }
        shapes.forEach(shape => (shape.type === 'text' ? paintText(shape) : paintGraphic(pdf, shape)));
      });
      const dataUri = pdf.output('datauristring');
      return dataUri.slice(dataUri.indexOf(',') + 1);
    },
  };
}
