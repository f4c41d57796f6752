// Records the links that would open another app.
export async function openLink(url: string) {
  (globalThis.openedLinks ??= []).push(url);
}
