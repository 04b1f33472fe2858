import * as de from './de';
import * as en from './en';
import * as ro from './ro';

function flattenResource(resource, prefix = '') {
  return Object.entries(resource).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenResource(value, `${prefix}${key}.`),
  );
}

/** A singular may spell out its count, so `count` is not compared. */
function listPlaceholders(text) {
  return [...new Set(text.match(/\{\{.+?\}\}/g))].filter(name => name !== '{{count}}').sort();
}

const english = new Map(flattenResource(en));
const englishKeys = [...english.keys()];
const fewKeys = englishKeys.filter(key => key.endsWith('_other')).map(key => key.replace(/_other$/, '_few'));

describe.each([
  ['de', flattenResource(de), englishKeys],
  ['ro', flattenResource(ro), [...englishKeys, ...fewKeys]],
])('%s', (_, entries, expectedKeys) => {
  test('has the English keys', () => {
    expect(entries.map(([key]) => key).sort()).toEqual([...expectedKeys].sort());
  });

  test('has the English placeholders', () => {
    const mismatches = entries.filter(([key, text]) => {
      const englishText = english.get(key.replace(/_few$/, '_other'));
      return listPlaceholders(text).join() !== listPlaceholders(englishText).join();
    });
    expect(mismatches).toEqual([]);
  });
});

test('Romanian uses the comma below, not the cedilla', () => {
  expect(flattenResource(ro).filter(([, text]) => /[şţŞŢ]/.test(text))).toEqual([]);
});
