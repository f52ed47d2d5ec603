import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { Button } from 'frontend/components/ui/Button';
import { Sheet } from 'frontend/components/ui/Sheet';
import { fontFamilies, radii, spacing } from 'frontend/constants/theme';
import { useTheme } from 'frontend/context/ThemeContext';
import type { DateTimePickerProps } from 'frontend/services/platform';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';

const INPUT_PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function DateTimePicker({
  mode,
  title,
  value,
  minimumDate,
  maximumDate,
  onSelect,
  onCancel,
}: DateTimePickerProps): ReactNode {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const inputRef = useRef<HTMLInputElement>(null);
  const pattern = INPUT_PATTERNS[mode];

  function confirmValue(): void {
    if (inputRef.current?.reportValidity()) onSelect(parse(inputRef.current.value, pattern, value));
  }

  return (
    <Sheet title={title} onClose={onCancel}>
      <input
        ref={inputRef}
        required
        type={mode}
        aria-label={title}
        defaultValue={format(value, pattern)}
        min={mode === 'date' && minimumDate ? format(minimumDate, pattern) : undefined}
        max={mode === 'date' && maximumDate ? format(maximumDate, pattern) : undefined}
        style={{
          padding: spacing.page,
          border: 'none',
          borderRadius: radii.field,
          background: colors.track,
          color: colors.text,
          colorScheme: isDark ? 'dark' : 'light',
          fontFamily: fontFamilies.medium,
          fontSize: 17,
        }}
      />
      <Button label={t('done')} onPress={confirmValue} />
    </Sheet>
  );
}
