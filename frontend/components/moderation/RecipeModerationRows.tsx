import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePendingRecipeCount } from '../../hooks/moderation/useRecipeModeration';
import { Badge } from '../ui/Badge';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

export function RecipeModerationRows(): ReactNode {
  const { t } = useTranslation('moderation');
  const navigation = useNavigation();
  const pendingCount = usePendingRecipeCount();
  return (
    <>
      <ListRow
        title={t('queue.title')}
        subtitle={t('queue.subtitle')}
        leading={<IconTile icon="file-tray-outline" />}
        trailing={pendingCount ? <Badge isSmall tone="warning" label={String(pendingCount)} /> : undefined}
        onPress={() => navigation.navigate('RecipeQueue')}
      />
      <ListRow
        title={t('library.title')}
        subtitle={t('library.subtitle')}
        leading={<IconTile icon="restaurant-outline" />}
        onPress={() => navigation.navigate('RecipeLibrary')}
      />
    </>
  );
}
