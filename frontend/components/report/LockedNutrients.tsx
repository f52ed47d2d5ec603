import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii, shadows, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { getNutrient, type NutrientCode } from '../../domain/nutrients';
import { useFormatter } from '../../hooks/shared/useFormatter';
import { UpgradePanel } from '../shared/UpgradePanel';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';

const PREVIEW_CODES: NutrientCode[] = ['calcium', 'iron', 'zinc', 'vitamin_d', 'ala'];
const PANEL_OVERLAP = 96;

/** Previews the locked rows under the upgrade panel. It receives no log data, so it cannot leak a figure. */
export function LockedNutrients(): ReactNode {
  const { t } = useTranslation('report');
  const { getName } = useFormatter();
  const styles = useStyles();
  return (
    <View>
      <Card title={t('locked.section')} style={styles.preview}>
        {PREVIEW_CODES.map((code) => (
          <Column key={code} gap="xs">
            <Row justify="space-between">
              <Text variant="strong" color="secondaryText">
                {getName(getNutrient(code))}
              </Text>
              <Row gap="sm">
                <Skeleton width={72} height={12} />
                <Icon name="lock-closed" size={14} color="neutral" />
              </Row>
            </Row>
            <Skeleton height={6} />
          </Column>
        ))}
      </Card>
      <View style={styles.panel}>
        <UpgradePanel title={t('locked.title')} message={t('locked.message')} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  preview: { paddingBottom: PANEL_OVERLAP + spacing.gap },
  panel: {
    marginTop: -PANEL_OVERLAP,
    marginHorizontal: spacing.gap,
    borderRadius: radii.card + 1,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: shadows.floating,
  },
}));
