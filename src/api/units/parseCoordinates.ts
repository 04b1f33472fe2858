import type { Coordinates } from '../climate/types';
import { normaliseTypedText } from './readNumber';

type Axis = keyof Coordinates;
/** `axis` is set when the text has a hemisphere letter. */
type Coordinate = { degrees: number; axis?: Axis };

/** O is German "Ost" and V is Romanian "vest". */
const HEMISPHERES: Record<string, { axis: Axis; sign: number } | undefined> = {
  N: { axis: 'lat', sign: 1 },
  S: { axis: 'lat', sign: -1 },
  E: { axis: 'lon', sign: 1 },
  O: { axis: 'lon', sign: 1 },
  W: { axis: 'lon', sign: -1 },
  V: { axis: 'lon', sign: -1 },
};

const MAX_PAIR_LENGTH = 100;
const DECIMAL_DEGREES = /^(\d+\.?\d*|\.\d+) ?°?$/;
const MARKED_SEXAGESIMAL = /^(\d+) ?° ?(\d+(?:\.\d+)?)(?: ?'(?: ?(\d+(?:\.\d+)?) ?"?)?)?$/;
/** Read only beside a hemisphere letter; without one, "45 39" is a pair. */
const SPACED_SEXAGESIMAL = /^(\d+) (\d+(?:\.\d+)?)(?: (\d+(?:\.\d+)?))?$/;

function readAngle(text: string, hasHemisphere: boolean): number | null {
  const match =
    DECIMAL_DEGREES.exec(text) ??
    MARKED_SEXAGESIMAL.exec(text) ??
    (hasHemisphere ? SPACED_SEXAGESIMAL.exec(text) : null);
  if (!match) {
    return null;
  }
  const [degrees, minutes, seconds] = [1, 2, 3].map(group => Number(match[group] ?? 0));
  return minutes < 60 && seconds < 60 ? degrees + minutes / 60 + seconds / 3600 : null;
}

/** Reads one coordinate from normalised text: "-3,7", "45.65 N", "W 73°58′" or "45°39′12″N". */
export function readCoordinate(text: string): Coordinate | null {
  const match = /^([NSEOWV+-]?) ?(.+?) ?([NSEOWV]?)$/.exec(text.toUpperCase());
  if (!match || (match[1] !== '' && match[3] !== '')) {
    return null;
  }
  const marker = match[1] + match[3];
  const hemisphere = HEMISPHERES[marker];
  const angle = readAngle(match[2].replace(/,/g, '.'), hemisphere !== undefined);
  const sign = hemisphere?.sign ?? (marker === '-' ? -1 : 1);
  return angle === null ? null : { degrees: sign * angle, axis: hemisphere?.axis };
}

function combineCoordinates(first: Coordinate | null, second: Coordinate | null): Coordinates | null {
  if (!first || !second) {
    return null;
  }
  if (first.axis === 'lon' && second.axis === 'lat') {
    return { lat: second.degrees, lon: first.degrees };
  }
  const isLatitudeFirst = first.axis ? first.axis === 'lat' && second.axis === 'lon' : !second.axis;
  return isLatitudeFirst ? { lat: first.degrees, lon: second.degrees } : null;
}

/**
 * Reads a pasted pair such as "45.65, 25.61", "45,65 25,61" or "45°39′N 25°36′E". Returns null for a
 * single coordinate, and for text that can be split in no way or in several. It does not check ranges.
 */
export function parseCoordinatePair(pastedText: string): Coordinates | null {
  const text = normaliseTypedText(pastedText.replace(/[()[\]@]/g, ' ')).replace(
    /([NS])(?=\d.*[EOWV]$)/i,
    '$1 ',
  );
  if (text.length > MAX_PAIR_LENGTH || readCoordinate(text)) {
    return null;
  }
  const pairs = [...text.matchAll(/[;,/ ]+/g)].flatMap(({ 0: separator, index }) => {
    const first = readCoordinate(text.slice(0, index));
    const second = readCoordinate(text.slice(index + separator.length));
    return combineCoordinates(first, second) ?? [];
  });
  return pairs.length === 1 ? pairs[0] : null;
}
