import { STOP_WORDS } from './lexicon.js';
import {
  getTerm,
  getTermWeight,
  isTypeWord,
  normalizeText,
  splitIntoWords,
  startsWithRoadType,
} from './terms.js';

const MAX_WORD_COUNT = 14;
const MAX_LOCALITY_COUNT = 3;
const MAX_CONNECTOR_COUNT = 2;
const MAX_SPLIT_COUNT = 4;
const MAX_SECTION_NUMBER = 9;

const AREA_MARKER = /\b(?:col|colonia|fracc|fraccionamiento|u\.? ?h|unidad hab\w*)\b/;
const DISTRICT_MARKER = /\b(?:del\.|deleg\b|delegacion\b|alcaldia\b|mpio\b)/;
const LOCALITY_START = new RegExp(
  `(?=(?:${AREA_MARKER.source}|${DISTRICT_MARKER.source})\\W*\\w)`,
  'g',
);
/** Five digits are a house number only where they directly follow the street's name. */
const POSTCODE =
  /\b(?:c\.? ?p|codigo postal)\W*(\d{4,5})\b|(?<=^|,.*|\d.* )\b(\d{5})\b|\b(0\d{4})\b/;
const INTERIOR = /\b(?:int|depto|dpto|departamento|piso|local|edif)\b\W*(?:\d+\w?|[a-z]\W?\d*)\b/g;
const BLOCK_OR_LOT = /\b(?:(mz|mza|mzn|manzana)|lt|lte|lote)\W*(\d{1,5}[a-z]?|[a-z]|[ivx]{2,6})\b/g;
const NO_NUMBER = /\bs ?\/ ?n\b|\bs\.n\b|\bsin numero\b|\bsn(?= *(?:,|$))/;
const NUMBER_MARKER = /(?:#|\b(?:no|num|numero)\b\.?|\bn[°.]) *(?=\d)/g;
const BETWEEN_STREETS = /(?<=\w.*)\bentre ([^,]+?) [ye] [^,]+/;
const CORNER =
  /,? *(?:(?<!^ ?|\bla |\bel )\b(?:casi )?(?:esq|esquina|cruce)\b\.?(?: con\b)?|[/&])/g;
const COUNTRY = /, ?(?:mexico|mex|mx)\W*$/;
const CONNECTOR = /\/| (?:y|e|con|x) /g;
const HOUSE_NUMBER = /(?<![\w-])(\d{1,5})(?:-\d{1,5}|[ -]?bis|-?[a-z]| [a-d](?= *$))?(?![\w°])/g;

export interface HouseNumber {
  /** Null for "s/n" and for a block and lot, which have no position along the street. */
  value: number | null;
  /** As it is shown in the result. */
  label: string;
}

/** One way to read the main part of a query. Phrases are lists of normalized words. */
export interface Interpretation {
  subject: string[];
  houseNumber: HouseNumber | null;
  crossStreet?: string[];
  /** Trailing words read as a locality although no comma or "Col." introduces them. */
  impliedLocality?: string[];
  /** A name must contain this number; otherwise another reading has it as the house number. */
  requiredNumber?: string;
  /** `area` follows "Col."; `landmark` reads the whole query, commas included, as one name. */
  subjectKind?: 'area' | 'landmark';
  /** An unlikely reading, which is tried only when the others do poorly. */
  isGuess?: boolean;
}

export interface Locality {
  words: string[];
  /** True after "Del." or "Alcaldía", which name something much larger than a colonia. */
  isDistrict: boolean;
}

export interface ParsedQuery {
  interpretations: Interpretation[];
  localities: Locality[];
  /** The words of the main part and of the localities, in order. */
  words: string[];
}

function getPhrase(text: string): string[] {
  const words = splitIntoWords(text).slice(0, MAX_WORD_COUNT);
  return words.filter((word) => !STOP_WORDS.has(word));
}

function hasProperWord(phrase: string[]): boolean {
  return phrase.some((word) => getTermWeight(getTerm(word)) === 1);
}

/** Reads each number in `text` as the house number, unless it starts a name like "5 de Mayo". */
function findHouseNumbers(text: string, lotLabel: string): Interpretation[] {
  return [...text.matchAll(HOUSE_NUMBER)].slice(-2).flatMap((match) => {
    const [before, after] = [text.slice(0, match.index), text.slice(match.index + match[0].length)];
    const label = `${match[0].toUpperCase()} ${lotLabel}`.trim();
    const houseNumber = { value: Number(match[1]), label };
    const [subject, remainder] = [getPhrase(before), getPhrase(after)];
    if (subject.length === 0 && hasProperWord(remainder) && !/^ *de\b/.test(after)) {
      return { subject: remainder, houseNumber };
    }
    if (subject.every(isTypeWord)) return [];
    return { subject, houseNumber, ...(remainder.length > 0 && { impliedLocality: remainder }) };
  });
}

function findIntersections(text: string): Interpretation[] {
  const connectors = [...text.matchAll(text.includes('/') ? /\//g : CONNECTOR)];
  return connectors.slice(0, MAX_CONNECTOR_COUNT).flatMap((match) => {
    const before = text.slice(0, match.index);
    const crossStreet = getPhrase(text.slice(match.index + match[0].length));
    const subject = getPhrase(before);
    if (subject.length === 0 || crossStreet.length === 0) return [];
    if (subject.join() === crossStreet.join()) return [];
    const numbered = findHouseNumbers(before, '').filter((reading) => !reading.impliedLocality);
    return [{ subject, houseNumber: null }, ...numbered].map((reading) => ({
      ...reading,
      crossStreet,
    }));
  });
}

/** Reads the last words as a locality, as in "Orizaba Roma", or as a cross street. */
function guessSplits(words: string[], houseNumber: HouseNumber | null): Interpretation[] {
  return words
    .map((_, index) => ({ subject: words.slice(0, index), remainder: words.slice(index) }))
    .filter(({ subject, remainder }) => hasProperWord(subject) && hasProperWord(remainder))
    .slice(0, MAX_SPLIT_COUNT)
    .flatMap(({ subject, remainder }) => [
      { subject, houseNumber, impliedLocality: remainder, isGuess: true },
      ...(words.length <= MAX_SPLIT_COUNT
        ? [{ subject, houseNumber: null, crossStreet: remainder, isGuess: true }]
        : []),
    ]);
}

/** Reads the address in "Café Toscano, Orizaba 42". Small numbers are sections of a colonia. */
function findAddressAfterName(name: string[], nextPart = ''): Interpretation[] {
  if (startsWithRoadType(name) || isLocalityPart(nextPart)) return [];
  return findHouseNumbers(nextPart, '').filter(
    ({ houseNumber }) => (houseNumber?.value ?? 0) > MAX_SECTION_NUMBER,
  );
}

/** Returns "Mz 5 Lt 12", "s/n" or an empty string. */
function getLotLabel(text: string): string {
  const lots = [...text.matchAll(BLOCK_OR_LOT)].map(
    ([, blockMarker, value = '']) => `${blockMarker ? 'Mz' : 'Lt'} ${value.toUpperCase()}`,
  );
  return lots.slice(0, 2).join(' ') || (NO_NUMBER.test(text) ? 's/n' : '');
}

/** Splits `text` where a comma is, or would be in a carefully written address. */
function splitIntoParts(text: string): string[] {
  return text
    .replace(COUNTRY, '')
    .replace(POSTCODE, ',')
    .replace(BLOCK_OR_LOT, ',')
    .replace(INTERIOR, ',')
    .replace(NO_NUMBER, ',')
    .replace(NUMBER_MARKER, ' ')
    .replace(BETWEEN_STREETS, '/ $1')
    .replace(CORNER, ' / ')
    .replace(/, *(?=\d+[a-z]? *(?:,|$))/, ' ')
    .replace(LOCALITY_START, ',')
    .split(/[,;]/)
    .filter((part) => getPhrase(part).length > 0);
}

function isLocalityPart(part: string): boolean {
  return [AREA_MARKER, DISTRICT_MARKER].some((marker) => part.trim().search(marker) === 0);
}

/** Lists the plausible readings of a typed address. The ranking decides between them. */
export function parseQuery(query: string): ParsedQuery {
  const text = normalizeText(query.replace(/\n/g, ','))
    .replace(/\s+/g, ' ')
    .replace(/(?<=[a-z]{2})(?=\d)/g, ' ');
  const parts = splitIntoParts(text);
  const postcode = POSTCODE.exec(text)?.slice(1).find(Boolean)?.padStart(5, '0');
  if (postcode) parts.splice(2, 0, postcode);

  const mainIndex = parts.findIndex((part) => !isLocalityPart(part));
  const [mainPart] = parts.splice(Math.max(0, mainIndex), 1);
  if (!mainPart) {
    // Only stop words are left, which may be the start of a longer word.
    const words = splitIntoWords(text).slice(-1);
    const interpretations = words.map((word) => ({ subject: [word], houseNumber: null }));
    return { interpretations, localities: [], words };
  }

  const localities = parts.slice(0, MAX_LOCALITY_COUNT).map((part) => ({
    words: getPhrase(part),
    isDistrict: DISTRICT_MARKER.test(part),
  }));
  const lotLabel = getLotLabel(text);
  const lot = lotLabel ? { value: null, label: lotLabel } : null;
  const subject = getPhrase(mainPart);
  const numbered = lotLabel === 's/n' ? [] : findHouseNumbers(mainPart, lotLabel);
  const intersections = findIntersections(mainPart);
  const words = [...subject, ...localities.flatMap((locality) => locality.words)];
  const isNameOnly = numbered.length + intersections.length === 0;
  const isUnstructured = isNameOnly && localities.length === 0;
  const mayBeOneName = isNameOnly && !lot && parts.length === 1 && !parts.some(isLocalityPart);
  const requiredNumber = numbered.at(-1)?.houseNumber?.value?.toString();
  return {
    interpretations: [
      {
        subject,
        houseNumber: lot,
        requiredNumber,
        subjectKind: mainIndex < 0 ? 'area' : undefined,
        isGuess: mainPart.includes('/'),
      },
      ...intersections,
      ...numbered,
      ...(isNameOnly && !lot ? findAddressAfterName(subject, parts[0]) : []),
      ...(isUnstructured ? guessSplits(subject, lot) : []),
      ...(mayBeOneName
        ? [{ subject: words, houseNumber: null, subjectKind: 'landmark' as const }]
        : []),
    ],
    localities,
    words,
  };
}
