/** The server stores kilograms and whole centimetres. These functions convert to and from what a member types. */
import clamp from 'lodash/clamp';
import isEqual from 'lodash/isEqual';
import round from 'lodash/round';

import type { UnitSystem } from '../api/generated';

const KG_PER_POUND = 0.45359237;
const CM_PER_INCH = 2.54;
const INCHES_PER_FOOT = 12;
const MIN_HEALTHY_BMI = 18.5;

export const UNIT_SYSTEMS: UnitSystem[] = ['metric', 'imperial'];
export const AGE_YEARS = { min: 18, max: 120 };
export const HEIGHT_CM = { min: 120, max: 230 };
export const WEIGHT_UNITS = {
  metric: { symbol: 'kg', kgPerUnit: 1, min: 30, max: 300 },
  imperial: { symbol: 'lb', kgPerUnit: KG_PER_POUND, min: 66.1, max: 661.4 },
};

export type Measurements = { heightCm: number; weightKg: number };
/** `height` is in centimetres or, with `inches`, in feet. */
export type HeightAmounts = { height: number; inches?: number };

export function convertFromKg(weightKg: number, unitSystem: UnitSystem): number {
  return round(weightKg / WEIGHT_UNITS[unitSystem].kgPerUnit, 1);
}

/** Returns `previousKg` if it is displayed as `amount`, so that saving an untouched field changes nothing. */
export function convertToKg(amount: number, unitSystem: UnitSystem, previousKg?: number | null): number {
  if (previousKg && convertFromKg(previousKg, unitSystem) === amount) return previousKg;
  const { min, max } = WEIGHT_UNITS.metric;
  return clamp(round(amount * WEIGHT_UNITS[unitSystem].kgPerUnit, 2), min, max);
}

export function convertFromCm(heightCm: number, unitSystem: UnitSystem): HeightAmounts {
  if (unitSystem === 'metric') return { height: heightCm };
  const totalInches = Math.round(heightCm / CM_PER_INCH);
  return { height: Math.floor(totalInches / INCHES_PER_FOOT), inches: totalInches % INCHES_PER_FOOT };
}

/** Returns `previousCm` if it is displayed as these amounts: both 165 and 166 cm are 5 ft 5 in. */
export function convertToCm(
  { height, inches = 0 }: HeightAmounts,
  unitSystem: UnitSystem,
  previousCm?: number | null,
): number {
  if (unitSystem === 'metric') return Math.round(height);
  if (previousCm && isEqual(convertFromCm(previousCm, unitSystem), { height, inches })) return previousCm;
  return Math.round((height * INCHES_PER_FOOT + inches) * CM_PER_INCH);
}

export function isUnderweight({ heightCm, weightKg }: Measurements): boolean {
  return weightKg / (heightCm / 100) ** 2 < MIN_HEALTHY_BMI;
}
