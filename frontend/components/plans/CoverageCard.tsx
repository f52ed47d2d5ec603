import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CoverageSheet } from './CoverageSheet';
import type { CoverageRead } from '../../api/generated';
import { useCoverageTexts } from '../../hooks/plans/useCoverageTexts';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { ProgressRing } from '../ui/Progress';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

type Props = PropsWithChildren<{ coverage: CoverageRead }>;

export function CoverageCard({ coverage, children }: Props): ReactNode {
  const { t } = useTranslation('plans');
  const { shortfallText, supplementText, excessText } = useCoverageTexts(coverage);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const totalCount = coverage.foodNutrients.length;
  const coveredCount = coverage.foodNutrients.filter((nutrient) => nutrient.isMet).length;

  return (
    <Card>
      <Touchable onPress={() => setIsSheetOpen(true)}>
        <Row gap="page">
          <ProgressRing progress={coveredCount / totalCount} size={86} thickness={8}>
            <Text variant="heading" numberOfLines={1} adjustsFontSizeToFit>
              {coveredCount}
              <Text variant="caption" color="secondaryText">
                /{totalCount}
              </Text>
            </Text>
          </ProgressRing>
          <Column isFlexible gap="xs">
            <Row gap="xs">
              <Column isFlexible>
                <Text variant="heading">{t('coverage.title')}</Text>
              </Column>
              <Icon name="chevron-forward" size={16} />
            </Row>
            <Text variant="caption" color="secondaryText">
              {shortfallText || t('coverage.complete', { totalCount })} {supplementText}
            </Text>
          </Column>
        </Row>
      </Touchable>
      {excessText !== '' && <Notice tone="warning" icon="warning-outline" message={excessText} />}
      {children}
      {isSheetOpen && <CoverageSheet coverage={coverage} onClose={() => setIsSheetOpen(false)} />}
    </Card>
  );
}
