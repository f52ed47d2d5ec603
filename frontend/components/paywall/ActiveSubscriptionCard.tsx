import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/shared/useFormatter';
import { EmptyState } from '../shared/EmptyState';
import { Card } from '../ui/Card';

type Props = { expiresAt: string };

export function ActiveSubscriptionCard({ expiresAt }: Props): ReactNode {
  const { t } = useTranslation('paywall');
  const { formatDate } = useFormatter();
  return (
    <Card>
      <EmptyState
        illustration="partyPopper"
        title={t('active.title')}
        message={t('active.message', { date: formatDate(expiresAt, 'medium') })}
      />
    </Card>
  );
}
