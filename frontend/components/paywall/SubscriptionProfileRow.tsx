import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useUser } from '../../context/AccountContext';
import { Badge } from '../ui/Badge';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

export function SubscriptionProfileRow(): ReactNode {
  const { t } = useTranslation('paywall');
  const { isSubscriber } = useUser();
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<IconTile icon="sparkles" tone="warning" />}
      title={t('title')}
      subtitle={isSubscriber ? undefined : t('summary')}
      trailing={isSubscriber ? <Badge label={t('active.badge')} /> : undefined}
      onPress={() => navigation.navigate('Paywall')}
    />
  );
}
