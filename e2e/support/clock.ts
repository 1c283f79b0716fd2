// Reads and sets the clock of the server, the worker and the stand-ins. It keeps running once set.
import { devApi } from './apiClient.ts';

const WEEKDAYS = [
  'sunday',
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
] as const;
const MINUTE_MS = 60_000;

export type Weekday = (typeof WEEKDAYS)[number];

/** Sets the clock to `time` (HH:mm in Vienna) on a `weekday` of the coming week. */
export async function setClock(weekday: Weekday, time: string): Promise<void> {
  const date = new Date();
  date.setUTCDate(
    date.getUTCDate() - date.getUTCDay() + 7 + (WEEKDAYS.indexOf(weekday) || 7)
  );
  await devApi.put('/dev/clock', {
    now: `${date.toISOString().slice(0, 10)}T${time}`,
  });
}

export async function advanceClock(minutes: number): Promise<void> {
  await devApi.put('/dev/clock', { now: await getServerTime(minutes) });
}

/** Returns the server's time plus `offsetMinutes`, in ISO 8601. */
export async function getServerTime(offsetMinutes = 0): Promise<string> {
  const { now } = await devApi.get<{ now: string }>('/dev/clock');
  return new Date(Date.parse(now) + offsetMinutes * MINUTE_MS).toISOString();
}
