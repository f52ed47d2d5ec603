import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FavouriteButton } from './FavouriteButton';
import type { RecipeSummary } from '../../api/generated';
import { shadows, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { useRecipeLabels } from '../../hooks/recipes/useRecipeLabels';
import { ServerImage } from '../shared/ServerImage';
import { Column, Row } from '../ui/Layout';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export function RecipeCard({ recipe }: { recipe: RecipeSummary }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatTimeAndKcal } = useRecipeLabels();
  return (
    <View style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('RecipeDetail', { recipeId: recipe.id })}
        style={styles.button}
      >
        <ServerImage path={recipe.thumbnailUrl} transition={150} style={styles.cover} />
        <Column gap="xs" style={styles.text}>
          <Text variant="strong" numberOfLines={2}>
            {recipe.title}
          </Text>
          <Text variant="caption" color="secondaryText">
            {formatTimeAndKcal(recipe)}
          </Text>
        </Column>
      </Touchable>
      <View style={styles.favourite}>
        <FavouriteButton recipe={recipe} size={30} />
      </View>
    </View>
  );
}

export function RecipeGridSkeleton(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const card = (
    <Column isFlexible style={styles.card}>
      <View style={styles.cover} />
      <Column gap="sm" style={styles.text}>
        <Skeleton height={14} />
        <Skeleton width="70%" height={14} />
        <Skeleton width="50%" height={12} />
      </Column>
    </Column>
  );
  return (
    <Column gap="gap" accessible role="progressbar" aria-label={t('loading')}>
      {[0, 1, 2].map((rowIndex) => (
        <Row key={rowIndex}>
          {card}
          {card}
        </Row>
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexGrow: 1,
    overflow: 'hidden',
    borderRadius: 20,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  button: { flexGrow: 1 },
  cover: { aspectRatio: 7 / 6, backgroundColor: colors.track },
  text: { flexGrow: 1, justifyContent: 'space-between', padding: spacing.gap, paddingTop: spacing.sm },
  favourite: { position: 'absolute', top: 1, right: 1 },
}));
