/** A clock that can be moved. One that is not `ticking` stands still between moves. */
export function createMovableClock({ startAt = Date.now(), ticking = true } = {}) {
  const realTime = () => (ticking ? Date.now() : 0);
  let offsetMs = +new Date(startAt) - realTime();
  return {
    now: () => new Date(realTime() + offsetMs),
    advance: (ms) => void (offsetMs += ms),
    set: (instant) => void (offsetMs = +new Date(instant) - realTime()),
  };
}
