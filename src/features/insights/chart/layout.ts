import { band, bar, curve, dot, type Point } from './paths';
import { computeAxis } from './scale';

export interface ChartData {
  /** Bars stack. Two lines get a band between them. */
  kind: 'bars' | 'lines';
  /** Each has one value a day, or null for a day with none. */
  series: (number | null)[][];
  /** The axis takes in these too. */
  including?: number[];
  /** The least distance between two marks on the axis. */
  smallestStep: number;
}

/** Nothing but coordinates: all that a drawing library gets. */
export interface Shapes {
  width: number;
  height: number;
  gridLines: number[];
  /** The y coordinate of the grid line at which bars start. */
  baseline: number;
  area: string;
  /** `marks` are the bars, or the dots on a line. */
  series: { line: string; marks: string }[];
}

/** Keeps dots and the axis's outer labels inside the picture. */
const INSET = 8;
const THINNEST_BAR = 2;

function stacks(series: ChartData['series']) {
  const totals: number[] = [];
  return series.map((values) =>
    values.flatMap((value, day) => {
      const from = totals[day] ?? 0;
      totals[day] = from + (value ?? 0);
      return value ? { day, from, to: from + value } : [];
    }),
  );
}

export function layOutChart(data: ChartData, width: number, height: number) {
  const { kind, series, including = [], smallestStep } = data;
  const slot = width / (series[0]?.length ?? 1);
  const segments = kind === 'bars' ? stacks(series) : [];
  const axisValues =
    kind === 'bars'
      ? [0, ...including, ...segments.flat().map(({ to }) => to)]
      : [...including, ...series.flat().filter((value) => value !== null)];
  const { ticks, min, max } = computeAxis(axisValues.length > 0 ? axisValues : [0], smallestStep);
  const xOf = (day: number) => (day + 0.5) * slot;
  const yOf = (value: number) => INSET + ((max - value) / (max - min)) * (height - 2 * INSET);

  function layOutBar({ day, from, to }: { day: number; from: number; to: number }) {
    const base = yOf(from) - (from > 0 ? 1 : 0);
    const length = Math.max(Math.abs(base - yOf(to)), THINNEST_BAR);
    const top = to > 0 ? base - length : base;
    return bar(xOf(day), Math.min(slot * 0.66, 26), top, top + length);
  }

  function layOutLines() {
    const points = series.map((values): Point[] =>
      values.flatMap((value, day) => (value === null ? [] : { x: xOf(day), y: yOf(value) })),
    );
    const upper = points[0] ?? [];
    const lower = points[1] ?? upper.map(({ x }) => ({ x, y: yOf(min) }));
    const radius = upper.length <= 14 ? 4 : upper.length <= 31 ? 2.5 : 1;
    return {
      area: band(upper, lower),
      series: points.map((line) => ({
        line: curve(line),
        marks: line.map((point) => dot(point, radius)).join(''),
      })),
    };
  }

  const drawn =
    kind === 'lines'
      ? layOutLines()
      : {
          area: '',
          series: segments.map((bars) => ({ line: '', marks: bars.map(layOutBar).join('') })),
        };
  const shapes: Shapes = {
    width,
    height,
    gridLines: ticks.map(yOf),
    baseline: yOf(Math.max(min, 0)),
    ...drawn,
  };
  return { shapes, slot, xOf, ticks: ticks.map((value) => ({ value, y: yOf(value) })) };
}

/** The day nearest to a share of the width that has a value, since a day can be thinner than a finger. */
export function dayNear({ series }: ChartData, share: number): number | null {
  const days = (series[0] ?? []).map((_value, day) => day);
  const distance = (day: number) => Math.abs(day + 0.5 - share * days.length);
  const filled = days.filter((day) => series.some((values) => values[day] !== null));
  return filled.sort((a, b) => distance(a) - distance(b))[0] ?? null;
}
