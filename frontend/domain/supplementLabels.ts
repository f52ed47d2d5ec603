/** Converts the amounts on a supplement's label. The factors are the NIH Office of Dietary Supplements'. */
import { isAbove, sumLimitedIntake } from './intake';
import { getNutrient, type NutrientAmounts, type NutrientCode, nutrients, sumAmounts } from './nutrients';
import { REPORT_CODES } from './reportSections';
import { getTargetMaximum } from './targets';
import type { DoseUnit, TargetsRead } from '../api/generated';

const MICROGRAMS_PER_UNIT: Record<string, number> = { µg: 1, mg: 1_000, g: 1_000_000 };
/** Catalogue units per IU. Vitamin E uses the factor of its natural form. */
const AMOUNTS_PER_IU: Partial<Record<NutrientCode, number>> = {
  vitamin_a: 0.3,
  retinol: 0.3,
  vitamin_d: 0.025,
  vitamin_e: 0.67,
};
/** Dietary folate equivalents per µg of folic acid that is taken with food. */
const FOLATE_PER_FOLIC_ACID = 1.7;
const OMEGA_3_CODES: NutrientCode[] = ['ala', 'epa', 'dha'];

export type LabelRow = { code: NutrientCode; amount: number; unit: DoseUnit };
/** A row of the editor. Without `amount`, it is blank. */
export type DraftLabelRow = Omit<LabelRow, 'amount'> & { amount?: number };

/** The nutrients that a label can list. Folate is entered as folic acid, the form that has a limit. */
export const LABEL_CODES: NutrientCode[] = nutrients
  .filter(({ group, code }) => ['vitamin', 'mineral', 'form'].includes(group) && code !== 'folate')
  .map(({ code }): NutrientCode => code)
  .concat(OMEGA_3_CODES);

export function listDoseUnits(code: NutrientCode): DoseUnit[] {
  return code in AMOUNTS_PER_IU ? ['µg', 'mg', 'IU'] : ['µg', 'mg'];
}

export function getDefaultDoseUnit(code: NutrientCode): DoseUnit {
  return getNutrient(code).unit === 'µg' ? 'µg' : 'mg';
}

export function listFilledRows(rows: DraftLabelRow[]): LabelRow[] {
  return rows.filter((row): row is LabelRow => row.amount !== undefined);
}

export function convertToCatalogueUnit({ code, amount, unit }: LabelRow): number {
  if (unit !== 'IU')
    return (amount * MICROGRAMS_PER_UNIT[unit]) / MICROGRAMS_PER_UNIT[getNutrient(code).unit];
  const amountPerIu = AMOUNTS_PER_IU[code];
  if (amountPerIu === undefined) throw new Error(`unit IU is not defined for code ${code}`);
  return amount * amountPerIu;
}

/** A form also counts towards the nutrient that it belongs to. */
function convertLabelRow(row: LabelRow): NutrientAmounts {
  const amount = convertToCatalogueUnit(row);
  if (row.code === 'retinol') return { retinol: amount, vitamin_a: amount };
  if (row.code === 'folic_acid') return { folic_acid: amount, folate: amount * FOLATE_PER_FOLIC_ACID };
  return { [row.code]: amount };
}

export function calculateDoseNutrients(rows: LabelRow[]): NutrientAmounts {
  return sumAmounts(rows.map(convertLabelRow));
}

/** Lists the nutrients of which one dose alone exceeds the daily maximum, often because of a wrong unit. */
export function listExcessiveCodes(rows: LabelRow[], targets: TargetsRead): NutrientCode[] {
  const dose = { nutrients: calculateDoseNutrients(rows), isSupplement: true };
  return REPORT_CODES.filter((code) =>
    isAbove(sumLimitedIntake([dose], code), getTargetMaximum(targets, code)),
  );
}
