import CRC32 from 'crc-32';
import { MONTH_COUNT } from '../calculation/calendar';
import type { Climate } from './types';

/**
 * The land cells of one latitude band. `records` holds one fixed-width record for each cell, sorted by
 * cell index, so that a cell is read without decoding the others. docs/data.md describes the format.
 */
export type Tile = { checksum: number; records: string };

const DIGITS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_';
const INDEX_WIDTH = 2;
const ELEVATION_WIDTH = 2;
const MONTH_WIDTH = 3;
const MONTHS_OFFSET = INDEX_WIDTH + ELEVATION_WIDTH;
const RECORD_WIDTH = MONTHS_OFFSET + MONTH_COUNT * MONTH_WIDTH;

/** Added before encoding, so that every stored integer is non-negative. */
const ELEVATION_BIAS_M = 500;
const TEMPERATURE_BIAS_TENTHS = 1000;
/** A month is stored as temperature × RH_RADIX + humidity in percent. */
const RH_RADIX = 128;

function encodeInteger(value: number, width: number): string {
  if (!Number.isInteger(value) || value < 0 || value >= DIGITS.length ** width) {
    throw new RangeError(`value ${value} is not an unsigned integer of ${width} base-64 digits`);
  }
  let text = '';
  for (let rest = value; text.length < width; rest = Math.floor(rest / DIGITS.length)) {
    text = DIGITS[rest % DIGITS.length] + text;
  }
  return text;
}

function decodeInteger(text: string, offset: number, width: number): number {
  let value = 0;
  for (let index = offset; index < offset + width; index++) {
    value = value * DIGITS.length + DIGITS.indexOf(text[index]);
  }
  return value;
}

function encodeRecord(cellIndex: number, { elevationM, monthly }: Climate): string {
  const months = monthly.map(({ tempC, rh }) => {
    const biasedTenths = Math.round(tempC * 10) + TEMPERATURE_BIAS_TENTHS;
    return encodeInteger(biasedTenths * RH_RADIX + Math.round(rh * 100), MONTH_WIDTH);
  });
  const elevation = encodeInteger(elevationM + ELEVATION_BIAS_M, ELEVATION_WIDTH);
  return encodeInteger(cellIndex, INDEX_WIDTH) + elevation + months.join('');
}

function decodeRecord(records: string, offset: number): Climate {
  return {
    elevationM: decodeInteger(records, offset + INDEX_WIDTH, ELEVATION_WIDTH) - ELEVATION_BIAS_M,
    monthly: Array.from({ length: MONTH_COUNT }, (_, monthIndex) => {
      const value = decodeInteger(records, offset + MONTHS_OFFSET + monthIndex * MONTH_WIDTH, MONTH_WIDTH);
      return {
        month: monthIndex + 1,
        tempC: (Math.floor(value / RH_RADIX) - TEMPERATURE_BIAS_TENTHS) / 10,
        rh: (value % RH_RADIX) / 100,
      };
    }),
  };
}

/** `records` is ASCII. The seed `bandIndex` makes the intact tile of another band fail the check too. */
function getChecksum(records: string, bandIndex: number): number {
  return CRC32.bstr(records, bandIndex);
}

/** Packs `cells`, keyed by cell index, at a precision of 1 m, 0.1 K and 1 % RH. */
export function encodeTile(cells: ReadonlyMap<number, Climate>, bandIndex: number): Tile {
  const records = [...cells]
    .sort(([firstIndex], [secondIndex]) => firstIndex - secondIndex)
    .map(([cellIndex, cell]) => encodeRecord(cellIndex, cell))
    .join('');
  return { checksum: getChecksum(records, bandIndex), records };
}

/** True when `value` is the complete, unaltered tile of band `bandIndex`. */
export function isValidTile(value: unknown, bandIndex: number): value is Tile {
  return (
    typeof value === 'object' &&
    value !== null &&
    'records' in value &&
    'checksum' in value &&
    typeof value.records === 'string' &&
    value.checksum === getChecksum(value.records, bandIndex)
  );
}

/** Finds a cell by binary search. Returns null for a sea cell, which has no record. */
export function readCell({ records }: Tile, cellIndex: number): Climate | null {
  let low = 0;
  let high = records.length / RECORD_WIDTH - 1;
  while (low <= high) {
    const middle = Math.floor((low + high) / 2);
    const middleCellIndex = decodeInteger(records, middle * RECORD_WIDTH, INDEX_WIDTH);
    if (middleCellIndex === cellIndex) {
      return decodeRecord(records, middle * RECORD_WIDTH);
    }
    if (middleCellIndex < cellIndex) {
      low = middle + 1;
    } else {
      high = middle - 1;
    }
  }
  return null;
}
