import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { VenueCategory, VenueDiet, VenueSummary } from '../../api/generated';
import { type ColorName, radii } from '../../constants/theme';
import { createThemedStyles, useTheme } from '../../context/ThemeContext';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';

const MAX_DISPLAYED_COUNT = 99;
const PIN_COLORS: Record<VenueDiet, ColorName> = {
  vegan: 'primary',
  vegetarian: 'low',
  vegan_options: 'neutral',
};
const PIN_ICONS: Record<VenueCategory, IconName> = {
  restaurant: 'leaf',
  cafe: 'cafe',
  fast_food: 'fast-food',
  ice_cream: 'ice-cream',
  bar: 'beer',
  bakery: 'storefront',
  grocery: 'basket',
  health_food: 'basket',
  sweets: 'storefront',
  shop: 'basket',
};

export function VenuePin({ venue, isSelected }: { venue: VenueSummary; isSelected?: boolean }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const size = isSelected ? 40 : 30;
  return (
    <View
      collapsable={false}
      style={[styles.pin, { width: size, height: size, backgroundColor: colors[PIN_COLORS[venue.diet]] }]}
    >
      <Icon name={PIN_ICONS[venue.category]} size={size / 2} color="onPrimary" />
    </View>
  );
}

export function ClusterPin({ count }: { count: number }): ReactNode {
  const styles = useStyles();
  return (
    <View collapsable={false} style={[styles.pin, styles.cluster]}>
      <Text variant="label" color="link" allowFontScaling={false}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pin: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.onPrimary,
  },
  cluster: { width: 38, height: 38, borderColor: colors.accent, backgroundColor: colors.card },
}));
