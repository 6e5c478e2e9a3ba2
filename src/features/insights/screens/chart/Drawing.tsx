/** The only part of Insights that uses the drawing library. It has coordinates and colours, and no value. */
import { useId } from 'react';
import Svg, { Defs, G, Line, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { radius, useTheme } from '../../../../ui';
import type { Shapes } from '../../chart/layout';

/** A series with a `fill` is outlined in `color`, so that it differs by more than hue. */
export interface Paint {
  color: string;
  fill?: string;
}

interface DrawingProps {
  shapes: Shapes;
  /** One for each series. */
  paints: Paint[];
  highlight: { x: number; width: number } | null;
}

export function Drawing({ shapes, paints, highlight }: DrawingProps) {
  const { width, height, gridLines, baseline, area, series } = shapes;
  const { color } = useTheme();
  const fade = `fade${useId().replace(/\W/g, '')}`;
  return (
    <Svg width={width} height={height}>
      <Defs>
        <LinearGradient id={fade} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={paints[0]?.color} stopOpacity={0.22} />
          <Stop
            offset={1}
            stopColor={paints.at(-1)?.color}
            stopOpacity={series.length > 1 ? 0.12 : 0}
          />
        </LinearGradient>
      </Defs>
      {highlight && (
        <Rect
          transform={`translate(${highlight.x - highlight.width / 2} 0)`}
          width={highlight.width}
          height={height}
          rx={Math.min(radius.sm, highlight.width / 2)}
          fill={color.outline}
          fillOpacity={0.22}
        />
      )}
      {gridLines.map((y, index) => (
        <Line
          key={index}
          x2={width}
          y1={y}
          y2={y}
          stroke={color.border}
          strokeDasharray={y === baseline ? undefined : '3 4'}
        />
      ))}
      {area ? <Path d={area} fill={`url(#${fade})`} /> : null}
      {paints.map(({ color: stroke, fill }, index) => {
        const { line, marks } = series[index] ?? {};
        return (
          <G key={index}>
            {line ? <Path d={line} fill="none" stroke={stroke} strokeWidth={2} /> : null}
            {marks ? <Path d={marks} fill={fill ?? stroke} stroke={fill && stroke} /> : null}
          </G>
        );
      })}
    </Svg>
  );
}
