import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { daysIn, type DayRange } from '../../../../base/calendar';
import { useCalendar } from '../../../../shell/time';
import { Card, Center, Column, radius, Row, Segments, spacing, Text } from '../../../../ui';
import type { ChartData } from '../../chart/layout';
import type { Paint } from './Drawing';
import { Plot, PLOT_HEIGHT } from './Plot';

/** How many days the charts cover, shared by the tabs. */
export interface Span {
  days: number;
  range: DayRange;
  onChange: (days: number) => void;
}

export const SPANS = [7, 30, 90].map((value) => ({ value, label: `${value} days` }));

interface Readout {
  figure: string;
  detail: string;
}

interface ChartCardProps {
  title: string;
  span: Span;
  /** The days of `data`, which lag behind `span` while it is read. */
  range: DayRange;
  /** Null when those days have nothing to draw. */
  chart: {
    data: ChartData;
    whole: Readout;
    /** Nullish for a day without a value. */
    ofDay: (index: number) => Readout | null | undefined;
  } | null;
  /** One for each series. Those with a label make a legend. */
  keys: (Paint & { label?: string })[];
  children?: ReactNode;
}

export function ChartCard({ title, span, range, chart, keys, children }: ChartCardProps) {
  const calendar = useCalendar();
  const [selection, setSelection] = useState<{ chartKey: string; index: number | null }>();
  const days = daysIn(range);
  const chartKey = `${title} ${range.from}`;
  const index = selection?.chartKey === chartKey ? selection.index : null;
  const day = days[index ?? -1];
  const ofDay = index === null ? null : chart?.ofDay(index);
  const { figure = '–', detail = ' ' } = ofDay ?? chart?.whole ?? {};

  return (
    <Card>
      <Column accessible aria-live="polite">
        <Text variant="label" tone="muted">
          {title} · {day && ofDay ? calendar.day(day) : calendar.range(range)}
        </Text>
        <Text variant="heading" figures>
          {figure}
        </Text>
        <Text variant="small" tone="muted" figures>
          {detail}
        </Text>
      </Column>
      {chart ? (
        <Plot
          data={chart.data}
          days={days}
          paints={keys}
          summary={`Chart. ${title}, last ${days.length} days: ${chart.whole.figure}. ${chart.whole.detail}.`}
          selected={ofDay ? index : null}
          onSelect={(next) => setSelection({ chartKey, index: next })}
        />
      ) : (
        <Center style={{ minHeight: PLOT_HEIGHT }}>
          <Text tone="muted">Nothing in these {days.length} days</Text>
        </Center>
      )}
      {keys.length > 1 && (
        <Row wrap style={styles.legend}>
          {keys.map(({ color, fill = color, label }) => (
            <Row key={label} gap="xs">
              <View style={[styles.swatch, { backgroundColor: fill, borderColor: color }]} />
              <Text variant="caption" tone="muted">
                {label}
              </Text>
            </Row>
          ))}
        </Row>
      )}
      <Segments label="Period" options={SPANS} value={span.days} onChange={span.onChange} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  legend: { justifyContent: 'center', columnGap: spacing.lg },
  swatch: { width: 10, height: 10, borderWidth: 1, borderRadius: radius.full },
});
