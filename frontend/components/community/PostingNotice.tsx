import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useMySuspension } from '../../hooks/community/useSuspensions';
import { useFormatter } from '../../hooks/shared/useFormatter';
import { OfflineBanner } from '../shared/OfflineBanner';
import { Notice } from '../ui/Notice';

/** Says why the member cannot post: a suspension, or no connection. */
export function PostingNotice(): ReactNode {
  const { t } = useTranslation('community');
  const { formatDate } = useFormatter();
  const suspension = useMySuspension();
  if (suspension === null) return <OfflineBanner message={t('post.offline')} />;
  const date = `${formatDate(suspension.endsAt, 'medium')}, ${formatDate(suspension.endsAt, 'time')}`;
  return (
    <Notice
      tone="warning"
      icon="hourglass-outline"
      message={t('suspensions.notice', { date, reason: suspension.reason })}
    />
  );
}
