/** A web page gets a tab of its own, so that the app stays open. */
export async function openLink(url: string) {
  window.open(url, url.startsWith('https:') ? '_blank' : '_self', 'noopener');
}
