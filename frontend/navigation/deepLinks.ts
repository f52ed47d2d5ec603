import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { type NavigationAction, StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { validate as isUuid } from 'uuid';
import { useStore } from 'zustand';

import { LINK_PREFIX, pendingLinkStore, TODAY_LINK } from '../services/links';

type ParamList = ReactNavigation.RootParamList;
type DetailLink = {
  [Name in keyof ParamList]: { resource: string; screen: Name; idParam: keyof ParamList[Name] };
}[keyof ParamList];

/** Each is opened by `sorrel://<resource>/<id>`. */
const DETAIL_LINKS: DetailLink[] = [
  { resource: 'recipes', screen: 'RecipeDetail', idParam: 'recipeId' },
  { resource: 'venues', screen: 'Venue', idParam: 'venueId' },
  { resource: 'events', screen: 'Event', idParam: 'eventId' },
  { resource: 'threads', screen: 'Thread', idParam: 'threadId' },
  { resource: 'guides', screen: 'Guide', idParam: 'guideId' },
  { resource: 'courses', screen: 'Course', idParam: 'courseId' },
];

/** Returns null for an unknown link. */
export function createLinkAction(url: string): NavigationAction | null {
  if (url === TODAY_LINK) return StackActions.popTo('Tabs', { screen: 'Today' });
  const [resource, id] = url.slice(LINK_PREFIX.length).toLowerCase().split(/[/?#]/);
  const link = DETAIL_LINKS.find((candidate) => candidate.resource === resource);
  // `navigate` would reuse an open screen of that type, and move its typed text to the other item.
  return link && isUuid(id) ? StackActions.push(link.screen, { [link.idParam]: id }) : null;
}

export function useDeepLinks(): void {
  const navigation = useNavigation();
  const { dismissAll } = useBottomSheetModal();
  const url = useStore(pendingLinkStore, (state) => state.url);

  useEffect(() => {
    if (url === null) return;
    pendingLinkStore.setState({ url: null });
    const action = createLinkAction(url);
    if (!action) return;
    dismissAll();
    navigation.dispatch(action);
  }, [dismissAll, navigation, url]);
}
