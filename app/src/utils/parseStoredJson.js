/** Returns null for a missing or corrupt `json`, so that one bad value cannot block every later launch. */
export function parseStoredJson(json) {
  try {
    return JSON.parse(json);
  } catch {
    return null;
  }
}
