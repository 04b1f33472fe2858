import { dependencies } from '../../package.json';
import { loadLicenceList } from './licences';

test('lists every runtime dependency; `npm run licences` updates the list', async () => {
  const names = (await loadLicenceList()).packages.map(({ name }) => name);
  expect(Object.keys(dependencies).filter(name => !names.includes(name))).toEqual([]);
});

test('has a licence text for every package', async () => {
  const { packages, paragraphs } = await loadLicenceList();
  const packagesWithoutText = packages.filter(
    ({ paragraphIndices }) => paragraphIndices.map(index => paragraphs[index]).join('').length < 100,
  );
  expect(packagesWithoutText).toEqual([]);
});

test.each([
  ['Hermes', /Meta Platforms.*Permission is hereby granted/],
  ['glog', /Google Inc\..*Redistribution and use/],
])('gives the native library %s its copyright notice and licence text', async (libraryName, expectedText) => {
  const { packages, paragraphs } = await loadLicenceList();
  const library = packages.find(({ name }) => name === libraryName);
  expect(library.paragraphIndices.map(index => paragraphs[index]).join(' ')).toMatch(expectedText);
});
