/** A phone has the app installed, so only the web build has work to do. */
export function keepPageOffline() {}
