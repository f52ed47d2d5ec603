import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReportNutrientCode } from '../../domain/reportSections';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Column, Divider, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

function Fact({ icon, title, text }: { icon: IconName; title: string; text: string }): ReactNode {
  return (
    <Column gap="sm">
      <Row>
        <IconTile icon={icon} />
        <Column isFlexible>
          <Text variant="heading" role="heading">
            {title}
          </Text>
        </Column>
      </Row>
      <Text>{text}</Text>
    </Column>
  );
}

type Props = { code: ReportNutrientCode };

export function NutrientFactsCard({ code }: Props): ReactNode {
  const { t } = useTranslation('report');
  const navigation = useNavigation();
  return (
    <Card>
      <Fact icon="body-outline" title={t('detail.role')} text={t(`facts.${code}.role`)} />
      <Divider />
      <Fact icon="leaf-outline" title={t('detail.plantBased')} text={t(`facts.${code}.plantBased`)} />
      {code === 'iron' && (
        <>
          <Divider />
          <Fact
            icon="options-outline"
            title={t('detail.ironFactor.title')}
            text={t('detail.ironFactor.text')}
          />
          <Button
            variant="tinted"
            label={t('detail.ironFactor.action')}
            onPress={() => navigation.navigate('Targets')}
          />
        </>
      )}
      <Text variant="caption" color="secondaryText">
        {t('detail.disclaimer')}
      </Text>
    </Card>
  );
}
