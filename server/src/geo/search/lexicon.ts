// Mexican Spanish address vocabulary, in lower case and without accents.

function splitWords(text: string): string[] {
  return text.trim().split(/\s+/);
}

function invertSpellings(spellingsByWord: Record<string, string>): Map<string, string> {
  return new Map(
    Object.entries(spellingsByWord).flatMap(([word, spellings]) =>
      splitWords(spellings).map((spelling) => [spelling, word]),
    ),
  );
}

export const STOP_WORDS = new Set(splitWords('de del la las el los y en al con no num numero'));

/** Maps abbreviations, number words and Roman numerals to the form that is indexed. */
export const CANONICAL_WORDS = invertSpellings({
  avenida: 'av ave avda aven',
  calle: 'cll',
  calzada: 'calz clz czda',
  boulevard: 'blvd blvr blv bvd bulevar boulevar bulevard',
  cerrada: 'cda cerr',
  privada: 'priv pda',
  prolongacion: 'prol prolong',
  callejon: 'cjon cjn',
  andador: 'and',
  retorno: 'ret rtno',
  circuito: 'cto circ',
  carretera: 'carr ctra',
  periferico: 'perif',
  viaducto: 'vdcto',
  diagonal: 'diag',
  glorieta: 'gta',
  plaza: 'pza',
  colonia: 'col',
  fraccionamiento: 'fracc frac',
  ampliacion: 'ampl amp',
  seccion: 'secc',
  barrio: 'barr bo',
  pueblo: 'pblo',
  paraje: 'pje',
  habitacional: 'hab uh',
  residencial: 'resid',
  conjunto: 'conj',
  delegacion: 'deleg',
  municipio: 'mpio',
  ciudad: 'cd',
  hacienda: 'hda',
  norte: 'nte',
  oriente: 'ote',
  poniente: 'pte',
  san: 'sn',
  santa: 'sta',
  santo: 'sto',
  general: 'gral',
  doctor: 'dr',
  doctora: 'dra',
  licenciado: 'lic',
  ingeniero: 'ing',
  arquitecto: 'arq',
  profesor: 'prof profr',
  maestro: 'mtro',
  presidente: 'pdte',
  gobernador: 'gob',
  francisco: 'fco',
  maria: 'ma',
  guadalupe: 'gpe',
  gonzalez: 'glez',
  hernandez: 'hdez hdz',
  martinez: 'mtz',
  rodriguez: 'rdz',
  republica: 'rep',
  nacional: 'nal',
  ferrocarril: 'ffcc fc',
  1: 'uno primer primero primera',
  2: 'dos segundo segunda ii',
  3: 'tres tercer tercero tercera iii',
  4: 'cuatro cuarto cuarta iv',
  5: 'cinco quinto quinta',
  6: 'seis sexto sexta vi',
  7: 'siete septimo septima vii',
  8: 'ocho octavo octava viii',
  9: 'nueve noveno novena ix',
  10: 'diez',
  11: 'once',
  12: 'doce',
  13: 'trece',
  14: 'catorce',
  15: 'quince',
  16: 'dieciseis',
  17: 'diecisiete',
  18: 'dieciocho',
  19: 'diecinueve',
  20: 'veinte',
  21: 'veintiuno xxi',
});

/** Types of road, which people omit or interchange freely. */
export const ROAD_TYPE_WORDS = splitWords('calle avenida calzada boulevard');

export const AREA_TYPE_WORDS = splitWords(`colonia fraccionamiento barrio pueblo paraje unidad
  habitacional delegacion alcaldia seccion`);

/** Words that are often omitted, but tell "Cerrada Durango" from "Durango". */
export const QUALIFIER_WORDS = splitWords(`cerrada privada prolongacion callejon andador retorno
  peatonal lateral ampliacion residencial conjunto zona municipio`);

/** After a name, these mark a stretch of one avenue, as in "Insurgentes Sur". */
export const DIRECTION_WORDS = splitWords('norte sur oriente poniente centro');

/** Before a name, these are often left out, as in "Bellas Artes" or "Lerma" for "Río Lerma". */
export const HEAD_WORDS = splitWords(`palacio museo parque plaza mercado hospital hotel teatro
  estadio monumento glorieta rio lago republica`);

/** Words that are often omitted without changing which street is meant. */
export const OPTIONAL_WORDS = splitWords(`paseo carretera anillo general doctor doctora licenciado
  ingeniero arquitecto profesor maestro presidente gobernador don ex`);
