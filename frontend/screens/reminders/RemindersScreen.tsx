import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ReminderCards } from '../../components/reminders/ReminderCards';
import { QueryState } from '../../components/shared/QueryState';
import { Screen } from '../../components/shared/Screen';
import { Text } from '../../components/ui/Text';
import { useReminderSettings } from '../../hooks/reminders/useReminderSettings';

export function RemindersScreen(): ReactNode {
  const { t } = useTranslation('supplements');
  const query = useReminderSettings();
  return (
    <Screen title={t('reminders.title')}>
      <QueryState query={query}>{(settings) => <ReminderCards settings={settings} />}</QueryState>
      <Text variant="caption" color="secondaryText" align="center">
        {t('reminders.footnote')}
      </Text>
    </Screen>
  );
}
