import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LearnCover } from './LearnCover';
import type { GuideSummary } from '../../api/generated';
import { radii, spacing } from '../../constants/theme';
import { Card } from '../ui/Card';
import { Column } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

type Props = { guide: GuideSummary };

export function GuideCard({ guide }: Props): ReactNode {
  const { t } = useTranslation('learn');
  const navigation = useNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('Guide', { guideId: guide.id })} style={styles.target}>
      <Card style={styles.card}>
        <LearnCover item={guide} style={styles.cover} />
        <Column isFlexible style={styles.details}>
          <Text variant="strong">{guide.title}</Text>
          <Text variant="caption" color="secondaryText" numberOfLines={2}>
            {guide.summary}
          </Text>
          <Text variant="small" color="link">
            {t(`categories.${guide.category}`)} · {t('readingTime', { minutes: guide.readingMinutes })}
          </Text>
        </Column>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { marginBottom: spacing.gap },
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.gap },
  cover: { width: 76, height: 76, borderRadius: radii.button },
  details: { gap: 2 },
});
