import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { NativeViewGestureHandler } from 'react-native-gesture-handler';

import { Button } from '../components/ui/Button';
import { Sheet } from '../components/ui/Sheet';
import { useTheme } from '../context/ThemeContext';
import { useFormatter } from '../hooks/shared/useFormatter';
import type { DateTimePickerProps } from '../services/platform';

const MONDAY = 1;
/** Like the rest of the app, these locales have a 24-hour clock and weeks that start on Monday. */
const IOS_LOCALES = { en: 'en-GB', es: 'es-ES' };

/** Android's picker is a system dialog. The library advises its imperative API, which a render cannot reopen. */
function AndroidPicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  onSelect,
  onCancel,
}: DateTimePickerProps): ReactNode {
  const getDates = useEffectEvent(() => ({ value, minimumDate, maximumDate }));
  const selectDate = useEffectEvent(onSelect);
  const cancelSelection = useEffectEvent(onCancel);

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getDates(),
      mode,
      is24Hour: true,
      firstDayOfWeek: MONDAY,
      onValueChange: (_event, date) => selectDate(date),
      onDismiss: () => cancelSelection(),
      // The parent must unmount the picker before it can open it again.
      onError: () => cancelSelection(),
    });
  }, [mode]);
  return null;
}

/** The iOS picker is a view that reports every movement, so a sheet holds it until the user confirms. */
function IosPicker({
  mode,
  title,
  value,
  minimumDate,
  maximumDate,
  onSelect,
  onCancel,
}: DateTimePickerProps): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const { colors, isDark } = useTheme();
  const [draftValue, setDraftValue] = useState(value);
  return (
    <Sheet title={title} onClose={onCancel}>
      <NativeViewGestureHandler disallowInterruption>
        <View collapsable={false} style={styles.picker}>
          <NativePicker
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            value={draftValue}
            minimumDate={minimumDate}
            maximumDate={maximumDate}
            locale={IOS_LOCALES[language]}
            accentColor={colors.link}
            themeVariant={isDark ? 'dark' : 'light'}
            onValueChange={(_event, date) => setDraftValue(date)}
          />
        </View>
      </NativeViewGestureHandler>
      <Button label={t('done')} onPress={() => onSelect(draftValue)} />
    </Sheet>
  );
}

export const DateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;

const styles = StyleSheet.create({
  picker: { alignItems: 'center' },
});
