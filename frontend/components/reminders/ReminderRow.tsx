import { set } from 'date-fns/set';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import type { ReminderSetting } from '../../domain/reminders';
import { useFormatter } from '../../hooks/shared/useFormatter';
import { Button } from '../ui/Button';
import { SwitchRow } from '../ui/SwitchRow';

/** A day without a clock change, on which every time of day exists. */
const REFERENCE_DAY = new Date(2024, 0, 1);

type Props = {
  title: string;
  subtitle?: string;
  leading: ReactNode;
  setting: ReminderSetting;
  onChange: (setting: ReminderSetting) => void;
};

export function ReminderRow({ setting, onChange, ...rowProps }: Props): ReactNode {
  const { t } = useTranslation('supplements');
  const { formatDate } = useFormatter();
  const { DateTimePicker } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const time = set(REFERENCE_DAY, { hours: setting.hour, minutes: setting.minute });
  const timeText = formatDate(time, 'time');

  function selectTime(selectedTime: Date): void {
    setIsPickerOpen(false);
    onChange({ ...setting, hour: selectedTime.getHours(), minute: selectedTime.getMinutes() });
  }

  return (
    <>
      <SwitchRow
        {...rowProps}
        value={setting.isEnabled}
        onChange={(isEnabled) => onChange({ ...setting, isEnabled })}
      />
      {setting.isEnabled && (
        <Button
          isCompact
          variant="tinted"
          icon="time-outline"
          label={timeText}
          accessibilityLabel={t('reminders.changeTime', { name: rowProps.title, time: timeText })}
          onPress={() => setIsPickerOpen(true)}
          style={styles.time}
        />
      )}
      {isPickerOpen && (
        <DateTimePicker
          mode="time"
          title={rowProps.title}
          value={time}
          onSelect={selectTime}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  time: { alignSelf: 'flex-start', marginStart: 54, marginTop: -6 },
});
