import type { Database } from '../../database/database.js';
import { getPhoneticKey, getTerm, getTermWeight, getTypoKeys, isNumeric } from './terms.js';

const MAX_COMPLETION_COUNT = 24;
const MIN_INNER_PREFIX_LENGTH = 3;
const MIN_COMPOUND_PART_LENGTH = 3;
const MIN_TYPO_LENGTH = 3;
const MIN_TWO_TYPO_LENGTH = 7;
/** The number of keys grows with the square of the length. */
const MAX_TWO_TYPO_LENGTH = 14;
const MIN_KNOWN_TYPO_LENGTH = 5;
/** The place count at which a word's rarity levels off. */
const COMMON_PLACE_COUNT = 20_000;
/** The rarity of a word that resembles no indexed term; it is probably noise. */
const UNKNOWN_WORD_RARITY = 4;

/** A typed word and the indexed terms that it may stand for. */
export interface Token {
  term: string;
  /** From 0 to 1 for each indexed term. */
  similarities: Map<string, number>;
  /** Higher for words that identify a place better. */
  weight: number;
  /** False for words such as "calle" and "doctor", also when misspelled or unfinished. */
  isProper: boolean;
  /** How many places have any of the terms in `similarities`. */
  placeCount: number;
}

interface TermRow {
  term: string;
  placeCount: number;
}

/** The Damerau-Levenshtein distance, with adjacent transpositions as one edit. */
function getEditDistance(first: string, second: string): number {
  const rows = [Array.from({ length: second.length + 1 }, (_, column) => column)];
  const getCell = (row: number, column: number): number => rows[row]?.[column] ?? Infinity;
  for (let row = 1; row <= first.length; row++) {
    const cells = [row];
    rows.push(cells);
    for (let column = 1; column <= second.length; column++) {
      const isSwap = first[row - 1] === second[column - 2] && first[row - 2] === second[column - 1];
      cells[column] = Math.min(
        getCell(row - 1, column) + 1,
        getCell(row, column - 1) + 1,
        getCell(row - 1, column - 1) + Number(first[row - 1] !== second[column - 1]),
        isSwap ? getCell(row - 2, column - 2) + 1 : Infinity,
      );
    }
  }
  return getCell(first.length, second.length);
}

/** A final c, g, l or q sounds differently depending on the letter that is yet to be typed. */
function getPrefixes(word: string, isLast: boolean): string[] {
  if (isNumeric(word) || (!isLast && word.length < MIN_INNER_PREFIX_LENGTH)) return [];
  const prefixes = [getPhoneticKey(word)];
  if (/[cgq]u?$/.test(word)) prefixes.push(getPhoneticKey(`${word}e`).slice(0, -1));
  if (word.endsWith('c')) prefixes.push(getPhoneticKey(`${word}h`));
  if (word.length > 3 && word.endsWith('l')) prefixes.push(getPhoneticKey(`${word}l`));
  return [...new Set(prefixes)];
}

/** Returns the ways to read `word` as two, such as "buena" and "vista". */
function getCompoundParts(word: string): string[][] {
  return [...word]
    .map((_, index) => [word.slice(0, index), word.slice(index)])
    .filter((parts) => parts.every((part) => part.length >= MIN_COMPOUND_PART_LENGTH))
    .map((parts) => parts.map(getTerm));
}

/** Returns the word at `index` joined to each of its neighbors. */
function getJoinedTerms(words: string[], index: number): string[] {
  return [words.slice(Math.max(0, index - 1), index + 1), words.slice(index, index + 2)]
    .filter((pair) => pair.length === 2 && !pair.some(isNumeric))
    .map((pair) => getTerm(pair.join('')));
}

function allowsTypos(term: string): boolean {
  return term.length >= MIN_TYPO_LENGTH && getTermWeight(term) === 1 && !isNumeric(term);
}

function getQueryTypoKeys(term: string): string[] {
  if (!allowsTypos(term)) return [];
  const keys = getTypoKeys(term);
  const allowsTwoTypos = term.length >= MIN_TWO_TYPO_LENGTH && term.length <= MAX_TWO_TYPO_LENGTH;
  return allowsTwoTypos ? keys.flatMap(getTypoKeys) : keys;
}

async function findTerms(database: Database, words: string[]): Promise<Map<string, number>> {
  const rows = await database.query<TermRow>(
    `SELECT term, place_count AS "placeCount" FROM search_terms WHERE term = ANY($terms)
     UNION
     SELECT similar_terms.* FROM unnest($typoKeys::text[]) AS typo_key, LATERAL (
       SELECT term, place_count FROM search_terms WHERE typo_keys @> ARRAY[typo_key] OFFSET 0
     ) similar_terms
     UNION
     SELECT completions.* FROM unnest($prefixes::text[]) AS prefix, LATERAL (
       SELECT term, place_count FROM search_terms WHERE term > prefix AND term < prefix || '~'
       ORDER BY place_count DESC, term LIMIT ${MAX_COMPLETION_COUNT}
     ) completions`,
    {
      terms: words.flatMap((word, index) => [
        getTerm(word),
        ...getJoinedTerms(words, index),
        ...getCompoundParts(word).flat(),
      ]),
      typoKeys: [...new Set(words.map(getTerm).flatMap(getQueryTypoKeys))],
      prefixes: words.flatMap((word, index) => getPrefixes(word, index === words.length - 1)),
    },
  );
  return new Map(rows.map(({ term, placeCount }) => [term, placeCount]));
}

/** A word that exists as typed is less likely to be a typo than one that does not. */
function getTypoSimilarity(term: string, indexedTerm: string, isKnown: boolean): number {
  if (!allowsTypos(term) || isNumeric(indexedTerm)) return 0;
  if (isKnown && term.length < MIN_KNOWN_TYPO_LENGTH) return 0;
  if (Math.abs(term.length - indexedTerm.length) > 2) return 0;
  const editCount = getEditDistance(term, indexedTerm);
  if (editCount === 1) return isKnown ? 0.7 : 0.9;
  return editCount === 2 && !isKnown && term.length >= MIN_TWO_TYPO_LENGTH ? 0.75 : 0;
}

function createToken(words: string[], index: number, placeCounts: Map<string, number>): Token {
  const word = words[index] ?? '';
  const term = getTerm(word);
  const isKnown = placeCounts.has(term);
  const isLast = index === words.length - 1;
  const prefixes = isKnown && !isLast ? [] : getPrefixes(word, isLast);
  const joinedTerms = getJoinedTerms(words, index);
  const compoundTerms = getCompoundParts(word)
    .filter((parts) => !isKnown && parts.every((part) => placeCounts.has(part)))
    .flat();

  function getSimilarity(indexedTerm: string): number {
    if (indexedTerm === term) return 1;
    if (joinedTerms.includes(indexedTerm)) return 0.95;
    const prefixIndex = prefixes.findIndex((prefix) => indexedTerm.startsWith(prefix));
    if (prefixIndex >= 0) return isKnown || prefixIndex > 0 ? 0.8 : 0.92;
    const compoundSimilarity = compoundTerms.includes(indexedTerm) ? 0.75 : 0;
    return Math.max(compoundSimilarity, getTypoSimilarity(term, indexedTerm, isKnown));
  }

  const similarities = new Map<string, number>();
  let placeCount = 0;
  for (const [indexedTerm, count] of placeCounts) {
    const similarity = getSimilarity(indexedTerm);
    if (similarity === 0) continue;
    similarities.set(indexedTerm, similarity);
    placeCount += count;
  }
  const rarity =
    placeCount === 0
      ? UNKNOWN_WORD_RARITY
      : Math.log(Math.E + COMMON_PLACE_COUNT / (10 + (placeCounts.get(term) ?? placeCount)));
  // A final word may be a name that is still being typed, so only an inner word is taken as generic.
  const dominantTerm = [...similarities.keys()].find(
    (similar) => (placeCounts.get(similar) ?? 0) > placeCount / 2,
  );
  const termWeight = getTermWeight(isKnown || isLast ? term : (dominantTerm ?? term));
  return {
    term,
    similarities,
    placeCount,
    weight: rarity * termWeight,
    isProper: termWeight === 1,
  };
}

/** Looks `words` up in the index, allowing for typos, unfinished words and misplaced spaces. */
export async function createTokens(
  database: Database,
  words: string[],
): Promise<Map<string, Token>> {
  const placeCounts = await findTerms(database, words);
  return new Map(words.map((word, index) => [word, createToken(words, index, placeCounts)]));
}
