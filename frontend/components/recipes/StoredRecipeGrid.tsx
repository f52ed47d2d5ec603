import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RecipeGrid } from './RecipeGrid';
import { spacing } from '../../constants/theme';
import { useIsOnline } from '../../context/connectivity';
import { useStoredRecipes } from '../../hooks/recipes/useRecipes';
import { EmptyState } from '../shared/EmptyState';
import { Notice } from '../ui/Notice';

type NoticeProps = { onRetry: () => Promise<unknown> };

/** Offers Retry when the phone has a connection but the server did not answer. */
export function StoredRecipesNotice({ onRetry }: NoticeProps): ReactNode {
  const { t } = useTranslation(['recipes', 'common']);
  const action = useIsOnline() ? { label: t('common:retry'), onPress: onRetry } : undefined;
  return <Notice tone="warning" icon="cloud-offline-outline" message={t('offline.notice')} action={action} />;
}

export function NoStoredRecipes(): ReactNode {
  const { t } = useTranslation('recipes');
  return (
    <EmptyState
      illustration="satelliteAntenna"
      title={t('offline.emptyTitle')}
      message={t('offline.emptyMessage')}
    />
  );
}

export function StoredRecipeGrid({ searchText, onRetry }: NoticeProps & { searchText: string }): ReactNode {
  const recipes = useStoredRecipes(searchText);
  return (
    <>
      <View style={styles.notice}>
        <StoredRecipesNotice onRetry={onRetry} />
      </View>
      <RecipeGrid recipes={recipes} onRefresh={onRetry} emptyState={<NoStoredRecipes />} />
    </>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.page, paddingTop: spacing.gap },
});
