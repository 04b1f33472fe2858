import type { TextSegment } from '../i18n/types';

const PLACEHOLDER = /\{\{(\w+)\}\}/;

export function emphasiseText(text: string): TextSegment[] {
  return [{ text, isStrong: true }];
}

/**
 * Fills the placeholders of `template`, a translation that was read without values. The values are never
 * scanned, so a user's name stays plain text.
 */
export function fillTemplate(
  template: string,
  values: Record<string, string | TextSegment[]>,
): TextSegment[] {
  // Splitting on a pattern with one group puts the placeholder names at the odd indices.
  return template.split(PLACEHOLDER).flatMap((part, index) => {
    const value = index % 2 === 1 ? values[part] : part;
    return typeof value === 'string' ? [{ text: value }] : value;
  });
}

/** Joins sentences with spaces and merges neighbouring plain segments. */
export function joinSentences(sentences: TextSegment[][]): TextSegment[] {
  const merged: TextSegment[] = [];
  const segments = sentences.flatMap((sentence, index) =>
    index === 0 ? sentence : [{ text: ' ' }, ...sentence],
  );
  for (const segment of segments) {
    const previous = merged.at(-1);
    if (previous && !previous.isStrong && !segment.isStrong) {
      previous.text += segment.text;
    } else if (segment.text !== '') {
      merged.push({ ...segment });
    }
  }
  return merged;
}

export function getPlainText(segments: TextSegment[]): string {
  return segments.map(segment => segment.text).join('');
}
