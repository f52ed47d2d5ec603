import { B12_WEEKLY_DOSE_UG } from './b12Week';
import type { NutrientCode } from './nutrients';
import { type DraftLabelRow, getDefaultDoseUnit } from './supplementLabels';
import type { ScheduleType } from './supplementSchedule';
import type { SupplementKind } from '../api/generated';

export const MAX_SUPPLEMENT_COUNT = 20;
export const B12_DOSES_UG: Record<ScheduleType, number> = { daily: 25, weekly: B12_WEEKLY_DOSE_UG };

const MULTIVITAMIN_CODES: NutrientCode[] = [
  'b12',
  'vitamin_d',
  'iodine',
  'selenium',
  'riboflavin',
  'vitamin_b6',
  'folic_acid',
  'iron',
  'zinc',
];

/** The rows with which the editor starts. The amounts are common label strengths, not advice. */
export const SUPPLEMENT_PRESETS: Record<SupplementKind, DraftLabelRow[]> = {
  b12: [{ code: 'b12', amount: B12_DOSES_UG.daily, unit: 'µg' }],
  vitamin_d: [{ code: 'vitamin_d', amount: 1000, unit: 'IU' }],
  iodine: [{ code: 'iodine', amount: 150, unit: 'µg' }],
  algae_oil: [
    { code: 'dha', amount: 250, unit: 'mg' },
    { code: 'epa', unit: 'mg' },
  ],
  iron: [{ code: 'iron', amount: 14, unit: 'mg' }],
  multivitamin: MULTIVITAMIN_CODES.map((code) => ({ code, unit: getDefaultDoseUnit(code) })),
  other: [],
};

export const SUPPLEMENT_KINDS = Object.keys(SUPPLEMENT_PRESETS) as SupplementKind[];
