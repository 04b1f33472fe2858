import { DOMParser } from '@xmldom/xmldom';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export const PROJECT_ROOT = join(__dirname, '../..');

export function readProjectFile(path) {
  return readFileSync(join(PROJECT_ROOT, path), 'utf8');
}

/** The elements named `tagName` in an XML file. Throws when the file is malformed. */
export function readXmlElements(path, tagName) {
  const errorHandler = (_level, message) => {
    throw new Error(`${path}: ${message}`);
  };
  const document = new DOMParser({ errorHandler }).parseFromString(readProjectFile(path), 'text/xml');
  return Array.from(document.getElementsByTagName(tagName));
}

/** The PostScript name (name id 6) in a TrueType file's Windows name records. */
export function readPostScriptName(path) {
  const font = readFileSync(join(PROJECT_ROOT, path));
  const tableOffset = font.readUInt32BE(font.indexOf('name') + 8);
  const recordOffset = Array.from(
    { length: font.readUInt16BE(tableOffset + 2) },
    (_, index) => tableOffset + 6 + index * 12,
  ).find(offset => font.readUInt16BE(offset) === 3 && font.readUInt16BE(offset + 6) === 6);
  const start = tableOffset + font.readUInt16BE(tableOffset + 4) + font.readUInt16BE(recordOffset + 10);
  return font
    .subarray(start, start + font.readUInt16BE(recordOffset + 8))
    .swap16()
    .toString('utf16le');
}
