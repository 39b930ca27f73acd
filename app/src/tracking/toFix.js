/** Converts an expo-location or browser position to the route filter's input. */
export const toFix = ({ timestamp, coords }) => ({
  at: timestamp,
  lat: coords.latitude,
  lng: coords.longitude,
  accuracy: coords.accuracy,
});
