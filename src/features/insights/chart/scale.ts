/** Evenly spaced round values that enclose `min` and `max` in at most five steps. */
function computeTicks(min: number, max: number, minStep: number): number[] {
  const rawStep = Math.max((max - min) / 4, minStep);
  const power = 10 ** Math.floor(Math.log10(rawStep));
  const step = power * ([1, 2, 5].find((factor) => factor * power >= rawStep) ?? 10);
  const first = Math.floor(min / step);
  const last = Math.max(Math.ceil(max / step), first + 1);
  return Array.from({ length: last - first + 1 }, (_value, index) =>
    Number(((first + index) * step).toPrecision(15)),
  );
}

/** The ticks and the extent of a value axis that contains all of `values`. */
export function computeAxis(values: number[], minStep: number) {
  const minValue = Math.min(...values);
  const ticks = computeTicks(minValue, Math.max(...values), minStep);
  const [first = 0, second, third] = ticks;
  const max = Math.max(...ticks);
  // A negative value under half a step, such as a small refund, does not get a tick of its own.
  if (second === 0 && third && minValue > first / 2)
    return { ticks: ticks.slice(1), min: minValue, max };
  return { ticks, min: first, max };
}
