import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useUser } from '../../context/AccountContext';
import { useConfirmation } from '../../context/ConfirmationContext';
import { useSaveTargetSettings } from '../../hooks/targets/useTargetSettings';
import { ErrorNotice } from '../shared/ErrorNotice';
import { Notice } from '../ui/Notice';

export function ResetTargetsNotice(): ReactNode {
  const { t } = useTranslation('profile');
  const requestConfirmation = useConfirmation();
  const { mutate, error } = useSaveTargetSettings();
  const overrideCount = Object.keys(useUser().targetOverrides).length;

  async function confirmReset(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('targets.resetAll.title'),
      message: t('targets.resetAll.message'),
      confirmLabel: t('targets.resetAll.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) mutate({ overrides: {} });
  }

  if (overrideCount === 0) return <Notice message={t('targets.hint')} />;
  return (
    <>
      <Notice
        tone="success"
        icon="create-outline"
        message={t('targets.overrides', { count: overrideCount })}
        action={{ label: t('targets.resetAll.action'), onPress: confirmReset }}
      />
      <ErrorNotice error={error} onRetry={() => mutate({ overrides: {} })} />
    </>
  );
}
