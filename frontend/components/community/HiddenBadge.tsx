import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../ui/Badge';

export function HiddenBadge(): ReactNode {
  const { t } = useTranslation('community');
  return <Badge isSmall tone="warning" icon="eye-off-outline" label={t('post.hidden')} />;
}
