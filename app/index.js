import { registerRootComponent } from 'expo';
import { createDeviceServices } from './src/config/deviceServices';
import { MissingApiUrl } from './src/config/MissingApiUrl';
import { startApp } from './src/startApp';

const services = createDeviceServices();

if (services.apiUrl) startApp(services);
else registerRootComponent(MissingApiUrl);
