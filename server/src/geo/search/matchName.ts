import { DIRECTION_WORDS, HEAD_WORDS } from './lexicon.js';
import { getNameWeight, getTerm, getTermWeight, isNumeric } from './terms.js';
import type { Token } from './vocabulary.js';

/** The share of the score that a name loses when most of its words were not typed. */
const PRECISION_SHARE = 0.3;
const INITIAL_SIMILARITY = 0.5;
const WORD_ORDER_FACTOR = 0.96;
const DIRECTION_TERMS = DIRECTION_WORDS.map(getTerm);
const HEAD_TERMS = HEAD_WORDS.map(getTerm);
const OMITTED_WORD_DISCOUNT = 0.75;

function getSimilarity(token: Token, term: string): number {
  const similarity = token.similarities.get(term);
  if (similarity) return similarity;
  const isInitial = Math.min(token.term.length, term.length) === 1 && token.term[0] === term[0];
  return isInitial && !isNumeric(term) ? INITIAL_SIMILARITY : 0;
}

export function getPhraseWeight(tokens: Token[]): number {
  return tokens.reduce((total, token) => total + token.weight, 0);
}

/** The weight of the words in a name that people can be expected to type. */
function getExpectedWeight(terms: string[], matchedTerms: Set<string>): number {
  const firstTerm = terms.find((term) => getTermWeight(term) === 1) ?? '';
  const lastTerm = terms.at(-1) ?? '';
  const omittedTerms = [
    ...(HEAD_TERMS.includes(firstTerm) ? [firstTerm] : []),
    ...(DIRECTION_TERMS.includes(lastTerm) ? [lastTerm] : []),
  ].filter((term) => !matchedTerms.has(term));
  return getNameWeight(terms) - OMITTED_WORD_DISCOUNT * omittedTerms.length;
}

/** Scores from 0 to 1 how well the name with `terms` accounts for the typed `tokens`. */
export function matchName(tokens: Token[], terms: string[]): number {
  const matchedTerms = new Set<string>();
  let matchedWeight = 0;
  let previousIndex = 0;
  let orderFactor = 1;
  for (const token of tokens) {
    const similarities = terms.map((term) => getSimilarity(token, term));
    const bestSimilarity = Math.max(...similarities);
    if (bestSimilarity === 0) continue;
    matchedWeight += token.weight * bestSimilarity;
    similarities.forEach((similarity, index) => {
      if (similarity === bestSimilarity) matchedTerms.add(terms[index] ?? '');
    });
    const termIndex = similarities.indexOf(bestSimilarity);
    if (!token.isProper) continue;
    if (termIndex < previousIndex) orderFactor = WORD_ORDER_FACTOR;
    previousIndex = termIndex;
  }
  const recall = matchedWeight / getPhraseWeight(tokens);
  const precision = getNameWeight([...matchedTerms]) / getExpectedWeight(terms, matchedTerms);
  return recall * (1 - PRECISION_SHARE * (1 - precision)) * orderFactor;
}
