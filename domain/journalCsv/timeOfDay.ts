import { toEpochDay, toIsoDate, toLocalDate, type IsoDate } from '../dates';

/** `utcOffsetMinutes` is null for a time without a zone, which is local time. */
export type TimeOfDay = { secondsOfDay: number; utcOffsetMinutes: number | null };

/** `epochSeconds` orders the readings of a day. It is Infinity when the time is unknown. */
export type LocalMoment = { date: IsoDate; epochSeconds: number };

export const SECONDS_PER_DAY = 86_400;

const CLOCK_PATTERN = /(?:^|t|,?\s+(?:at\s+)?)(\d{1,2}):([0-5]\d)(?::([0-5]\d)(?:[.,]\d+)?)?/;
const MERIDIEM_PATTERN = /(?:\s*([ap])\.?m\.?)?/;
const ZONE_PATTERN = /(?:\s*(z|utc|gmt))?(?:\s*([+-])([01]?\d):?([0-5]\d)?)?/;
const TIME_PATTERN = new RegExp(
  CLOCK_PATTERN.source + MERIDIEM_PATTERN.source + ZONE_PATTERN.source,
  'i',
);

function getUtcOffsetMinutes(match: RegExpExecArray): number | null {
  const [zoneName, sign, hours, minutes = '0'] = match.slice(5);
  if (!sign) return zoneName ? 0 : null;
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

function convertTo24Hours(hours: number, meridiem: string | undefined): number {
  if (!meridiem || hours > 12) return hours;
  return (hours % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0);
}

/** Splits `text` into a time of day, if it contains a valid one, and the text around it. */
export function extractTime(text: string): { time: TimeOfDay | null; remainingText: string } {
  const match = TIME_PATTERN.exec(text);
  if (!match || Number(match[1]) > 23) return { time: null, remainingText: text };

  const [timeText, hours, minutes, seconds = '0', meridiem] = match;
  const minutesOfDay = convertTo24Hours(Number(hours), meridiem) * 60 + Number(minutes);
  return {
    time: {
      secondsOfDay: minutesOfDay * 60 + Number(seconds),
      utcOffsetMinutes: getUtcOffsetMinutes(match),
    },
    remainingText: text.replace(timeText, '').trim(),
  };
}

export function toLocalMoment(date: IsoDate, time: TimeOfDay | null): LocalMoment {
  if (time === null) return { date, epochSeconds: Infinity };

  const { secondsOfDay, utcOffsetMinutes } = time;
  if (utcOffsetMinutes === null) {
    return { date, epochSeconds: toLocalDate(date).setHours(0, 0, secondsOfDay) / 1000 };
  }
  const epochSeconds = toEpochDay(date) * SECONDS_PER_DAY + secondsOfDay - utcOffsetMinutes * 60;
  return { date: toIsoDate(new Date(epochSeconds * 1000)), epochSeconds };
}
