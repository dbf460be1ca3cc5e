/** Returns a copy of `date` at the local `time` ("HH:mm"). */
export function setTimeOfDay(date: Date, time: string): Date {
  const [hours = 0, minutes = 0] = time.split(':').map(Number);
  const result = new Date(date);
  result.setHours(hours, minutes, 0, 0);
  return result;
}

/** Returns the local time of `date` as "HH:mm". */
export function getTimeOfDay(date: Date): string {
  return [date.getHours(), date.getMinutes()]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
}
