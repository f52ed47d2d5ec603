import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../ui/Notice';

export function LearnCredits(): ReactNode {
  const { t } = useTranslation('learn');
  return <Notice message={t('credits')} />;
}
