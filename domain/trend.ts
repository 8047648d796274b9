import { DAYS_PER_WEEK } from './dates';

export type Reading = { epochDay: number; value: number };
export type TrendPoint = Reading & { trend: number };

const TIME_CONSTANT_DAYS = 7;
const MIN_RATE_SPAN_DAYS = 14;

/** Exponential smoothing over the real gaps between dates. `readings` are oldest first. */
export function calculateTrend(readings: readonly Reading[]): TrendPoint[] {
  const points: TrendPoint[] = [];
  for (const { epochDay, value } of readings) {
    const previous = points.at(-1) ?? { epochDay, trend: value };
    const smoothingFactor = 1 - Math.exp(-(epochDay - previous.epochDay) / TIME_CONSTANT_DAYS);
    points.push({
      epochDay,
      value,
      trend: previous.trend + smoothingFactor * (value - previous.trend),
    });
  }
  return points;
}

function calculateMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/**
 * The least-squares slope per week, or null when `readings` span under 14 days.
 * It is fitted to the readings because the smoothed trend lags and would understate the rate.
 */
export function calculateWeeklyChange(readings: readonly Reading[]): number | null {
  const spanDays = (readings.at(-1)?.epochDay ?? 0) - (readings[0]?.epochDay ?? 0);
  if (spanDays < MIN_RATE_SPAN_DAYS) return null;

  const meanDay = calculateMean(readings.map(({ epochDay }) => epochDay));
  const covariance = calculateMean(
    readings.map(({ epochDay, value }) => (epochDay - meanDay) * value),
  );
  const variance = calculateMean(readings.map(({ epochDay }) => (epochDay - meanDay) ** 2));
  return (covariance / variance) * DAYS_PER_WEEK;
}
