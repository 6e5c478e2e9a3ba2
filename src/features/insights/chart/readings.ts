import type { ReadingType } from '../measures';
import type { ReadingSummary } from '../readings';
import type { ChartData } from './layout';

const AXES: Record<ReadingType, Omit<ChartData, 'series'>> = {
  bp: { kind: 'lines', smallestStep: 10 },
  weight: { kind: 'lines', smallestStep: 0.5 },
  sleep: { kind: 'bars', smallestStep: 2, including: [8] },
  mood: { kind: 'lines', smallestStep: 1, including: [1, 5] },
};

/** Each day's average, as the screen and the report both draw it. */
export const readingChart = (type: ReadingType, daily: ReadingSummary['daily']): ChartData => ({
  ...AXES[type],
  series: (type === 'bp' ? [0, 1] : [0]).map((index) =>
    daily.map((day) => day && Number(day.average.values[index])),
  ),
});
