import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../ui/Badge';

export function LoggedBadge(): ReactNode {
  const { t } = useTranslation('plans');
  return <Badge isSmall tone="neutral" icon="checkmark" label={t('log.logged')} />;
}
