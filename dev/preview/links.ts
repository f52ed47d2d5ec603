/** Opens the deep link in the page's address, as in `/?link=sorrel://recipes/<id>`. */
export function subscribeToLinks(listener: (url: string) => void): () => void {
  function emitLink(): void {
    const url = new URLSearchParams(window.location.search).get('link');
    if (url) listener(url);
  }

  emitLink();
  window.addEventListener('popstate', emitLink);
  return () => window.removeEventListener('popstate', emitLink);
}
