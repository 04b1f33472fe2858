import type { Verdict } from '../../calculation/types';
import { createLine } from '../../drawing/geometry';
import type { Polyline, Shape } from '../../drawing/types';
import { joinWithoutBreak, SEPARATOR } from '../formatFigures';
import type { KeyFigure, Report, ReportFix } from '../types';
import {
  type Block,
  createColumns,
  createIndentedBlock,
  scaleDrawing,
  stackBlocks,
  translateShapes,
} from './blocks';
import { createContinuedHeading, createHeading, createParagraph, TEXT_STYLES } from './paragraph';
import type { Layout, PdfColors } from './types';

const VERDICT_COLORS = {
  Safe: { color: 'safe', tint: 'safeTint' },
  Acceptable: { color: 'acceptable', tint: 'acceptableTint' },
  AtRisk: { color: 'risk', tint: 'riskTint' },
} as const;

const ICON_GRID_SIZE = 24;
const CARD_PADDING = 11;
const CHECK_MARK: Polyline = [
  [8, 12.5],
  [11, 15.5],
  [16.5, 9],
];
const TRIANGLE: Polyline = [
  [12, 2.5],
  [22.5, 21],
  [1.5, 21],
  [12, 2.5],
];

function createExclamationMark(top: number): Polyline[] {
  return [createLine(12, top, 12, top + 4.5), createLine(12, top + 8.3, 12, top + 8.4)];
}

function drawVerdictIcon(verdict: Verdict, colors: PdfColors): Shape[] {
  const paint = { stroke: colors[VERDICT_COLORS[verdict].color], strokeWidth: 2 };
  if (verdict === 'AtRisk') {
    return [{ type: 'path', polylines: [TRIANGLE, ...createExclamationMark(9.3)], ...paint }];
  }
  return [
    { type: 'circle', x: 12, y: 12, radius: 10, ...paint },
    { type: 'path', polylines: verdict === 'Safe' ? [CHECK_MARK] : createExclamationMark(7.8), ...paint },
  ];
}

/** The verdict's icon, followed by `text` in the verdict's colour. */
export function createVerdictLabel(verdict: Verdict, text: string, fontSize: number, layout: Layout): Block {
  const size = 1.2 * fontSize;
  const shapes = translateShapes(drawVerdictIcon(verdict, layout.colors), 0, 1.5);
  const icon = scaleDrawing({ width: ICON_GRID_SIZE, height: ICON_GRID_SIZE, shapes }, size / ICON_GRID_SIZE);
  const style = { fontSize, color: VERDICT_COLORS[verdict].color, isStrong: true };
  return createIndentedBlock(icon, size + 0.4 * fontSize, layout, content =>
    createParagraph(text, style, content),
  );
}

/** A narrow pass is set as large as the reason. */
function createMarginParagraph({ title, text, isMarginal }: Report['margin'], layout: Layout): Block {
  const segments = [{ text: `${title}:`, isStrong: true }, { text: ` ${text}` }];
  return createParagraph(segments, isMarginal ? TEXT_STYLES.lead : TEXT_STYLES.body, layout, 3);
}

export function createVerdictCard(
  { verdict, verdictName, reason, cautions, margin }: Report,
  layout: Layout,
): Block {
  const contentLayout = { ...layout, width: layout.width - 2 * CARD_PADDING };
  const content = stackBlocks([
    createVerdictLabel(verdict, verdictName, 15, contentLayout),
    createParagraph(reason, TEXT_STYLES.lead, contentLayout, 3),
    ...cautions.map(caution =>
      createParagraph(caution, { ...TEXT_STYLES.body, color: 'secondaryText' }, contentLayout, 3),
    ),
    createMarginParagraph(margin, contentLayout),
  ]);
  const height = content.height + 2 * CARD_PADDING - 3;
  const fill = layout.colors[VERDICT_COLORS[verdict].tint];
  return {
    height,
    shapes: [
      { type: 'rect', x: 0, y: 0, width: layout.width, height, radius: 8, fill },
      ...translateShapes(content.shapes, CARD_PADDING, CARD_PADDING - 2),
    ],
    spaceBefore: 12,
  };
}

function createKeyFigure({ label, value, unit, detail, isPassing }: KeyFigure, layout: Layout): Block {
  const passColor = isPassing ? 'safe' : 'risk';
  const { fontSize } = TEXT_STYLES.figure;
  // A long word such as "Nicht bestanden" is set smaller, so that it stays on one line.
  const scale = Math.min(1, (layout.width - 1) / layout.measureText(value, fontSize, true));
  const style = {
    ...TEXT_STYLES.figure,
    fontSize: fontSize * scale,
    color: isPassing === undefined ? 'text' : passColor,
  } as const;
  return stackBlocks([
    createParagraph(label, TEXT_STYLES.caption, layout),
    createParagraph(value, style, layout, fontSize * (1 - scale)),
    ...(unit === '' ? [] : [createParagraph(unit, { ...TEXT_STYLES.caption, color: 'text' }, layout)]),
    createParagraph(detail, TEXT_STYLES.caption, layout),
  ]);
}

function createTargetLine({ label, value, unit, detail, caveat }: KeyFigure, layout: Layout): Block {
  const segments = [
    { text: `${label} ${joinWithoutBreak(value, unit)}`, isStrong: true },
    { text: SEPARATOR + detail },
  ];
  return stackBlocks([
    createParagraph(segments, TEXT_STYLES.body, layout, 6),
    ...(caveat ? [createParagraph(caveat, TEXT_STYLES.caption, layout)] : []),
  ]);
}

/** The figures in columns, and below them the U-value target, whose text needs the full width. */
export function createKeyFigureBlock({ keyFigures: { items } }: Report, layout: Layout): Block {
  const target = items.find(({ id }) => id === 'uValueTarget');
  const columns = createColumns(
    items.filter(item => item !== target),
    layout,
    createKeyFigure,
    10,
  );
  return stackBlocks([
    { ...columns, spaceBefore: 10 },
    ...(target ? [createTargetLine(target, layout)] : []),
  ]);
}

function createFix({ title, detail, verdict, outcome }: ReportFix, index: number, layout: Layout): Block {
  const number = createParagraph(`${index + 1}.`, TEXT_STYLES.strong, layout);
  return createIndentedBlock(number, 14, layout, content =>
    stackBlocks([
      createParagraph(
        [{ text: `${title}.`, isStrong: true }, { text: ` ${detail}` }],
        TEXT_STYLES.body,
        content,
        index === 0 ? 0 : 5,
      ),
      { ...createVerdictLabel(verdict, outcome, 7.5, content), spaceBefore: 1.5 },
    ]),
  );
}

export function createFixBlocks(fixes: Report['fixes'], layout: Layout): Block[] {
  const continuationHeader = createContinuedHeading(fixes.title, layout);
  const blocks = fixes.emptyText
    ? [createParagraph(fixes.emptyText, TEXT_STYLES.body, layout)]
    : fixes.items.map((fix, index) => ({ ...createFix(fix, index, layout), continuationHeader }));
  return blocks.length === 0 ? [] : [createHeading(fixes.title, layout), ...blocks];
}
