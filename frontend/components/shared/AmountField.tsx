import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
// React Native's own ScrollView loses its gesture to the bottom sheet on Android.
import { ScrollView } from 'react-native-gesture-handler';

import type { Portion } from '../../api/generated';
import { spacing, textVariants } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { getPortionCount, isHouseholdMeasure, listSelectablePortions } from '../../domain/portions';
import { useAmountFormatter } from '../../hooks/log/useAmountFormatter';
import type { AmountInput } from '../../hooks/log/useAmountInput';
import { Chip } from '../ui/Chip';
import { FieldError } from '../ui/Field';
import { IconButton } from '../ui/IconButton';
import { Input } from '../ui/Input';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

const MAX_TEXT_LENGTH = 7;
const CHARACTER_WIDTH = 27;
/** The decimal pad has no "/" for fractions of a cup. */
const FRACTION_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'phone-pad';

type Props = { input: AmountInput; portions: Portion[]; error?: string; onSubmit: () => void };

/** A large number between two step buttons, above the units that it can be in. */
export function AmountField({ input, portions, error, onSubmit }: Props): ReactNode {
  const { t } = useTranslation(['foods', 'common']);
  const styles = useStyles();
  const { formatUnit, formatAmount } = useAmountFormatter();
  const name = t('portion.amount').toLowerCase();

  function getChipLabel(portion: Portion | null): string {
    if (portion === null) return t('portion.grams');
    if (!portions.includes(portion) || !isHouseholdMeasure(portion)) return formatUnit(portion);
    return `${formatUnit(portion)} · ${formatAmount({ grams: portion.grams, portion: null })}`;
  }

  return (
    <Column gap="sm">
      <Row justify="center" gap="page">
        <IconButton
          icon="remove"
          variant="tinted"
          size={44}
          label={t('common:decrease', { name })}
          onPress={() => input.stepCount(-1)}
        />
        <Row gap="xs" justify="center" style={[styles.underline, error !== undefined && styles.invalid]}>
          <Input
            aria-label={t('portion.amount')}
            value={input.text}
            onChangeText={input.changeText}
            onSubmitEditing={onSubmit}
            keyboardType={isHouseholdMeasure(input.amount.portion) ? FRACTION_KEYBOARD : 'decimal-pad'}
            returnKeyType="done"
            selectTextOnFocus
            autoCorrect={false}
            maxLength={MAX_TEXT_LENGTH}
            maxFontSizeMultiplier={1}
            style={[styles.input, { width: Math.max(input.text.length, 1.7) * CHARACTER_WIDTH }]}
          />
          <Text variant="heading" color="secondaryText" numberOfLines={2} style={styles.unit}>
            {formatUnit(input.amount.portion, getPortionCount(input.amount))}
          </Text>
        </Row>
        <IconButton
          icon="add"
          variant="tinted"
          size={44}
          label={t('common:increase', { name })}
          onPress={() => input.stepCount(1)}
        />
      </Row>
      {error !== undefined && (
        <Row justify="center">
          <FieldError message={error} />
        </Row>
      )}
      <ScrollView
        horizontal
        role="radiogroup"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.units}
        contentContainerStyle={styles.unitsContent}
      >
        {[null, ...listSelectablePortions(portions)].map((portion) => (
          <Chip
            key={portion?.name ?? 'grams'}
            role="radio"
            label={getChipLabel(portion)}
            isSelected={portion?.name === input.amount.portion?.name}
            onPress={() => input.selectPortion(portion)}
          />
        ))}
      </ScrollView>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  underline: {
    flexShrink: 1,
    minWidth: 128,
    paddingHorizontal: spacing.xs,
    borderBottomWidth: 2,
    borderBottomColor: colors.accent,
  },
  invalid: { borderBottomColor: colors.high },
  input: {
    padding: 0,
    fontFamily: textVariants.display.fontFamily,
    fontSize: textVariants.display.fontSize,
    textAlign: 'center',
  },
  units: { marginHorizontal: -spacing.page },
  unitsContent: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm, paddingHorizontal: spacing.page },
  unit: { flexShrink: 1, alignSelf: 'flex-end', paddingBottom: spacing.xs },
}));
