import { createDeviceServices } from '@maplehound/app/src/config/deviceServices';
import { startApp } from '@maplehound/app/src/startApp';
import { DemoFrame } from './DemoFrame';
import { devConfig } from './devConfig';
import { createLocalNotifier } from './localNotifier';
import { addLocationSimulation } from './simulatedLocation';

const deviceServices = createDeviceServices();

startApp({
  ...deviceServices,
  apiUrl: devConfig.apiUrl,
  mapTiles: { url: `${devConfig.standInUrl}/tiles/{z}/{x}/{y}`, credit: 'Demo map' },
  notifier: createLocalNotifier(),
  location: addLocationSimulation(deviceServices.location),
  Frame: devConfig.showControls ? DemoFrame : undefined,
});
