import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import SelectDropdown from 'react-native-select-dropdown';

import { ChipSurface } from './Chip';
import { Icon } from './Icon';
import type { Option } from './SegmentedControl';
import { Text } from './Text';
import { MIN_TOUCH_SIZE, radii, shadows, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';

type Props<Value> = {
  /** Names the control, and is its text while `value` is null. */
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Fills the chip when a value is chosen. */
  isFilter?: boolean;
};

/** A chip that opens a dropdown. */
export function Select<Value>({ label, options, value, onChange, isFilter }: Props<Value>): ReactNode {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const selectedOption = value === null ? undefined : options.find((option) => option.value === value);
  // SelectDropdown moves the props and children of each rendered View onto its own touchable.
  return (
    <SelectDropdown
      data={options}
      onSelect={(option: Option<Value>) => onChange(option.value)}
      statusBarTranslucent
      disableAutoScroll
      dropdownStyle={{ ...styles.dropdown, width: width - 2 * spacing.page }}
      renderButton={() => (
        <View
          accessibilityRole="button"
          accessibilityLabel={selectedOption ? `${label}: ${selectedOption.label}` : label}
          style={styles.button}
        >
          <ChipSurface
            label={selectedOption?.label ?? label}
            isSelected={isFilter && value !== null}
            trailingIcon="chevron-down"
          />
        </View>
      )}
      renderItem={(option: Option<Value>) => (
        <View accessibilityRole="menuitem" style={styles.option}>
          <Text color={option.value === value ? 'link' : 'text'} style={styles.optionLabel}>
            {option.label}
          </Text>
          {option.value === value && <Icon name="checkmark" color="link" />}
        </View>
      )}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', flexShrink: 1 },
  dropdown: {
    left: spacing.page,
    borderRadius: radii.button,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  option: { flexDirection: 'row', alignItems: 'center', minHeight: 50, paddingHorizontal: spacing.page },
  optionLabel: { flex: 1 },
}));
