import { getSum } from './calculation/arrays';

/** Letters that Unicode does not decompose into a base letter and a diacritic. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ı: 'i',
  æ: 'ae',
  œ: 'oe',
};

/** The score of a word by how it occurs in a text. */
const WORD_SCORES = { wholeWord: 4, wordStart: 3, substring: 1, absent: 0 };
/** The bonus of a query that equals or begins a name. Spaces are ignored: "gipscarton" is "Gips-carton". */
const NAME_SCORES = { wholeName: 20, nameStart: 2 };
/** Keywords count for less than names. */
const KEYWORD_WEIGHT = 0.5;

/** What an item is found by: its `names` in every language, and `keywords` such as its category. */
export type SearchTexts = { names: readonly string[]; keywords: readonly string[] };

/** Lower case without diacritics, with one space in place of punctuation: "Târgu-Mureș" is "targu mures". */
export function normaliseSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/[ßłøđıæœ]/g, letter => LETTER_REPLACEMENTS[letter])
    .replace(/[\s.,;:/()"„“”–—-]+/g, ' ')
    .trim();
}

/** Each text normalised twice: with "ü" as "u", and as "ue", its spelling on a keyboard without umlauts. */
function getSpellings(texts: readonly string[]): string[] {
  const transliterations = texts.map(text => text.normalize('NFD').replace(/\u0308/g, 'e'));
  return [...new Set([...texts, ...transliterations].map(normaliseSearchText))];
}

function getQueryWords(query: string): string[] {
  return normaliseSearchText(query).split(' ').filter(Boolean);
}

function getWordScore(word: string, spellings: readonly string[]): number {
  const text = ` ${spellings.join(' ')} `;
  if (text.includes(` ${word} `)) {
    return WORD_SCORES.wholeWord;
  }
  if (text.includes(` ${word}`)) {
    return WORD_SCORES.wordStart;
  }
  return text.includes(word) ? WORD_SCORES.substring : WORD_SCORES.absent;
}

function getNameScore(words: string[], names: readonly string[]): number {
  const joinedQuery = words.join('');
  const joinedNames = names.map(name => name.replace(/ /g, ''));
  if (joinedNames.includes(joinedQuery)) {
    return NAME_SCORES.wholeName;
  }
  return joinedNames.some(name => name.startsWith(joinedQuery)) ? NAME_SCORES.nameStart : 0;
}

/** Higher is better, and 0 is no match. `names` and `keywords` are normalised. */
function getMatchScore(words: string[], { names, keywords }: SearchTexts): number {
  const wordScores = words.map(
    word => getWordScore(word, names) + KEYWORD_WEIGHT * getWordScore(word, keywords),
  );
  const hasEveryWord = wordScores.every(score => score > 0);
  return getNameScore(words, names) + (hasEveryWord ? getSum(wordScores) : 0);
}

/**
 * Creates a search that returns the matching items, best first. Equal matches keep their order, and an empty
 * query returns every item. Items must be immutable: the texts of each are normalised once.
 */
export function createSearch<Item extends object>(
  getTexts: (item: Item) => SearchTexts,
): (items: readonly Item[], query: string) => Item[] {
  const normalisedTextsByItem = new WeakMap<Item, SearchTexts>();

  function getNormalisedTexts(item: Item): SearchTexts {
    let texts = normalisedTextsByItem.get(item);
    if (!texts) {
      const { names, keywords } = getTexts(item);
      texts = { names: getSpellings(names), keywords: getSpellings(keywords) };
      normalisedTextsByItem.set(item, texts);
    }
    return texts;
  }

  return (items, query) => {
    const words = getQueryWords(query);
    if (words.length === 0) {
      return [...items];
    }
    return items
      .map((item, index) => ({ item, index, score: getMatchScore(words, getNormalisedTexts(item)) }))
      .filter(match => match.score > 0)
      .sort((first, second) => second.score - first.score || first.index - second.index)
      .map(match => match.item);
  };
}
