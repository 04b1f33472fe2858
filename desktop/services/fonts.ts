import regularUrl from '../../assets/fonts/Inter-Regular.ttf';
import semiBoldUrl from '../../assets/fonts/Inter-SemiBold.ttf';
import type { FontFileName } from '../../src/api/services';

const FONT_URLS: Record<FontFileName, string> = {
  'Inter-Regular.ttf': regularUrl,
  'Inter-SemiBold.ttf': semiBoldUrl,
};

function readDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

export async function readFontBase64(fileName: FontFileName): Promise<string> {
  const response = await fetch(FONT_URLS[fileName]);
  if (!response.ok) {
    throw new Error(`Loading ${fileName} failed with HTTP status ${response.status}.`);
  }
  const dataUrl = await readDataUrl(await response.blob());
  return dataUrl.slice(dataUrl.indexOf(',') + 1);
}
