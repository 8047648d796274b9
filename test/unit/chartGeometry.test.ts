import { createRingArcs } from '@/components/charts/ringGeometry';
import { getMarkerFraction } from '@/components/charts/scaleGeometry';
import {
  createTrendGeometry,
  downsamplePoints,
  findNearestPoint,
} from '@/components/charts/trendGeometry';

function createPoints(valuesByDay) {
  return Object.entries(valuesByDay).map(([day, value]) => ({
    epochDay: Number(day),
    value,
    trend: value,
  }));
}

describe('trend chart', () => {
  const tenYearPoints = createPoints(
    Array.from({ length: 3650 }, (_, day) => (day === 1234 ? 95 : 80 + Math.sin(day))),
  );

  test('the time axis is proportional to the days between points', () => {
    const { dayScale } = createTrendGeometry(createPoints({ 0: 80, 1: 80, 10: 79 }), 300);
    expect((dayScale(1) - dayScale(0)) / (dayScale(10) - dayScale(0))).toBeCloseTo(0.1);
  });

  test('the value axis is fitted to the data', () => {
    const [min, max] = createTrendGeometry(createPoints([78, 80]), 300).valueScale.domain();
    expect(min).toBeGreaterThan(75);
    expect(max).toBeLessThan(83);
  });

  test.each([
    ['one point', createPoints([80])],
    ['equal points', createPoints([80, 80, 80])],
    ['ten years', tenYearPoints],
  ])('%s draws with finite coordinates', (_description, points) => {
    const { dotsPath, trendPath, areaPath } = createTrendGeometry(points, 300);
    expect(dotsPath + trendPath + areaPath).toMatch(/^M[\d\s.,MLCZh]+$/);
  });

  test('downsampling keeps a one-day peak', () => {
    expect(downsamplePoints(tenYearPoints, ({ epochDay }) => epochDay / 12)).toContain(
      tenYearPoints[1234],
    );
  });

  test('ten years are drawn with fewer points than the chart is wide', () => {
    expect(createTrendGeometry(tenYearPoints, 300).dotsPath.split('M').length).toBeLessThan(300);
  });

  test('a touch selects the nearest day', () => {
    expect(findNearestPoint(createPoints({ 0: 80, 10: 79, 30: 78 }), 19).value).toBe(79);
  });
});

test.each([
  [5, 0],
  [20, 0.5],
  [30, 0.75],
  [99, 1],
])('the scale marker for %p is at %p', (value, expected) => {
  const bands = [
    { category: 'low', from: 0 },
    { category: 'high', from: 20 },
  ];
  expect(getMarkerFraction(value, bands, { min: 10, max: 40 })).toBe(expected);
});

test('ring arcs follow each other and skip an absent macro', () => {
  expect(createRingArcs({ protein: 0.25, carbs: 0, fat: 0.75 }, 100, 2)).toEqual([
    { macro: 'protein', offset: 0, length: 23 },
    { macro: 'fat', offset: 25, length: 73 },
  ]);
});
