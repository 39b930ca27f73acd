// Stand-ins for expo-location and expo-task-manager. The enum values are the libraries' own.
let taskHandler;

export const expoLocation = {
  Accuracy: { Highest: 5 },
  ActivityType: { Fitness: 3 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  requestBackgroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(async () => setTaskRegistered(true)),
  stopLocationUpdatesAsync: jest.fn(async () => setTaskRegistered(false)),
};

export const expoTaskManager = {
  isTaskRegisteredAsync: jest.fn(),
  defineTask: jest.fn((_name, handler) => {
    taskHandler = handler;
  }),
};

export function setTaskRegistered(isRegistered) {
  expoTaskManager.isTaskRegisteredAsync.mockResolvedValue(isRegistered);
}

export function setPermission(permission) {
  expoLocation.getForegroundPermissionsAsync.mockResolvedValue(permission);
  expoLocation.requestForegroundPermissionsAsync.mockResolvedValue(permission);
}

const toLocationObject = ({ at, lat, lng, accuracy = 5 }) => ({
  timestamp: at,
  coords: { latitude: lat, longitude: lng, accuracy },
});

export function resetLocationMocks() {
  setTaskRegistered(false);
  setPermission({ granted: true });
  expoLocation.hasServicesEnabledAsync.mockResolvedValue(true);
  expoLocation.getCurrentPositionAsync.mockResolvedValue(
    toLocationObject({ at: Date.now(), lat: 43.652, lng: -79.41 }),
  );
}

/** Calls the background task with `fixes`, as the OS does. */
export const runLocationTask = (fixes) => taskHandler({ data: { locations: fixes.map(toLocationObject) } });
