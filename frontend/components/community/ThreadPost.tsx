import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ForumPostCard } from './ForumPostCard';
import { PostImage } from './PostImage';
import { ThreadFooter } from './ThreadFooter';
import type { ThreadRead } from '../../api/generated';
import { Text } from '../ui/Text';

export function ThreadPost({ thread }: { thread: ThreadRead }): ReactNode {
  const navigation = useNavigation();
  return (
    <ForumPostCard
      postType="thread"
      post={thread}
      onEdit={() => navigation.navigate('EditThread', { thread })}
      onRemoved={navigation.goBack}
    >
      <Text variant="title" role="heading" selectable style={styles.title}>
        {thread.title}
      </Text>
      {thread.body !== '' && <Text selectable>{thread.body}</Text>}
      {thread.imageUrl !== null && <PostImage imageUrl={thread.imageUrl} />}
      <ThreadFooter thread={thread} />
    </ForumPostCard>
  );
}

const styles = StyleSheet.create({
  title: { fontSize: 21, lineHeight: 27 },
});
