import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Stars } from './Stars';
import type { ReviewRead } from '../../api/generated';
import { useUser } from '../../context/AccountContext';
import { useFormatter } from '../../hooks/shared/useFormatter';
import { ReportSheet } from '../shared/ReportSheet';
import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

export function ReviewCard({ review }: { review: ReviewRead }): ReactNode {
  const { t } = useTranslation('places');
  const { formatDate } = useFormatter();
  const isOwn = useUser().id === review.userId;
  const [isReporting, setIsReporting] = useState(false);
  const date = formatDate(review.updatedAt, 'medium');

  return (
    <Card>
      <Row>
        <Avatar name={review.authorName} />
        <Column isFlexible>
          <Text variant="strong" numberOfLines={1}>
            {review.authorName}
          </Text>
          <Row isWrapping gap="sm">
            <Stars rating={review.stars} />
            <Text variant="caption" color="secondaryText">
              {date}
            </Text>
          </Row>
        </Column>
        {isOwn ? (
          <Badge isSmall label={t('reviews.yours')} />
        ) : (
          <IconButton
            icon="flag-outline"
            variant="muted"
            size={30}
            label={t('reviews.report', { name: review.authorName })}
            onPress={() => setIsReporting(true)}
          />
        )}
      </Row>
      {review.isHidden && <Notice tone="warning" icon="eye-off-outline" message={t('reviews.hidden')} />}
      <Text>{review.text}</Text>
      {isReporting && (
        <ReportSheet targetType="review" targetId={review.id} onClose={() => setIsReporting(false)} />
      )}
    </Card>
  );
}
