import { AuditLogScreen } from '../screens/moderation/AuditLogScreen';
import { ModerationScreen } from '../screens/moderation/ModerationScreen';
import { RecipeLibraryScreen } from '../screens/moderation/RecipeLibraryScreen';
import { RecipeQueueScreen } from '../screens/moderation/RecipeQueueScreen';
import { RecipeReviewScreen } from '../screens/moderation/RecipeReviewScreen';

export const moderationScreens = {
  Moderation: ModerationScreen,
  RecipeQueue: RecipeQueueScreen,
  RecipeReview: RecipeReviewScreen,
  RecipeLibrary: RecipeLibraryScreen,
  AuditLog: AuditLogScreen,
};
