import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { EnrolmentRead } from '../../api/generated';
import { useEnrolment } from '../../hooks/plans/useEnrolment';
import { EmptyState } from '../shared/EmptyState';
import { QueryState } from '../shared/QueryState';

type Props = { children: (enrolment: EnrolmentRead) => ReactNode };

/** Renders `children` while a plan is active. A plan can end while its screen is open. */
export function ActivePlanState({ children }: Props): ReactNode {
  const { t } = useTranslation('plans');
  const navigation = useNavigation();
  return (
    <QueryState query={useEnrolment()}>
      {(enrolment) =>
        enrolment?.state === 'active' ? (
          children(enrolment)
        ) : (
          <EmptyState
            illustration="calendar"
            title={t('active.ended')}
            action={{ label: t('active.choose'), onPress: navigation.goBack }}
          />
        )
      }
    </QueryState>
  );
}
