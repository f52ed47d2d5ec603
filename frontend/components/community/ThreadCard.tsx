import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { HiddenBadge } from './HiddenBadge';
import { PostHeader } from './PostHeader';
import { ThreadFooter } from './ThreadFooter';
import type { ThreadRead } from '../../api/generated';
import { radii } from '../../constants/theme';
import { ServerImage } from '../shared/ServerImage';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export function ThreadCard({ thread }: { thread: ThreadRead }): ReactNode {
  const navigation = useNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('Thread', { threadId: thread.id })}>
      <Card>
        {thread.author && (
          <PostHeader author={thread.author} post={thread} trailing={thread.hidden && <HiddenBadge />} />
        )}
        <Row>
          <Column isFlexible gap="xs">
            <Text variant="heading" numberOfLines={3}>
              {thread.title}
            </Text>
            {thread.body !== '' && (
              <Text color="secondaryText" numberOfLines={2}>
                {thread.body}
              </Text>
            )}
          </Column>
          {thread.imageUrl !== null && <ServerImage path={thread.imageUrl} style={styles.thumbnail} />}
        </Row>
        <ThreadFooter thread={thread} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 76, height: 76, borderRadius: radii.button },
});
