import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

export function DataTransferProfileRows(): ReactNode {
  const { t } = useTranslation('dataTransfer');
  const navigation = useNavigation();
  return (
    <>
      <ListRow
        title={t('import.title')}
        leading={<IconTile icon="download-outline" />}
        onPress={() => navigation.navigate('Import')}
      />
      <ListRow
        title={t('export.title')}
        leading={<IconTile icon="share-outline" />}
        onPress={() => navigation.navigate('Export')}
      />
    </>
  );
}
