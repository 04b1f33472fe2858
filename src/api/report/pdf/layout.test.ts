import { lightColors } from '../../../component/theme/colors';
import { paginateBlocks } from './paginate';
import { createParagraph, TEXT_STYLES } from './paragraph';

/** Ten characters fill a line. */
function wrapText(content) {
  const layout = { width: 10, colors: lightColors, measureText: text => text.length };
  return createParagraph(content, TEXT_STYLES.body, layout).shapes.map(shape => shape.text);
}

function getPageHeights(blocks) {
  return paginateBlocks(
    blocks.map(block => ({ shapes: [], ...block })),
    100,
  ).map(page => page.height);
}

test('wraps text at spaces', () => {
  expect(wrapText('lime plaster on brick')).toEqual(['lime', 'plaster on', 'brick']);
});

test('keeps a value with its unit', () => {
  expect(wrapText('up to 380\u00a0mm')).toEqual(['up to', '380\u00a0mm']);
});

test('breaks a word that is longer than a line', () => {
  expect(wrapText('Wärmedämmverbund')).toEqual(['Wärmedämmv', 'erbund']);
});

test('treats a pasted line break as a space', () => {
  expect(wrapText('one\r\ntwo')).toEqual(['one two']);
});

test('moves a heading to the page of its first block', () => {
  expect(getPageHeights([{ height: 70 }, { height: 10, keepWithNext: true }, { height: 30 }])).toEqual([
    70, 40,
  ]);
});

test('starts a new page at a block that asks for one', () => {
  expect(getPageHeights([{ height: 10 }, { height: 20, startsPage: true }])).toEqual([10, 20]);
});

test('drops the space before a block that starts a page', () => {
  expect(getPageHeights([{ height: 90 }, { height: 30, spaceBefore: 16 }])).toEqual([90, 30]);
});
