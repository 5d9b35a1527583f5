import { router } from 'expo-router';

/** Pushes a screen. `params` hold ids and options only, never record text; null ones are dropped. */
export function openScreen(pathname, params = {}) {
  const definedParams = Object.entries(params).filter(
    ([, value]) => value !== null && value !== undefined,
  );
  router.push({ pathname, params: Object.fromEntries(definedParams) });
}

export function openTab(pathname, params) {
  router.navigate({ pathname, params });
}
