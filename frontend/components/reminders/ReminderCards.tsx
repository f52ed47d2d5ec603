import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ReminderRow } from './ReminderRow';
import type { Meal } from '../../api/generated';
import { useServices } from '../../context/ServicesContext';
import { MEALS } from '../../domain/logDays';
import {
  getReminderSetting,
  listReminders,
  MAX_REMINDER_COUNT,
  type ReminderSettings,
} from '../../domain/reminders';
import { useNotificationPermission, useReminderEditor } from '../../hooks/reminders/useReminderSettings';
import { useSupplementFormatter } from '../../hooks/supplements/useSupplementFormatter';
import { useSupplements } from '../../hooks/supplements/useSupplements';
import { FoodThumbnail } from '../shared/FoodThumbnail';
import { SupplementThumbnail } from '../shared/SupplementThumbnail';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';

const MEAL_THUMBNAILS: Record<Meal, string> = {
  breakfast: 'bowl',
  lunch: 'falafel',
  dinner: 'pasta',
  snack: 'apple',
};

type Props = { settings: ReminderSettings };

export function ReminderCards({ settings }: Props): ReactNode {
  const { t } = useTranslation(['supplements', 'common']);
  const { formatSchedule } = useSupplementFormatter();
  const { openSettings } = useServices();
  const navigation = useNavigation();
  const supplements = useSupplements().items;
  const hasPermission = useNotificationPermission();
  const { saveSetting, wasRefused } = useReminderEditor();
  const reminderCount = listReminders(settings, supplements).length;

  return (
    <>
      {hasPermission === false && (wasRefused || reminderCount > 0) && (
        <Notice
          tone="warning"
          icon="notifications-off-outline"
          message={t('reminders.permissionDenied')}
          action={{ label: t('common:openSettings'), onPress: openSettings }}
        />
      )}
      {reminderCount > MAX_REMINDER_COUNT && <Notice tone="warning" message={t('reminders.limitExceeded')} />}
      <Card isList title={t('title')}>
        {supplements.map((supplement) => (
          <ReminderRow
            key={supplement.id}
            title={supplement.name}
            subtitle={formatSchedule(supplement)}
            leading={<SupplementThumbnail kind={supplement.kind} />}
            setting={getReminderSetting(settings, supplement.id)}
            onChange={(setting) => saveSetting({ subject: supplement.id, setting })}
          />
        ))}
        {supplements.length === 0 && (
          <ListRow
            title={t('add')}
            subtitle={t('reminders.noSupplements')}
            leading={<SupplementThumbnail />}
            onPress={() => navigation.navigate('Supplements', undefined, { pop: true })}
          />
        )}
      </Card>
      <Card isList title={t('reminders.meals')}>
        {MEALS.map((meal) => (
          <ReminderRow
            key={meal}
            title={t(`common:meals.${meal}`)}
            leading={<FoodThumbnail thumbnail={MEAL_THUMBNAILS[meal]} />}
            setting={getReminderSetting(settings, meal)}
            onChange={(setting) => saveSetting({ subject: meal, setting })}
          />
        ))}
      </Card>
    </>
  );
}
