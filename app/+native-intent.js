/** Ignores links from other apps: a launch starts at Home, and a running app stays where it is. */
export function redirectSystemPath({ initial }) {
  return initial ? '/' : null;
}
