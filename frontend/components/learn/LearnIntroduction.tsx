import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { LearnCover } from './LearnCover';
import type { CourseRead, GuideRead } from '../../api/generated';
import { radii, spacing } from '../../constants/theme';
import { Column, Row } from '../ui/Layout';
import { ListSkeleton, Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';

type Props = PropsWithChildren<{ item: CourseRead | GuideRead }>;

/** The top of a course or guide. Its children are badges. */
export function LearnIntroduction({ item, children }: Props): ReactNode {
  return (
    <Column gap="sm">
      <LearnCover item={item} style={styles.cover} />
      <Text variant="title" role="heading">
        {item.title}
      </Text>
      <Row gap="sm" isWrapping>
        {children}
      </Row>
      <Text color="secondaryText">{item.summary}</Text>
    </Column>
  );
}

export function LearnIntroductionSkeleton(): ReactNode {
  return (
    <Column gap="gap">
      <Skeleton height={200} radius={radii.card} />
      <Skeleton width="70%" height={30} />
      <ListSkeleton rowCount={3} />
    </Column>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: 16 / 9, marginBottom: spacing.sm, borderRadius: radii.card },
});
