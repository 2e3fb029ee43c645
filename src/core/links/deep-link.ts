/** Returns the URL that opens the route `path` from outside the app. `app.config.ts` registers the scheme. */
export function getDeepLink(path: string): string {
  return `christianlifeplanner://${path}`;
}
