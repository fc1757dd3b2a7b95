/** Gives every test process the same time zone, one that has daylight saving time. */
export default function setTimeZone() {
  process.env.TZ = 'Europe/Berlin';
}
