import { ClosedVenuesScreen } from '../screens/places/ClosedVenuesScreen';
import { ExploreScreen } from '../screens/places/ExploreScreen';
import { SuggestVenueScreen } from '../screens/places/SuggestVenueScreen';
import { VenueEditorScreen } from '../screens/places/VenueEditorScreen';
import { VenueReviewEditorScreen } from '../screens/places/VenueReviewEditorScreen';
import { VenueReviewsScreen } from '../screens/places/VenueReviewsScreen';
import { VenueScreen } from '../screens/places/VenueScreen';
import { VenueSuggestionsScreen } from '../screens/places/VenueSuggestionsScreen';

export const placeScreens = {
  Venue: VenueScreen,
  VenueReviews: VenueReviewsScreen,
  VenueReviewEditor: VenueReviewEditorScreen,
  SuggestVenue: SuggestVenueScreen,
  VenueEditor: VenueEditorScreen,
  VenueSuggestions: VenueSuggestionsScreen,
  ClosedVenues: ClosedVenuesScreen,
};

export const placeTabs = { Explore: ExploreScreen };
