import { createDeviceServices } from './src/config/deviceServices';
import { startApp } from './src/startApp';

startApp(createDeviceServices());
