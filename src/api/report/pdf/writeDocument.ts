import type { Shape } from '../../drawing/types';
import type { UnitSystem } from '../../units/types';
import { type Block, createRule, translateShapes } from './blocks';
import { paginateBlocks } from './paginate';
import { createParagraph, createRightAlignedText, TEXT_STYLES } from './paragraph';
import { createPdfWriter } from './pdfWriter';
import type { Layout, PageSize, PdfOptions } from './types';

const PAGE_SIZES: Record<UnitSystem, PageSize> = {
  metric: { width: 595.28, height: 841.89 }, // A4
  us: { width: 612, height: 792 }, // Letter
};
const MARGIN = { side: 42, top: 56, bottom: 46 };
const HEADER_TOP = 28;
const HEADER_HEIGHT = 18;
const FOOTER_GAP = 10;
const PAGE_NUMBER_WIDTH = 70;
const APP_NAME = 'Dewline';

function createPageHeader(date: string, layout: Layout): Shape[] {
  return [
    ...createParagraph(APP_NAME, TEXT_STYLES.heading, layout).shapes,
    ...translateShapes([createRightAlignedText(date, layout.width, TEXT_STYLES.body, layout)], 0, 2),
    createRule(layout.width, HEADER_HEIGHT, layout.colors.accent, 1.2),
  ];
}

function createPageFooter(title: string, page: number, pageCount: number, layout: Layout): Shape[] {
  const pageNumber = layout.localizer.t('drawing.pdf.page', { page, pageCount });
  return [
    ...createParagraph(title, TEXT_STYLES.caption, { ...layout, width: layout.width - PAGE_NUMBER_WIDTH })
      .shapes,
    createRightAlignedText(pageNumber, layout.width, TEXT_STYLES.caption, layout),
  ];
}

/** Sets the blocks on pages with a header and a footer, and returns the file in base64. */
export function writeDocument(
  title: string,
  { localizer, now, details, fonts, colors }: PdfOptions,
  createBlocks: (layout: Layout) => Block[],
): string {
  const pageSize = PAGE_SIZES[localizer.unitSystem];
  const { measureText, writePages } = createPdfWriter(pageSize, fonts);
  const layout = { width: pageSize.width - 2 * MARGIN.side, colors, localizer, measureText };
  const contentBottom = pageSize.height - MARGIN.bottom;

  const header = translateShapes(
    createPageHeader(localizer.formatDate(now.toISOString()), layout),
    MARGIN.side,
    HEADER_TOP,
  );
  const contents = paginateBlocks(createBlocks(layout), contentBottom - MARGIN.top);
  const pages = contents.map((content, index) => [
    ...header,
    ...translateShapes(content.shapes, MARGIN.side, MARGIN.top),
    ...translateShapes(
      createPageFooter(title, index + 1, contents.length, layout),
      MARGIN.side,
      contentBottom + FOOTER_GAP,
    ),
  ]);
  return writePages(pages, { title, author: details.author.trim(), language: localizer.language, now });
}
