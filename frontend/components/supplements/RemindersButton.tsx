import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../ui/IconButton';

export function RemindersButton(): ReactNode {
  const { t } = useTranslation('supplements');
  const navigation = useNavigation();
  return (
    <IconButton
      icon="notifications-outline"
      label={t('reminders.title')}
      onPress={() => navigation.navigate('Reminders')}
    />
  );
}
