/** Opens the deep link in the page's address, as in `/?link=sorrel://recipes/<id>`. */
export function subscribeToLinks(listener: (url: string) => void): () => void {
  const url = new URLSearchParams(window.location.search).get('link');
  if (url) listener(url);
  return () => undefined;
}
