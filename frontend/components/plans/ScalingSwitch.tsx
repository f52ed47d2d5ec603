import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useTargetKcalText } from '../../hooks/plans/useTargetKcalText';
import { SwitchRow } from '../ui/SwitchRow';

type Props = { value: boolean; onChange: (value: boolean) => void };

export function ScalingSwitch(props: Props): ReactNode {
  const { t } = useTranslation('plans');
  return <SwitchRow title={t('start.scale')} subtitle={useTargetKcalText()} {...props} />;
}
