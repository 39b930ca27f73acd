/** Collects the counts and violations of a run. */
export function createReport() {
  const counts = { faults: {}, effects: {}, bookings: {}, records: {} };
  const violations = {};
  return {
    counts,
    violations,
    addCount(group, name, amount = 1) {
      if (amount > 0) counts[group][name] = (counts[group][name] ?? 0) + amount;
    },
    addViolation(name, detail) {
      (violations[name] ??= []).push(detail);
    },
  };
}
