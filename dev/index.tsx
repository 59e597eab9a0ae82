import { App } from '@pos/mobile/src/app-root';
import { registerRootComponent } from 'expo';
import { lazy, Suspense } from 'react';
import { Platform } from 'react-native';
import { createFakeCloudServices } from './fakes/cloud';
import { connectFakeWebApi } from './fakes/cloud/connect-fake-web-api';
import { createConditionsStore } from './fakes/conditions';

/** The browser gets stand-ins for the hardware. The imports are dynamic because native libraries fail to load there. */
async function loadBrowserApp() {
  const { createBrowserServices, Preview } = await import('./preview');
  const services = await createBrowserServices();
  return { default: () => <Preview services={services} /> };
}

/** A phone with the development build gets the real device adapters, and a fake backend unless one is configured. */
async function loadPhoneApp() {
  const { createDeviceServices } = await import('@pos/mobile/src/adapters');
  let services = createDeviceServices();
  if (!process.env.EXPO_PUBLIC_BACKEND_URL) {
    services = { ...services, ...createFakeCloudServices({ ...services, conditions: createConditionsStore() }) };
    await connectFakeWebApi(services).catch(console.warn);
  }
  return { default: () => <App services={services} /> };
}

const DevelopmentApp = lazy(Platform.OS === 'web' ? loadBrowserApp : loadPhoneApp);

registerRootComponent(() => (
  <Suspense>
    <DevelopmentApp />
  </Suspense>
));
