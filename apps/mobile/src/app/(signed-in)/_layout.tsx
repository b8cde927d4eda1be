export { SignedInLayout as default } from '../../features/navigation/signed-in-layout';
export { CrashScreen as ErrorBoundary } from '../../features/navigation/fallback-screens';

/** A screen that a link opens has the tabs below it. */
export const unstable_settings = { anchor: '(tabs)' };
