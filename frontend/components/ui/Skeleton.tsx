import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, View } from 'react-native';

import { Card } from './Card';
import { Column, Row } from './Layout';
import { radii } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';

type Props = { width?: DimensionValue; height: number; radius?: number };

export function Skeleton({ width = '100%', height, radius = radii.field }: Props): ReactNode {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius: radius, backgroundColor: colors.track }} />;
}

export function ListSkeleton({ rowCount = 5 }: { rowCount?: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card accessible role="progressbar" aria-label={t('loading')}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index}>
          <Skeleton width={48} height={48} />
          <Column isFlexible gap="sm">
            <Skeleton width="70%" height={14} />
            <Skeleton width="40%" height={12} />
          </Column>
        </Row>
      ))}
    </Card>
  );
}
