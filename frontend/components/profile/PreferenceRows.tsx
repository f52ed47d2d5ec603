import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Language } from '../../api/generated';
import { useUser } from '../../context/AccountContext';
import { type ThemePreference, useTheme } from '../../context/ThemeContext';
import { UNIT_SYSTEMS } from '../../domain/bodyMeasurements';
import { useProfileActions } from '../../hooks/profile/useProfileActions';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import type { Option } from '../ui/SegmentedControl';
import { Select } from '../ui/Select';

const THEMES: ThemePreference[] = ['system', 'light', 'dark'];
// Each language is named in itself, so that anyone can find their own.
const LANGUAGE_OPTIONS: Option<Language>[] = [
  { value: 'en', label: 'English' },
  { value: 'es', label: 'Español' },
];

type RowProps<Value> = {
  icon: IconName;
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

function PreferenceRow<Value>({ icon, ...selectProps }: RowProps<Value>): ReactNode {
  return (
    <ListRow
      leading={<IconTile icon={icon} />}
      title={selectProps.label}
      action={<Select {...selectProps} />}
    />
  );
}

export function PreferenceRows(): ReactNode {
  const { t } = useTranslation('profile');
  const user = useUser();
  const theme = useTheme();
  const { savePreferences } = useProfileActions();
  return (
    <>
      <PreferenceRow
        icon="resize-outline"
        label={t('preferences.units')}
        options={UNIT_SYSTEMS.map((value) => ({ value, label: t(`unitSystems.${value}`) }))}
        value={user.unitSystem}
        onChange={(unitSystem) => savePreferences({ unitSystem })}
      />
      <PreferenceRow
        icon="language-outline"
        label={t('preferences.language')}
        options={LANGUAGE_OPTIONS}
        value={user.language}
        onChange={(language) => savePreferences({ language })}
      />
      <PreferenceRow
        icon="contrast-outline"
        label={t('preferences.theme')}
        options={THEMES.map((value) => ({ value, label: t(`themes.${value}`) }))}
        value={theme.preference}
        onChange={theme.savePreference}
      />
    </>
  );
}
