import { getCentredBaseline } from '../../drawing/textMetrics';
import type { Shape, TextShape } from '../../drawing/types';
import type { TextSegment } from '../../i18n/types';
import { type Block, createIndentedBlock, SECTION_GAP } from './blocks';
import type { Layout, PdfColors } from './types';

type ColorName = keyof PdfColors;
export type TextStyle = { fontSize: number; color: ColorName; isStrong?: boolean };
type StyledSegment = TextSegment & { color?: ColorName };
type Run = Pick<TextShape, 'text' | 'x' | 'fill' | 'isStrong'>;

export const TEXT_STYLES = {
  title: { fontSize: 20, color: 'text', isStrong: true },
  figure: { fontSize: 14, color: 'text', isStrong: true },
  heading: { fontSize: 10.5, color: 'accent', isStrong: true },
  lead: { fontSize: 10, color: 'text' },
  body: { fontSize: 8.5, color: 'text' },
  strong: { fontSize: 8.5, color: 'text', isStrong: true },
  caption: { fontSize: 7.5, color: 'secondaryText' },
} satisfies Record<string, TextStyle>;

const LINE_HEIGHT_EM = 1.32;
/** A word with the white space before it. No-break spaces belong to the word. */
const WORD = /[ \t\r\n]*[^ \t\r\n]+|[ \t\r\n]+$/g;

/** Splits a word that is wider than a whole line into characters. */
function splitIntoTokens(text: string, doesFit: (word: string) => boolean): string[] {
  const words = (text.match(WORD) ?? []).map(word => word.replace(/^[ \t\r\n]+/, ' '));
  return words.flatMap(word => (doesFit(word.trimStart()) ? [word] : Array.from(word)));
}

function wrapSegments(segments: StyledSegment[], style: TextStyle, layout: Layout): Run[][] {
  const lines: Run[][] = [[]];
  let x = 0;
  for (const { text, isStrong = style.isStrong, color = style.color } of segments) {
    const measureWidth = (token: string): number => layout.measureText(token, style.fontSize, isStrong);
    let run: Run | null = null;
    for (const token of splitIntoTokens(text, word => measureWidth(word) <= layout.width)) {
      // Punctuation after an emphasised word stays with it, even if it projects into the margin.
      const isPunctuation = /^[.,;:)]$/.test(token) && run === null;
      if (x > 0 && x + measureWidth(token) > layout.width && !isPunctuation) {
        lines.push([]);
        run = null;
        x = 0;
      }
      if (run === null) {
        run = { text: '', x, fill: layout.colors[color], isStrong };
        lines[lines.length - 1].push(run);
      }
      const printedToken = x === 0 ? token.trimStart() : token;
      run.text += printedToken;
      x += measureWidth(printedToken);
    }
  }
  return lines;
}

/** Left-aligned text, wrapped to the width of `layout`. */
export function createParagraph(
  content: string | StyledSegment[],
  style: TextStyle,
  layout: Layout,
  spaceBefore = 0,
): Block {
  const { fontSize } = style;
  const lineHeight = LINE_HEIGHT_EM * fontSize;
  const lines = wrapSegments(typeof content === 'string' ? [{ text: content }] : content, style, layout);
  const shapes = lines.flatMap((runs, index) =>
    runs.map(
      (run): Shape => ({
        ...run,
        type: 'text',
        y: getCentredBaseline((index + 0.5) * lineHeight, fontSize),
        fontSize,
        anchor: 'start',
      }),
    ),
  );
  return { height: lines.length * lineHeight, shapes, spaceBefore };
}

/** One line that ends at `right`, on the baseline of a paragraph's first line. */
export function createRightAlignedText(
  text: string,
  right: number,
  style: TextStyle,
  { colors }: Layout,
): TextShape {
  const { fontSize, isStrong, color } = style;
  const y = getCentredBaseline((LINE_HEIGHT_EM * fontSize) / 2, fontSize);
  return { type: 'text', text, x: right, y, fontSize, isStrong, fill: colors[color], anchor: 'end' };
}

export function createHeading(text: string, layout: Layout): Block {
  const paragraph = createParagraph(text, TEXT_STYLES.heading, layout, SECTION_GAP);
  return { ...paragraph, height: paragraph.height + 3, keepWithNext: true };
}

export function createContinuedHeading(title: string, layout: Layout): Block {
  return createHeading(layout.localizer.t('drawing.pdf.continued', { title }), layout);
}

export function createBulletItem(text: string, style: TextStyle, layout: Layout): Block {
  const bullet = createParagraph('•', { ...style, color: 'secondaryText' }, layout);
  return createIndentedBlock(bullet, 9, layout, content => createParagraph(text, style, content, 1.5));
}
