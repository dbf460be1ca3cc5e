/** Follows Jest's fake timers. The wall clock can be set without moving the monotonic one. */
export function createFakeClock(startDate: Date) {
  const originMs = Date.now();
  const getMonotonicMs = () => Date.now() - originMs;
  let wallOriginMs = startDate.getTime();
  return {
    getMonotonicMs,
    getDate: () => new Date(wallOriginMs + getMonotonicMs()),
    setDate(date: Date) {
      wallOriginMs = date.getTime() - getMonotonicMs();
    },
  };
}
