import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LibraryManager } from '../../components/recipes/LibraryManager';
import { Screen } from '../../components/shared/Screen';
import { IconButton } from '../../components/ui/IconButton';

export function RecipeLibraryScreen(): ReactNode {
  const { t } = useTranslation('moderation');
  const navigation = useNavigation();
  const createButton = (
    <IconButton
      icon="add"
      variant="tinted"
      label={t('library.create')}
      onPress={() => navigation.navigate('RecipeEditor', { origin: 'library' })}
    />
  );
  return (
    <Screen isScrollable={false} title={t('library.title')} headerAction={createButton}>
      <LibraryManager />
    </Screen>
  );
}
