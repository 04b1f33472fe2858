import { createMethodSection } from '../createReport';
import { describeOmissions } from '../describeNote';
import { SEPARATOR } from '../formatFigures';
import type { Fact, Report, Section } from '../types';
import {
  type Block,
  createColumns,
  createIndentedBlock,
  createRule,
  stackBlocks,
  translateShapes,
} from './blocks';
import { createBulletItem, createHeading, createParagraph, TEXT_STYLES, type TextStyle } from './paragraph';
import { createRuledRow } from './table';
import type { Layout, PdfDetails } from './types';

const DETAIL_NAMES = ['project', 'client', 'author'] as const;
const FACT_LABEL_STYLE = { ...TEXT_STYLES.body, color: 'secondaryText' } as const;
const SMALL_PRINT_STYLE = { ...TEXT_STYLES.caption, color: 'text' } as const;
const SIGNATURE_SPACE = 32;

/** The document's title, and those of the project, client and author lines that are filled in. */
export function createTitleBlocks(
  title: string,
  subtitle: string,
  details: PdfDetails,
  layout: Layout,
): Block[] {
  const titleBlocks = [
    createParagraph(title, TEXT_STYLES.title, layout),
    createParagraph(subtitle, { ...TEXT_STYLES.lead, color: 'secondaryText' }, layout),
  ];
  const names = DETAIL_NAMES.filter(name => details[name].trim() !== '');
  if (names.length === 0) {
    return titleBlocks;
  }
  const detailRow = createColumns(names, layout, (name, column) =>
    stackBlocks([
      createParagraph(layout.localizer.t(`drawing.pdf.${name}`), TEXT_STYLES.caption, column),
      createParagraph(details[name].trim(), TEXT_STYLES.strong, column),
    ]),
  );
  return [...titleBlocks, { ...detailRow, spaceBefore: 8 }];
}

function createFactList({ title, items }: Section<Fact>, layout: Layout): Block {
  const labelWidth = Math.max(
    ...items.map(({ label }) => layout.measureText(label, FACT_LABEL_STYLE.fontSize)),
  );
  const rows = items.map(({ label, value }) => {
    const row = createIndentedBlock(
      createParagraph(label, FACT_LABEL_STYLE, layout),
      labelWidth + 12,
      layout,
      content => createParagraph(value, TEXT_STYLES.body, content),
    );
    return createRuledRow(row, layout);
  });
  return stackBlocks([createHeading(title, layout), ...rows]);
}

export function createConditions({ climate, room }: Pick<Report, 'climate' | 'room'>, layout: Layout): Block {
  return createColumns([climate, room], layout, createFactList);
}

export function createBulletSection(
  { title, items }: Section<string>,
  layout: Layout,
  style: TextStyle = TEXT_STYLES.body,
): Block[] {
  const bullets = items.map(item => createBulletItem(item, style, layout));
  return bullets.length === 0 ? [] : [createHeading(title, layout), ...bullets];
}

function createSignatureField(label: string, layout: Layout): Block {
  const caption = createParagraph(label, TEXT_STYLES.caption, layout);
  return {
    height: caption.height + 3,
    shapes: [
      createRule(layout.width, 0, layout.colors.secondaryText),
      ...translateShapes(caption.shapes, 0, 3),
    ],
  };
}

/** The method, its limits and the signature line, which never stands alone on a page. */
export function createClosingBlocks({ author }: PdfDetails, layout: Layout): Block[] {
  const { localizer } = layout;
  const sections = [createMethodSection(localizer), describeOmissions(localizer)];
  const signatureLabel = [localizer.t('drawing.pdf.signature'), author.trim()]
    .filter(Boolean)
    .join(SEPARATOR);
  const fieldLabels = [localizer.t('drawing.pdf.placeAndDate'), signatureLabel];
  return [
    {
      ...createColumns(sections, layout, (section, column) =>
        stackBlocks(createBulletSection(section, column, SMALL_PRINT_STYLE)),
      ),
      keepWithNext: true,
    },
    { ...createColumns(fieldLabels, layout, createSignatureField), spaceBefore: SIGNATURE_SPACE },
  ];
}
