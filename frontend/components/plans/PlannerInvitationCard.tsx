import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { PlanRead } from '../../api/generated';
import { illustrations } from '../../constants/illustrations';
import { usePlanTexts } from '../../hooks/plans/usePlanTexts';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

type Props = { completedPlan?: PlanRead };

export function PlannerInvitationCard({ completedPlan }: Props): ReactNode {
  const { t } = useTranslation('plans');
  const { getTitle } = usePlanTexts();
  const navigation = useNavigation();
  return (
    <Card>
      <Row gap="page">
        <Image
          source={completedPlan ? illustrations.partyPopper : illustrations.greenSalad}
          alt=""
          style={styles.image}
        />
        <Column isFlexible gap="xs">
          <Text variant="heading" role="heading">
            {t(completedPlan ? 'invitation.completedTitle' : 'invitation.title')}
          </Text>
          <Text variant="caption" color="secondaryText">
            {completedPlan
              ? t('invitation.completedMessage', { title: getTitle(completedPlan) })
              : t('invitation.message')}
          </Text>
        </Column>
      </Row>
      <Button icon="sparkles" label={t('invitation.action')} onPress={() => navigation.navigate('Planner')} />
    </Card>
  );
}

const styles = StyleSheet.create({ image: { width: 72, height: 72 } });
