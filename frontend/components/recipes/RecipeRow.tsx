import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { RecipeSummary } from '../../api/generated';
import { radii, spacing } from '../../constants/theme';
import { useRecipeLabels } from '../../hooks/recipes/useRecipeLabels';
import { ServerImage } from '../shared/ServerImage';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

type Props = PropsWithChildren<{
  recipe: RecipeSummary;
  /** Replaces the time and kcal. */
  subtitle?: string;
  badge?: ReactNode;
  onPress: () => void;
}>;

export function RecipeRow({ recipe, subtitle, badge, onPress, children }: Props): ReactNode {
  const { formatTimeAndKcal } = useRecipeLabels();
  return (
    <Touchable onPress={onPress}>
      <Card style={styles.card}>
        <Row>
          <ServerImage path={recipe.thumbnailUrl} style={styles.picture} />
          <Column isFlexible gap="xs" style={styles.text}>
            <Text variant="strong" numberOfLines={2}>
              {recipe.title}
            </Text>
            <Text variant="caption" color="secondaryText">
              {subtitle ?? formatTimeAndKcal(recipe)}
            </Text>
            {badge}
          </Column>
          <Icon name="chevron-forward" size={18} color="neutral" />
        </Row>
        {children}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.gap },
  picture: { width: 76, height: 76, borderRadius: radii.button },
  text: { alignItems: 'flex-start' },
});
