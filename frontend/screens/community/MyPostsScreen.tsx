import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MyReplyList, MyThreadList } from '../../components/community/MyPostLists';
import { Screen } from '../../components/shared/Screen';
import { SegmentBar } from '../../components/shared/SegmentBar';
import { SegmentedControl } from '../../components/ui/SegmentedControl';

const SEGMENTS = ['threads', 'replies'] as const;

export function MyPostsScreen(): ReactNode {
  const { t } = useTranslation('community');
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('threads');
  const options = SEGMENTS.map((value) => ({ value, label: t(`myPosts.segments.${value}`) }));
  return (
    <Screen
      title={t('myPosts.title')}
      isScrollable={false}
      header={
        <SegmentBar>
          <SegmentedControl options={options} value={segment} onChange={setSegment} />
        </SegmentBar>
      }
    >
      {segment === 'threads' ? <MyThreadList /> : <MyReplyList />}
    </Screen>
  );
}
