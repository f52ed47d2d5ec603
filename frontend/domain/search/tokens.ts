/** Normalises English and Spanish text as the server's `app/search` does, so that both rank alike. */
import deburr from 'lodash/deburr';

const STOP_WORDS = new Set('a and in n of on or the w with al con de del el en la y'.split(' '));
const STEM_ENDINGS: Record<string, string> = { e: '', y: 'i', z: 'c', f: 'v' };
const MAX_UNSTEMMED_LENGTH = 3;
const SYNONYM_GROUPS = [
  'soya soy',
  'yogurt yoghurt',
  'chilli chili chile',
  'canned tinned',
  'cooked boiled steamed sauteed',
  'baked roasted roast',
  'dry dried uncooked',
  'wholemeal wholewheat wholegrain',
  'veggie vegetarian meatless',
  'aubergine eggplant',
  'courgette zucchini',
  'coriander cilantro',
  'beetroot beet',
  'chickpea garbanzo',
  'biscuit cookie',
  'sandwich sarnie butty',
  'potato spud',
  'bocadillo bocata',
  'alubia frijol judia poroto',
  'patata papa',
  'zumo jugo',
  'cacahuete cacahuate mani',
  'cocido cocida hervido hervida salteado salteada',
  'conserva lata bote',
].map((group) => group.split(' ').map(stemToken));

/** A food need not have these words: "Spinach" is a result for "raw spinach". */
const OPTIONAL_STEMS = new Set(
  'raw fresh plain organic ripe chopped sliced grated small medium large crudo cruda fresco fresca'
    .split(' ')
    .map(stemToken),
);

/** Returns lowercase words without accents. Stop words are kept only if `text` has no other word. */
export function tokenizeText(text: string): string[] {
  const normalizedText = deburr(text).toLowerCase().replace(/['’]/g, '');
  const tokens: string[] = normalizedText.match(/[\p{L}\p{N}]+/gu) ?? [];
  const contentTokens = tokens.filter((token) => !STOP_WORDS.has(token));
  return contentTokens.length > 0 ? contentTokens : tokens;
}

/** Maps singular and plural to one stem: berry and berries, leaf and leaves, nuez and nueces. */
export function stemToken(token: string): string {
  const singular = token.length > MAX_UNSTEMMED_LENGTH ? token.replace(/([^s])s$/, '$1') : token;
  if (singular.length <= MAX_UNSTEMMED_LENGTH) return singular;
  return singular.replace(/[eyzf]$/, (ending) => STEM_ENDINGS[ending]);
}

export function listSynonymStems(stem: string): string[] {
  return SYNONYM_GROUPS.find((group) => group.includes(stem))?.filter((other) => other !== stem) ?? [];
}

export function isOptionalToken(token: string): boolean {
  return OPTIONAL_STEMS.has(stemToken(token));
}
