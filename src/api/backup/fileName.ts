import { removeUnstorableCharacters } from '../storage/fieldSchemas';

/** At up to 4 bytes each, the name stays below the 255 bytes that file systems allow. */
const MAX_CODE_POINT_COUNT = 60;
const FALLBACK_NAME = 'Dewline';

const PATH_SEPARATORS = /[/\\:|]/g;
/** Forbidden on Windows, or special in the file URL that a share sheet receives. */
const RESERVED_CHARACTERS = /["<>?*#%]/g;
/** Control characters and text direction marks. */
const INVISIBLE_CHARACTERS = /[\p{Cc}\p{Bidi_Control}]/gu;
const OUTER_DOTS_AND_SPACES = /^[. ]+|[. ]+$/g;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|conin\$|conout\$|(com|lpt)[0-9¹²³]) *(\.|$)/i;

/** A file name that is valid on every platform and keeps as much of `name` as it can. `extension` has no dot. */
export function createFileName(name: string, extension: string): string {
  const cleanName = removeUnstorableCharacters(name)
    .replace(PATH_SEPARATORS, '-')
    .replace(RESERVED_CHARACTERS, ' ')
    .replace(INVISIBLE_CHARACTERS, ' ')
    .replace(/\s+/g, ' ')
    .replace(OUTER_DOTS_AND_SPACES, '');
  const shortName = Array.from(cleanName)
    .slice(0, MAX_CODE_POINT_COUNT)
    .join('')
    .replace(OUTER_DOTS_AND_SPACES, '');
  const baseName = WINDOWS_DEVICE_NAME.test(shortName) ? `_${shortName}` : shortName;
  return `${baseName || FALLBACK_NAME}.${extension}`;
}
