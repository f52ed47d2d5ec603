import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getNutrient, MACRO_CODES, type NutrientAmounts } from '../../domain/nutrients';
import { useFormatter } from '../../hooks/shared/useFormatter';
import { MacroTiles } from '../shared/MacroTiles';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';

type Props = { amounts: NutrientAmounts; incompleteCodes: string[] };

export function ServingMacros({ amounts, incompleteCodes }: Props): ReactNode {
  const { t } = useTranslation('recipes');
  const { getName } = useFormatter();
  const incompleteNames = MACRO_CODES.filter((code) => code in amounts && incompleteCodes.includes(code)).map(
    (code) => getName(getNutrient(code)).toLowerCase(),
  );
  return (
    <Column gap="sm">
      <MacroTiles amounts={amounts} />
      {incompleteNames.length > 0 && (
        <Text variant="caption" color="secondaryText">
          {t('detail.incompleteMacros', { names: incompleteNames.join(', '), count: incompleteNames.length })}
        </Text>
      )}
    </Column>
  );
}
