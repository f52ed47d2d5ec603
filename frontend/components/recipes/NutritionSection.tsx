import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { RecipeRead } from '../../api/generated';
import { spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { getNutrient, nutrients } from '../../domain/nutrients';
import { useFormatter } from '../../hooks/shared/useFormatter';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

const KEY_NUTRIENTS = (['fibre', 'b12', 'iron', 'calcium', 'zinc', 'ala', 'sodium'] as const).map(
  getNutrient,
);
const ALL_NUTRIENTS = nutrients.filter((nutrient) => nutrient.group !== 'form');

export function NutritionSection({ recipe }: { recipe: RecipeRead }): ReactNode {
  const { t } = useTranslation('recipes');
  const styles = useStyles();
  const { getName, formatNutrient } = useFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const { perServing } = recipe;
  const { unknownKcalShares = {} } = recipe.food;
  const shownNutrients = (isExpanded ? ALL_NUTRIENTS : KEY_NUTRIENTS).filter(
    ({ code }) => code in perServing,
  );
  const incompleteNutrients = shownNutrients.filter(
    ({ code }) =>
      code in unknownKcalShares && formatNutrient(code, perServing[code]) !== formatNutrient(code, 0),
  );

  return (
    <Column>
      <Text variant="heading" role="heading" style={styles.heading}>
        {t('nutrition')}
      </Text>
      {shownNutrients.map((nutrient) => (
        <Row key={nutrient.code} accessible gap="sm" style={styles.row}>
          <Column isFlexible>
            <Text>{getName(nutrient)}</Text>
          </Column>
          {incompleteNutrients.includes(nutrient) && <Text color="secondaryText">{t('detail.atLeast')}</Text>}
          <Text variant="strong">{formatNutrient(nutrient.code, perServing[nutrient.code])}</Text>
        </Row>
      ))}
      <Button
        isCompact
        variant="plain"
        icon={isExpanded ? 'chevron-up' : 'chevron-down'}
        label={t(isExpanded ? 'detail.showFewer' : 'detail.showAll')}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      <Text variant="caption" color="secondaryText">
        {incompleteNutrients.length > 0 && `${t('detail.atLeastNote')} `}
        {t('detail.nutritionNote')} {recipe.isBundled && t('detail.bundledNote')}
      </Text>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  heading: { paddingVertical: spacing.sm },
  row: { paddingVertical: spacing.sm + 1, borderBottomWidth: 1, borderBottomColor: colors.track },
}));
