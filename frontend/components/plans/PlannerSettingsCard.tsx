import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DayCountRow } from './DayCountRow';
import { usePlannerSettings } from '../../hooks/plans/usePersonalPlan';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { Select } from '../ui/Select';
import { SwitchRow } from '../ui/SwitchRow';

const MAX_DAY_COUNT = 14;
const MINUTE_LIMITS = [15, 20, 30, 45, 60];
const NO_LIMIT = Infinity;

export function PlannerSettingsCard(): ReactNode {
  const { t } = useTranslation('plans', { keyPrefix: 'planner' });
  const [settings, updateSettings] = usePlannerSettings();
  const timeOptions = [
    { value: NO_LIMIT, label: t('anyTime') },
    ...MINUTE_LIMITS.map((minutes) => ({ value: minutes, label: t('maxMinutes', { minutes }) })),
  ];
  return (
    <Card isList>
      <DayCountRow
        value={settings.dayCount}
        max={MAX_DAY_COUNT}
        onChange={(dayCount) => updateSettings({ dayCount })}
      />
      <Divider />
      <ListRow
        title={t('time')}
        action={
          <Select
            label={t('time')}
            options={timeOptions}
            value={settings.maxMinutes ?? NO_LIMIT}
            onChange={(minutes) => updateSettings({ maxMinutes: minutes === NO_LIMIT ? null : minutes })}
          />
        }
      />
      <Divider />
      <SwitchRow
        title={t('leftovers')}
        subtitle={t('leftoversHint')}
        value={settings.hasLeftovers}
        onChange={(hasLeftovers) => updateSettings({ hasLeftovers })}
      />
      <Divider />
      <SwitchRow
        title={t('supplements')}
        subtitle={t('supplementsHint')}
        value={settings.countsSupplements}
        onChange={(countsSupplements) => updateSettings({ countsSupplements })}
      />
    </Card>
  );
}
