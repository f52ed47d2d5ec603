import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useUser } from '../../context/AccountContext';
import { useSaveTargetSettings } from '../../hooks/targets/useTargetSettings';
import { ErrorNotice } from '../shared/ErrorNotice';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { SwitchRow } from '../ui/SwitchRow';

export function IronFactorCard(): ReactNode {
  const { t } = useTranslation('profile');
  const { hasIronFactor, targetOverrides } = useUser();
  const { mutate, variables, isPending, error } = useSaveTargetSettings();
  return (
    <Card>
      <SwitchRow
        title={t('targets.iron.title')}
        subtitle={t('targets.iron.description')}
        value={isPending ? Boolean(variables.hasIronFactor) : hasIronFactor}
        onChange={(isOn) => mutate({ hasIronFactor: isOn })}
      />
      {'iron' in targetOverrides && <Notice message={t('targets.iron.overridden')} />}
      {error && <ErrorNotice error={error} onRetry={() => mutate(variables)} />}
    </Card>
  );
}
