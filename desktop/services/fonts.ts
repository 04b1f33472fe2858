import regularUrl from '../../assets/fonts/Inter-Regular.ttf';
import semiBoldUrl from '../../assets/fonts/Inter-SemiBold.ttf';
import type { FontFileName } from '../../src/api/services';

const FONT_URLS: Record<FontFileName, string> = {
  'Inter-Regular.ttf': regularUrl,
  'Inter-SemiBold.ttf': semiBoldUrl,
};

export async function readFontBase64(fileName: FontFileName): Promise<string> {
  const response = await fetch(FONT_URLS[fileName]);
  if (!response.ok) {
    throw new Error(`Loading ${fileName} failed with HTTP status ${response.status}.`);
  }
  const bytes = new Uint8Array(await response.arrayBuffer());
  return btoa(Array.from(bytes, byte => String.fromCharCode(byte)).join(''));
}
