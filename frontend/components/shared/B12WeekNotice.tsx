import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { B12Week } from '../../domain/b12Week';
import { Notice } from '../ui/Notice';

type Props = { week: B12Week };

export function B12WeekNotice({ week: { status, metDayCount } }: Props): ReactNode {
  const { t } = useTranslation('supplements');
  const isWarning = status === 'insufficient';
  return (
    <Notice
      tone={isWarning ? 'warning' : 'b12'}
      icon={isWarning ? 'alert-circle-outline' : 'checkmark-circle-outline'}
      message={t(`b12.weekStatuses.${status}`, { metDayCount })}
    />
  );
}
