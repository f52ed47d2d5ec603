import lowerFirst from 'lodash/lowerFirst';
import partition from 'lodash/partition';
import upperFirst from 'lodash/upperFirst';
import { useTranslation } from 'react-i18next';

import type { CoverageRead } from '../../api/generated';
import { getNutrient, type NutrientCode } from '../../domain/nutrients';
import { useFormatter } from '../shared/useFormatter';

/** A nutrient at this share of its minimum or more is only "a little" short. */
const NEARLY_MET_RATIO = 0.8;

type Sentence = 'nearlyMet' | 'unmet' | 'supplemented' | 'needsSupplement' | 'exceeded';
/** A text is empty when it does not apply. */
type CoverageTexts = { shortfallText: string; supplementText: string; excessText: string };

export function useCoverageTexts(coverage: CoverageRead): CoverageTexts {
  const { t } = useTranslation('plans', { keyPrefix: 'coverage' });
  const { getName } = useFormatter();

  function formatSentence(sentence: Sentence, nutrients: { code: string }[]): string {
    if (nutrients.length === 0) return '';
    const names = nutrients.map(({ code }) =>
      code === 'b12' ? 'B12' : lowerFirst(getName(getNutrient(code as NutrientCode))),
    );
    const list =
      names.length === 1 ? names[0] : t('list', { first: names.slice(0, -1).join(', '), last: names.at(-1) });
    return upperFirst(t(sentence, { names: list, count: names.length }));
  }

  const unmet = [...coverage.macros, ...coverage.foodNutrients].filter((nutrient) => !nutrient.isMet);
  const isNearlyMet = unmet.every(({ amount, minimum }) => amount >= minimum * NEARLY_MET_RATIO);
  const [supplemented, unsupplemented] = partition(
    coverage.supplementNutrients,
    (nutrient) => nutrient.isMet && nutrient.supplementAmount > 0,
  );

  return {
    shortfallText: formatSentence(isNearlyMet ? 'nearlyMet' : 'unmet', unmet),
    supplementText:
      `${formatSentence('supplemented', supplemented)} ${formatSentence('needsSupplement', unsupplemented)}`.trim(),
    excessText: formatSentence(
      'exceeded',
      coverage.exceededCodes.map((code) => ({ code })),
    ),
  };
}
