import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MarkdownText } from './MarkdownText';
import { useOpenLink } from '../../hooks/learn/useLearnNavigation';
import { Card } from '../ui/Card';

type Props = { sources: string };

export function CourseSourcesCard({ sources }: Props): ReactNode {
  const { t } = useTranslation('learn');
  const openLink = useOpenLink([]);
  if (sources === '') return null;
  return (
    <Card isList title={t('sources')}>
      <MarkdownText isSmall markdown={sources} onLinkPress={openLink} />
    </Card>
  );
}
