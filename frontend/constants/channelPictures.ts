import { illustrations } from './illustrations';

/** By topic, or by kind for a channel without one. Microsoft's Fluent Emoji 3D (MIT licence). */
export const channelPictures = {
  general: require('../assets/community/teapot.webp'),
  beginners: illustrations.seedling,
  cooking: require('../assets/community/carrot.webp'),
  nutrition: illustrations.pill,
  fitness: require('../assets/community/runningShoe.webp'),
  travel: illustrations.worldMap,
  topic: illustrations.speechBalloon,
  city: require('../assets/community/cityscape.webp'),
  event: illustrations.partyPopper,
} satisfies Record<string, number>;
