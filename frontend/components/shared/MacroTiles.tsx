import type { ReactNode } from 'react';

import { radii, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { getNutrient, MACRO_CODES, type NutrientAmounts } from '../../domain/nutrients';
import { useFormatter } from '../../hooks/shared/useFormatter';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

const UNKNOWN_AMOUNT = '–';

type Props = { amounts: NutrientAmounts };

/** kcal, protein, carbohydrate and fat, side by side on a card or sheet. */
export function MacroTiles({ amounts }: Props): ReactNode {
  const styles = useStyles();
  const { formatNumber, formatNutrient, getName } = useFormatter();
  const tiles = [
    {
      label: 'kcal',
      color: 'text' as const,
      text: amounts.kcal === undefined ? UNKNOWN_AMOUNT : formatNumber(amounts.kcal, 0),
    },
    ...MACRO_CODES.map((code) => ({
      label: getName(getNutrient(code)),
      color: `${code}Text` as const,
      text: amounts[code] === undefined ? UNKNOWN_AMOUNT : formatNutrient(code, amounts[code]),
    })),
  ];
  return (
    <Row gap="sm">
      {tiles.map(({ label, color, text }) => (
        <Column key={label} isFlexible accessible aria-label={`${text} ${label}`} style={styles.tile}>
          <Text variant="heading" color={color} numberOfLines={1} adjustsFontSizeToFit>
            {text}
          </Text>
          <Text variant="caption" color="secondaryText" numberOfLines={1}>
            {label}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    alignItems: 'center',
    paddingVertical: spacing.sm + 2,
    borderRadius: radii.button,
    backgroundColor: colors.background,
  },
}));
