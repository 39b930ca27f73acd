/** Sorts weekly slots and joins those that touch, so that a walk can run from one into the next. */
export function joinSlots(slots) {
  const sorted = [...slots].sort((a, b) => a.weekday - b.weekday || a.startTime.localeCompare(b.startTime));
  const joined = [];
  for (const slot of sorted) {
    const last = joined.at(-1);
    if (last?.weekday !== slot.weekday || slot.startTime > last.endTime) joined.push({ ...slot });
    else if (slot.endTime > last.endTime) last.endTime = slot.endTime;
  }
  return joined;
}
