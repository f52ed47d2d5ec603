import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ThreadCategory, ThreadRead } from '../../api/generated';
import type { Tone } from '../../constants/theme';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';

const CATEGORY_TONES: Record<ThreadCategory, Tone> = {
  questions: 'success',
  beginners: 'success',
  cooking: 'warning',
  nutrition: 'b12',
  eating_out: 'warning',
  general: 'neutral',
};

/** A thread's category and number of replies. */
export function ThreadFooter({ thread }: { thread: ThreadRead }): ReactNode {
  const { t } = useTranslation('community');
  return (
    <Row justify="space-between">
      <Badge
        isSmall
        tone={CATEGORY_TONES[thread.category]}
        label={t(`forum.categories.${thread.category}`)}
      />
      <Row gap="xs">
        <Icon name="chatbubble-outline" size={15} />
        <Text variant="label" color="secondaryText">
          {t('forum.replyCount', { count: thread.replyCount })}
        </Text>
      </Row>
    </Row>
  );
}
