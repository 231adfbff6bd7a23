import {
  AREA_TYPE_WORDS,
  CANONICAL_WORDS,
  OPTIONAL_WORDS,
  QUALIFIER_WORDS,
  ROAD_TYPE_WORDS,
  STOP_WORDS,
} from './lexicon.js';

const MIN_TYPO_TERM_LENGTH = 4;
const MAX_WORD_LENGTH = 30;
const TYPE_WEIGHT = 0.05;
const INITIAL_WEIGHT = 0.2;
const ORDINAL_SUFFIX = /\b(\d{1,2})(?:e?r[ao]?|[dtvmn][ao])\b|\b(\d)[ao]\b/g;

/** Spellings that sound alike in Mexican Spanish, applied in order. */
const SOUND_RULES: [pattern: RegExp, replacement: string][] = [
  [/ph/g, 'f'],
  [/(?<!c)h/g, ''],
  [/c(?=[ei])|z/g, 's'],
  [/qu(?=[ei])|q|c(?!h)/g, 'k'],
  [/ch/g, 'c'],
  [/g(?=[ei])/g, 'j'],
  [/v/g, 'b'],
  [/ll|y/g, 'i'],
  [/([a-z])\1+/g, '$1'],
];

/** Returns `text` in lower case and without accents. */
export function normalizeText(text: string): string {
  return text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();
}

/** Splits `text` into normalized words, with digits apart from letters and "2da" as "2". */
export function splitIntoWords(text: string): string[] {
  const words = normalizeText(text)
    .replace(/['’´`]/g, '')
    .replace(/\bu\.? ?h(ab)?\b/g, 'uh')
    .replace(/\beje vial\b/g, 'eje')
    .replace(ORDINAL_SUFFIX, '$1$2')
    .match(/\p{L}+|\d+/gu);
  return (words ?? []).map((word) => word.slice(0, MAX_WORD_LENGTH));
}

/** Returns the same key for words that sound alike, such as "vazquez" and "basques". */
export function getPhoneticKey(word: string): string {
  if (word.length === 1) return word;
  return SOUND_RULES.reduce((key, rule) => key.replace(...rule), word) || word;
}

/** Returns the form in which a normalized `word` is indexed. */
export function getTerm(word: string): string {
  return getPhoneticKey(CANONICAL_WORDS.get(word) ?? word);
}

/** Returns the distinct terms of a name, in order, without its stop words. */
export function getTerms(name: string): string[] {
  const words = splitIntoWords(name);
  const contentWords = words.filter((word) => !STOP_WORDS.has(word));
  return [...new Set((contentWords.length > 0 ? contentWords : words).map(getTerm))];
}

export function isNumeric(term: string): boolean {
  return /^\d+$/.test(term);
}

const TERM_WEIGHTS = new Map([
  ...[...ROAD_TYPE_WORDS, ...AREA_TYPE_WORDS].map((word) => [getTerm(word), TYPE_WEIGHT] as const),
  ...OPTIONAL_WORDS.map((word) => [getTerm(word), 0.2] as const),
  ...QUALIFIER_WORDS.map((word) => [getTerm(word), 0.5] as const),
]);

/** How much `term` identifies a name: 1 for a proper word, down to 0.05 for "calle". */
export function getTermWeight(term: string): number {
  if (term.length === 1 && !isNumeric(term)) return INITIAL_WEIGHT;
  return TERM_WEIGHTS.get(term) ?? 1;
}

/** True for a word such as "Calle" or "Colonia", which names nothing by itself. */
export function isTypeWord(word: string): boolean {
  return getTermWeight(getTerm(word)) === TYPE_WEIGHT;
}

export function startsWithRoadType([word = '']: string[]): boolean {
  return ROAD_TYPE_WORDS.includes(CANONICAL_WORDS.get(word) ?? word);
}

export function getNameWeight(terms: string[]): number {
  return terms.reduce((total, term) => total + getTermWeight(term), 0);
}

/**
 * Returns `term` and its one-letter deletions. Two terms one edit apart share such a key. A typo
 * after a c or g also changes that letter's sound, so the keys merge those sounds.
 */
export function getTypoKeys(term: string): string[] {
  if (term.length < MIN_TYPO_TERM_LENGTH - 1 || isNumeric(term)) return [];
  const key = term.replace(/[ks]/g, 'c').replaceAll('j', 'g');
  if (key.length < MIN_TYPO_TERM_LENGTH) return [key];
  const deletions = [...key].map((_, index) => key.slice(0, index) + key.slice(index + 1));
  return [...new Set([key, ...deletions])];
}
