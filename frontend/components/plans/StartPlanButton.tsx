import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useStartPlan } from '../../hooks/plans/useStartPlan';
import { ErrorNotice } from '../shared/ErrorNotice';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Layout';

type Props = PropsWithChildren<{ planId: string; isScaled?: boolean; isDisabled?: boolean }>;

/** `children` stand beside the button. */
export function StartPlanButton({ planId, isScaled, isDisabled, children }: Props): ReactNode {
  const { t } = useTranslation('plans');
  const { requestStart, isPending, error } = useStartPlan({ planId, isScaled });
  return (
    <>
      <ErrorNotice error={error} onRetry={requestStart} />
      <Row gap="sm">
        {children}
        <Column isFlexible>
          <Button
            label={t('start.action')}
            isLoading={isPending}
            isDisabled={isDisabled}
            onPress={requestStart}
          />
        </Column>
      </Row>
    </>
  );
}
