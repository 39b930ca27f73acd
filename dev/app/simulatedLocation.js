import { createStore } from '@maplehound/app/src/utils/store';
import { SECOND } from '@maplehound/rules/time';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { DEMO_HOME } from '../seed/demoAccounts.js';
import { positionOnLoop } from '../standIns/streetGrid.js';

const STORAGE_KEY = 'dev.simulationStartedAt';
// Just under the route filter's 4 m/s limit, so that the route grows quickly.
const SPEED_MPS = 3.5;

/** The device time at which the simulation was enabled, or 0 when it is off. */
export const simulationStartedAt = createStore(0);
const stateLoaded = AsyncStorage.getItem(STORAGE_KEY).then((value) => simulationStartedAt.set(Number(value)));

export async function toggleSimulation() {
  simulationStartedAt.set(simulationStartedAt.get() ? 0 : Date.now());
  await AsyncStorage.setItem(STORAGE_KEY, String(simulationStartedAt.get()));
}

async function isSimulating() {
  await stateLoaded;
  return simulationStartedAt.get() > 0;
}

function createFix() {
  const distanceM = ((Date.now() - simulationStartedAt.get()) / SECOND) * SPEED_MPS;
  return { ...positionOnLoop(DEMO_HOME, distanceM), at: Date.now(), accuracy: 4 };
}

/** Wraps `deviceLocation`. While the simulation is on, fixes follow the demo map's streets instead. */
export function addLocationSimulation(deviceLocation) {
  let fixListener;
  let timer;

  async function stopUpdates() {
    clearInterval(timer);
    await deviceLocation.stopUpdates();
  }

  return {
    stopUpdates,
    getStatus: async (options) => ((await isSimulating()) ? 'available' : deviceLocation.getStatus(options)),
    getCurrentFix: async () => ((await isSimulating()) ? createFix() : deviceLocation.getCurrentFix()),

    setFixListener(listener) {
      fixListener = listener;
      deviceLocation.setFixListener(listener);
    },

    async startUpdates() {
      clearInterval(timer);
      if (!(await isSimulating())) return deviceLocation.startUpdates();
      await stopUpdates();
      timer = setInterval(() => fixListener([createFix()]), SECOND);
    },
  };
}
