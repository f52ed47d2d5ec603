import { createStore } from 'zustand/vanilla';

export const LINK_PREFIX = 'sorrel://';
export const TODAY_LINK = `${LINK_PREFIX}today`;

/** Holds the latest deep link until a signed-in member's navigator opens it. */
export const pendingLinkStore = createStore<{ url: string | null }>(() => ({ url: null }));

/** Ignores other schemes, so that Google's redirect does not replace a link that waits for the sign-in. */
export function receiveLink(url: string): void {
  if (url.startsWith(LINK_PREFIX)) pendingLinkStore.setState({ url });
}
