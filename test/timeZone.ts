import { runInThisContext } from 'node:vm';

/** Jest gives tests a copy of `process`; only the real one changes the runtime's time zone. */
export function setTimeZone(timeZone: string) {
  runInThisContext('process').env.TZ = timeZone;
}
