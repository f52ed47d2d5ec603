import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PlanSummary } from '../../api/generated';
import { radii, shadows, spacing } from '../../constants/theme';
import { useUser } from '../../context/AccountContext';
import { createThemedStyles } from '../../context/ThemeContext';
import { usePlanTexts } from '../../hooks/plans/usePlanTexts';
import { ServerImage } from '../shared/ServerImage';
import { Badge } from '../ui/Badge';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

type Props = { plan: PlanSummary };

export function PlanCard({ plan }: Props): ReactNode {
  const { t } = useTranslation('plans');
  const styles = useStyles();
  const { getTitle, formatPlanSize } = usePlanTexts();
  const { isSubscriber } = useUser();
  const navigation = useNavigation();
  return (
    <Touchable style={styles.card} onPress={() => navigation.navigate('PlanDetail', { planId: plan.id })}>
      {plan.thumbnailUrl && <ServerImage path={plan.thumbnailUrl} style={styles.cover} />}
      <Column gap="xs" style={styles.content}>
        <Column>
          <Text variant="small" color="link">
            {t(`goals.${plan.goal}`)}
          </Text>
          <Text variant="strong" numberOfLines={2}>
            {getTitle(plan)}
          </Text>
        </Column>
        <Text variant="caption" color="secondaryText">
          {formatPlanSize(plan)}
        </Text>
      </Column>
      {plan.premium && !isSubscriber && (
        <View style={styles.badge}>
          <Badge isSmall icon="lock-closed" tone="neutral" label={t('plus')} />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flex: 1, borderRadius: radii.card, backgroundColor: colors.card, boxShadow: shadows.card },
  cover: { aspectRatio: 1.15, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  content: { flexGrow: 1, justifyContent: 'space-between', padding: spacing.gap, paddingTop: spacing.sm },
  badge: { position: 'absolute', top: spacing.gap, right: spacing.gap },
}));
