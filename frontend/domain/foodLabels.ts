import mapValues from 'lodash/mapValues';

import { getNutrient, type NutrientAmounts, type NutrientCode } from './nutrients';
import { MILLILITRE } from './portions';
import type { FoodRead, LabelFormat } from '../api/generated';

const KJ_PER_KCAL = 4.184;
/** Labels state salt as sodium × 2.5 (Regulation (EU) No 1169/2011). */
const SODIUM_MG_PER_SALT_GRAM = 400;
/** The server's limits. Labels round their figures, so these lie about 10% above what 100 g can hold. */
const MAX_AMOUNTS_PER_100_G = { kcal: 1000, g: 110, mg: 110_000, µg: 1_000_000 };

/** Returns the factor from a label's figure for `code` to the catalogue's unit per 100 g. */
function getConversionFactor(code: string, format: LabelFormat): number {
  const basisFactor = 100 / getBasisSize(format);
  if (code === 'kcal' && format.energyUnit === 'kJ') return basisFactor / KJ_PER_KCAL;
  if (code === 'sodium' && format.sodiumForm === 'salt') return basisFactor * SODIUM_MG_PER_SALT_GRAM;
  return basisFactor;
}

/** Returns the grams or millilitres that the label's figures refer to. */
function getBasisSize({ basis, servingSize }: LabelFormat): number {
  return basis === 'per_serving' && servingSize ? servingSize : 100;
}

export function convertFromLabel(labelAmounts: NutrientAmounts, format: LabelFormat): NutrientAmounts {
  return mapValues(labelAmounts, (amount, code) => amount * getConversionFactor(code, format));
}

export function convertToLabel(per100g: NutrientAmounts, format: LabelFormat): NutrientAmounts {
  return mapValues(per100g, (amount, code) => amount / getConversionFactor(code, format));
}

/** Lists the nutrients of which 100 g cannot hold so much, as when kJ are typed as kcal. */
export function listImplausibleCodes(per100g: NutrientAmounts): string[] {
  return Object.keys(per100g).filter(
    (code) => per100g[code] > MAX_AMOUNTS_PER_100_G[getNutrient(code as NutrientCode).unit],
  );
}

export function getLabelPortions({
  basis,
  servingSize,
}: LabelFormat): Pick<FoodRead, 'portions' | 'defaultPortionCount'> {
  const volumes = basis === 'per_100_ml' ? [MILLILITRE] : [];
  if (servingSize === null) return { portions: volumes, defaultPortionCount: volumes.length > 0 ? 100 : 1 };
  return { portions: [{ name: 'serving', grams: servingSize }, ...volumes], defaultPortionCount: 1 };
}
