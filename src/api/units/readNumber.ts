const DECIMAL = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
/** Groups of three with one separator throughout, then decimals after a different separator. */
const GROUPED = /^([+-]?[1-9]\d{0,2}([.,' ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;
const FRACTION = /^(?:(\d+)(?: ?- ?| ))?(\d+) ?\/ ?([1-9]\d*)$/;

/** Replaces the typographic characters of phone keyboards and pasted text with their ASCII forms. */
export function normaliseTypedText(text: string): string {
  return text
    .replace(/[\u200b-\u200f\u202a-\u202e]/g, '')
    .replace(/[¼-¾⅐-⅞]/g, fraction => ` ${fraction.normalize('NFKD')}`)
    .replace(/⁄/g, '/')
    .replace(/[−‐-—]/g, '-')
    .replace(/[‘’′´]/g, "'")
    .replace(/[“”„″]|''/g, '"')
    .replace(/[º˚]/g, '°')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^([+-]) /, '$1');
}

/** Every value that normalised `text` can stand for: none, one, or the decimal and the grouped reading. */
export function readNumber(text: string): number[] {
  const readings = DECIMAL.test(text) ? [Number(text.replace(',', '.'))] : [];
  const grouped = GROUPED.exec(text);
  if (grouped) {
    readings.push(Number(`${grouped[1].replace(/[.,' ]/g, '')}.${grouped[3] ?? '0'}`));
  }
  return readings;
}

export function isAmbiguousNumber(text: string): boolean {
  return readNumber(text).length > 1;
}

/** The value of "7/16", "5 1/2" or "5-1/2"; null for other text. */
export function readFraction(text: string): number | null {
  const match = FRACTION.exec(text);
  return match && Number(match[1] ?? 0) + Number(match[2]) / Number(match[3]);
}
