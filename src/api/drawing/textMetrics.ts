import { getSum } from '../calculation/arrays';

/** Inter's cap height is 0.73 em, so a baseline this far below a point centres digits on it. */
const CENTRE_TO_BASELINE_EM = 0.36;

function getAdvanceEm(character: string): number {
  if (/[ .,:ijlIî\u00A0\u202F]/.test(character)) {
    return 0.29;
  }
  if (/[frtț1°²]/.test(character)) {
    return 0.43;
  }
  if (/[mwMW%]/.test(character)) {
    return 0.93;
  }
  return /[A-Z]/.test(character) ? 0.72 : 0.62;
}

/** Approximate width of `text` in Inter SemiBold. SVG text cannot be measured before it is drawn. */
export function estimateTextWidth(text: string, fontSize: number): number {
  return getSum(Array.from(text, getAdvanceEm)) * fontSize;
}

export function getCentredBaseline(centreY: number, fontSize: number): number {
  return centreY + CENTRE_TO_BASELINE_EM * fontSize;
}
