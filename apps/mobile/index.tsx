import { registerRootComponent } from 'expo';
import { createDeviceServices } from './src/adapters';
import { App } from './src/app-root';

const services = createDeviceServices();

registerRootComponent(() => <App services={services} />);
