import { ExpoRoot } from 'expo-router';
import { ServicesContext, type Services } from './services';

const routes = require.context('./app');

export function App({ services }: { services: Services }) {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}
