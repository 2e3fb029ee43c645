/** A clock that moves only when a test sets it. */
export function createFakeClock(isoInstant: string, initialTimeZone: string) {
  let now = Date.parse(isoInstant);
  let timeZone = initialTimeZone;
  return {
    getNow: () => now,
    getTimeZone: () => timeZone,
    setNow(nextIsoInstant: string, nextTimeZone = timeZone) {
      now = Date.parse(nextIsoInstant);
      timeZone = nextTimeZone;
    },
    advanceBy(durationMs: number) {
      now += durationMs;
    },
  };
}
