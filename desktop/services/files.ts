import type { OutgoingFile, PickedFile, ShareOutcome } from '../../src/api/services';

// The browser reads the object URL after the click, and reports no completion.
const OBJECT_URL_LIFETIME_MS = 60_000;

function decodeBase64(base64: string): Uint8Array<ArrayBuffer> {
  const binary = atob(base64);
  return new Uint8Array(binary.length).map((_, index) => binary.charCodeAt(index));
}

/** Hands `file` to the browser as a download. A browser does not report a cancelled download. */
export async function saveFile({ name, mimeType, content, encoding }: OutgoingFile): Promise<ShareOutcome> {
  const data = encoding === 'base64' ? decodeBase64(content) : content;
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([data], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
  return 'unknown';
}

export async function pickFile(): Promise<PickedFile | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = '.json,application/json';
  input.hidden = true;
  // Safari fires no event on a detached input.
  document.body.append(input);
  await new Promise(resolve => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();
  const file = input.files?.item(0);
  return file ? { name: file.name, sizeBytes: file.size, readText: () => file.text() } : null;
}
