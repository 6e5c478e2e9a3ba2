/** Round values, evenly spaced, that enclose `least` and `most` in at most five steps. */
export function ticksFor(least: number, most: number, smallestStep: number): number[] {
  const rough = Math.max((most - least) / 4, smallestStep);
  const power = 10 ** Math.floor(Math.log10(rough));
  const step = power * ([1, 2, 5].find((factor) => factor * power >= rough) ?? 10);
  const first = Math.floor(least / step);
  const last = Math.max(Math.ceil(most / step), first + 1);
  return Array.from({ length: last - first + 1 }, (_, index) =>
    Number(((first + index) * step).toPrecision(15)),
  );
}
