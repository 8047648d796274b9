import { scaleLinear } from 'd3-scale';
import { area, curveMonotoneX, line } from 'd3-shape';

import { sizes } from '@/constants/theme';
import type { TrendPoint } from '@/domain/trend';

export type TrendGeometry = ReturnType<typeof createTrendGeometry>;

export const CHART_HEIGHT = sizes.chartHeight;
export const CHART_MARGIN = { top: 10, right: 8, bottom: 26, left: 36 };

const VALUE_TICK_COUNT = 3;
const DAY_TICK_COUNT = 3;
// Keeps equal or nearly equal values off the edges instead of magnifying their noise.
const VALUE_PADDING = 0.5;
const COLUMN_WIDTH = 3;

/** Keeps the lowest and highest point of each narrow column, and the first and last point. */
export function downsamplePoints(
  points: readonly TrendPoint[],
  getX: (point: TrendPoint) => number,
): TrendPoint[] {
  const columns = new Map<number, { lowest: TrendPoint; highest: TrendPoint }>();
  for (const point of points) {
    const columnIndex = Math.floor(getX(point) / COLUMN_WIDTH);
    const column = columns.get(columnIndex) ?? { lowest: point, highest: point };
    if (point.value < column.lowest.value) column.lowest = point;
    if (point.value > column.highest.value) column.highest = point;
    columns.set(columnIndex, column);
  }
  const extremes = [...columns.values()].flatMap(({ lowest, highest }) => [lowest, highest]);
  const keptPoints = new Set([points[0], ...extremes, points.at(-1)]);
  return points.filter((point) => keptPoints.has(point));
}

export function findNearestPoint(points: readonly TrendPoint[], epochDay: number): TrendPoint {
  const getDistance = (point: TrendPoint) => Math.abs(point.epochDay - epochDay);
  return points.reduce((nearest, point) =>
    getDistance(point) < getDistance(nearest) ? point : nearest,
  );
}

function getDayTicks(firstDay: number, lastDay: number): number[] {
  if (lastDay - firstDay <= DAY_TICK_COUNT) return [...new Set([firstDay, lastDay])];
  return [firstDay, Math.round((firstDay + lastDay) / 2), lastDay];
}

/** `points` are oldest first and not empty. */
export function createTrendGeometry(points: readonly TrendPoint[], width: number) {
  const firstDay = points[0]?.epochDay ?? 0;
  const lastDay = points.at(-1)?.epochDay ?? 0;
  const baselineY = CHART_HEIGHT - CHART_MARGIN.bottom;
  const dayScale = scaleLinear(
    [firstDay, lastDay],
    [CHART_MARGIN.left, width - CHART_MARGIN.right],
  );
  const getX = (point: TrendPoint) => dayScale(point.epochDay);

  const drawnPoints = downsamplePoints(points, getX);
  const values = drawnPoints.flatMap(({ value, trend }) => [value, trend]);
  const valueScale = scaleLinear(
    [Math.min(...values) - VALUE_PADDING, Math.max(...values) + VALUE_PADDING],
    [baselineY, CHART_MARGIN.top],
  ).nice(VALUE_TICK_COUNT);
  const getTrendY = (point: TrendPoint) => valueScale(point.trend);

  return {
    dayScale,
    valueScale,
    dayTicks: getDayTicks(firstDay, lastDay),
    valueTicks: valueScale.ticks(VALUE_TICK_COUNT),
    spanDays: lastDay - firstDay,
    // A near-zero line with round caps draws a dot, so all readings are one path.
    dotsPath: drawnPoints
      .map((point) => `M${getX(point).toFixed(1)} ${valueScale(point.value).toFixed(1)}h0.01`)
      .join(''),
    trendPath: line(getX, getTrendY).curve(curveMonotoneX)(drawnPoints) ?? '',
    areaPath: area(getX, baselineY, getTrendY).curve(curveMonotoneX)(drawnPoints) ?? '',
  };
}
