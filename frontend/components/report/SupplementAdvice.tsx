import { useNavigation } from '@react-navigation/native';
import lowerFirst from 'lodash/lowerFirst';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SUPPLEMENT_DEPENDENT_CODES } from '../../domain/deficits';
import { getNutrient, type NutrientAmounts } from '../../domain/nutrients';
import { useFormatter } from '../../hooks/shared/useFormatter';
import { Notice } from '../ui/Notice';

const NO_BREAK_SPACE = '\u00a0';

type Props = { deficits: NutrientAmounts };

/** Says which of the `deficits` food alone cannot close. */
export function SupplementAdvice({ deficits }: Props): ReactNode {
  const { t } = useTranslation('report');
  const { getName } = useFormatter();
  const navigation = useNavigation();
  const codes = SUPPLEMENT_DEPENDENT_CODES.filter((code) => code in deficits);
  if (codes.length === 0) return null;

  const subject = codes.length === 1 ? codes[0] : 'several';
  const names = codes
    .map((code) => lowerFirst(getName(getNutrient(code))).replace(' ', NO_BREAK_SPACE))
    .join(', ');

  function openSetup(): void {
    if (subject === 'several') navigation.navigate('Supplements');
    else navigation.navigate('SupplementEditor', { kind: subject });
  }

  return (
    <Notice
      tone="b12"
      message={t(`suggestions.supplementAdvice.${subject}`, { names })}
      action={{ label: t('suggestions.addSupplement'), onPress: openSetup }}
    />
  );
}
