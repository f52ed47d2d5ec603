import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import { Card } from '../ui/Card';

type Props = { title: string; message: string };

/** Stands for content that needs a subscription. The Paywall returns to this screen after a purchase. */
export function UpgradePanel({ title, message }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card>
      <EmptyState
        illustration="locked"
        title={title}
        message={message}
        action={{ label: t('unlock'), onPress: () => navigation.navigate('Paywall') }}
      />
    </Card>
  );
}
