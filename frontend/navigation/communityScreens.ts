import { BlockedMembersScreen } from '../screens/community/BlockedMembersScreen';
import { ChannelScreen } from '../screens/community/ChannelScreen';
import { CommunityRulesScreen } from '../screens/community/CommunityRulesScreen';
import { CommunityScreen } from '../screens/community/CommunityScreen';
import { EditReplyScreen } from '../screens/community/EditReplyScreen';
import { EditThreadScreen } from '../screens/community/EditThreadScreen';
import { EventEditorScreen } from '../screens/community/EventEditorScreen';
import { EventScreen } from '../screens/community/EventScreen';
import { ModerationCaseScreen } from '../screens/community/ModerationCaseScreen';
import { ModerationCasesScreen } from '../screens/community/ModerationCasesScreen';
import { MyPostsScreen } from '../screens/community/MyPostsScreen';
import { NewThreadScreen } from '../screens/community/NewThreadScreen';
import { PostPhotoScreen } from '../screens/community/PostPhotoScreen';
import { SuspendedMembersScreen } from '../screens/community/SuspendedMembersScreen';
import { ThreadScreen } from '../screens/community/ThreadScreen';

export const communityScreens = {
  Thread: ThreadScreen,
  NewThread: NewThreadScreen,
  EditThread: EditThreadScreen,
  EditReply: EditReplyScreen,
  PostPhoto: PostPhotoScreen,
  // Without `getId`, opening another channel would reuse the open screen and its message history.
  Channel: {
    screen: ChannelScreen,
    getId: ({ params }: { params: { channelId?: string } | undefined }) => params?.channelId,
  },
  Event: EventScreen,
  EventEditor: EventEditorScreen,
  CommunityRules: CommunityRulesScreen,
  MyPosts: MyPostsScreen,
  BlockedMembers: BlockedMembersScreen,
  ModerationCases: ModerationCasesScreen,
  ModerationCase: ModerationCaseScreen,
  SuspendedMembers: SuspendedMembersScreen,
};

export const communityTabs = { Community: CommunityScreen };
