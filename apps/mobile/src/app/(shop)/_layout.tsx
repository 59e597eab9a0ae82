export { CrashScreen as ErrorBoundary } from '../../shell/crash-screen';
export { ShopLayout as default } from '../../shell/shop-layout';

/** Puts the tabs below a screen that a deep link opens. */
export const unstable_settings = { anchor: '(tabs)' };
