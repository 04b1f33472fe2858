import { createSearch, normaliseSearchText } from './search';

describe('normaliseSearchText', () => {
  test.each([
    ['Brașov', 'brasov'],
    ['Braşov', 'brasov'],
    ['Mu\u0308nchen', 'munchen'],
    ['Straßburg', 'strassburg'],
    ['WROCŁAW', 'wroclaw'],
    ['Tromsø', 'tromso'],
    ['İstanbul', 'istanbul'],
    ['  St. John’s ', 'st johns'],
    ['Gips-carton', 'gips carton'],
  ])('normalises %j to %j', (text, expected) => {
    expect(normaliseSearchText(text)).toBe(expected);
  });
});

describe('matching', () => {
  function matchesQuery(query, names) {
    return createSearch(() => ({ names, keywords: [] }))([{}], query).length === 1;
  }

  test('matches words in any order across texts', () => {
    expect(matchesQuery('sibiu north', ['North wall', 'Sibiu'])).toBe(true);
  });

  test('requires every word', () => {
    expect(matchesQuery('north roof', ['North wall'])).toBe(false);
  });

  test('matches part of a compound word', () => {
    expect(matchesQuery('wand', ['Außenwand'])).toBe(true);
  });

  test.each(['küche', 'kuche', 'kueche'])('matches an umlaut typed as in %j', query => {
    expect(matchesQuery(query, ['Küche'])).toBe(true);
  });

  test('matches everything with a blank query', () => {
    expect(matchesQuery('  ', ['North wall'])).toBe(true);
  });

  test('treats regular expression syntax as text', () => {
    expect(matchesQuery('n*[', ['North wall'])).toBe(false);
  });
});

describe('createSearch', () => {
  const search = createSearch(({ name }) => ({ names: [name], keywords: [] }));

  function searchNames(names, query) {
    const items = names.map(name => ({ name }));
    return search(items, query).map(({ name }) => name);
  }

  test('ranks a whole name over a whole word, a word start and a substring', () => {
    const expected = ['Wood', 'Soft wood', 'Old wooden board', 'Plywood'];
    expect(searchNames([...expected].reverse(), 'wood')).toEqual(expected);
  });

  test('keeps the order of equal matches', () => {
    expect(searchNames(['Solid brick', 'Clinker brick'], 'brick')).toEqual(['Solid brick', 'Clinker brick']);
  });

  test('matches a name typed without its spaces', () => {
    expect(searchNames(['Rock wool', 'Glass wool'], 'rockwool')).toEqual(['Rock wool']);
  });

  test('returns every item for an empty query', () => {
    expect(searchNames(['Cork', 'Adobe'], '')).toEqual(['Cork', 'Adobe']);
  });
});
