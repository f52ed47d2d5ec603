import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

export function AuditLogRow(): ReactNode {
  const { t } = useTranslation('moderation');
  const navigation = useNavigation();
  return (
    <ListRow
      title={t('audit.title')}
      subtitle={t('audit.subtitle')}
      leading={<IconTile icon="time-outline" tone="neutral" />}
      onPress={() => navigation.navigate('AuditLog')}
    />
  );
}
