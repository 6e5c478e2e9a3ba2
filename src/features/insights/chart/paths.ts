export interface Point {
  x: number;
  y: number;
}

const short = (value: number) => Math.round(value * 10) / 10;
const at = (x: number, y: number) => `${short(x)} ${short(y)}`;

/** A smooth line through every point that never swings past one, so it shows no peak that was not there. */
export function curve(points: Point[]): string {
  const slope = (a?: Point, b?: Point) => (a && b ? (b.y - a.y) / (b.x - a.x) : null);
  function tangent(index: number) {
    const before = slope(points[index - 1], points[index]);
    const after = slope(points[index], points[index + 1]);
    if (before === null || after === null) return before ?? after ?? 0;
    return before * after > 0 ? (2 * before * after) / (before + after) : 0;
  }
  return points
    .map(({ x, y }, index) => {
      const from = points[index - 1];
      if (!from) return `M${at(x, y)}`;
      const third = (x - from.x) / 3;
      const leaving = at(from.x + third, from.y + third * tangent(index - 1));
      return `C${leaving} ${at(x - third, y - third * tangent(index))} ${at(x, y)}`;
    })
    .join('');
}

/** The area between two curves. */
export const band = (upper: Point[], lower: Point[]): string =>
  upper.length < 2 ? '' : `${curve(upper)}L${curve([...lower].reverse()).slice(1)}Z`;

export function dot({ x, y }: Point, radius: number): string {
  const half = (toX: number) => `A${radius} ${radius} 0 1 0 ${at(toX, y)}`;
  return `M${at(x - radius, y)}${half(x + radius)}${half(x - radius)}Z`;
}

/** A rounded bar around `x`, between two heights. */
export function bar(x: number, width: number, top: number, bottom: number): string {
  const round = short(Math.min(5, width / 2, (bottom - top) / 2));
  const [left, right] = [x - width / 2, x + width / 2];
  const corner = (toX: number, toY: number) => `A${round} ${round} 0 0 1 ${at(toX, toY)}`;
  return [
    `M${at(left, top + round)}${corner(left + round, top)}`,
    `H${short(right - round)}${corner(right, top + round)}`,
    `V${short(bottom - round)}${corner(right - round, bottom)}`,
    `H${short(left + round)}${corner(left, bottom - round)}Z`,
  ].join('');
}
