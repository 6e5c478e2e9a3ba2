/** The only part of Insights that uses the drawing library. It has coordinates and colours, and no value. */
import { useId } from 'react';
import Svg, { Defs, Line, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { radius, useTheme } from '../../../../ui';
import type { Shapes } from '../../chart/layout';

interface DrawingProps {
  shapes: Shapes;
  /** One for each series. */
  colors: string[];
  highlight: { x: number; width: number } | null;
}

export function Drawing({ shapes, colors, highlight }: DrawingProps) {
  const { width, height, gridLines, area, series } = shapes;
  const { color } = useTheme();
  const fade = `fade${useId().replace(/\W/g, '')}`;
  return (
    <Svg width={width} height={height}>
      <Defs>
        <LinearGradient id={fade} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors[0]} stopOpacity={0.22} />
          <Stop offset={1} stopColor={colors.at(-1)} stopOpacity={series.length > 1 ? 0.12 : 0} />
        </LinearGradient>
      </Defs>
      {highlight && (
        <Rect
          x={highlight.x - highlight.width / 2}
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
          strokeDasharray={index > 0 ? '3 4' : undefined}
        />
      ))}
      {area ? <Path d={area} fill={`url(#${fade})`} /> : null}
      {series.map(({ line }, index) =>
        line ? (
          <Path key={index} d={line} fill="none" stroke={colors[index]} strokeWidth={2} />
        ) : null,
      )}
      {series.map(({ marks }, index) =>
        marks ? <Path key={index} d={marks} fill={colors[index]} /> : null,
      )}
    </Svg>
  );
}
