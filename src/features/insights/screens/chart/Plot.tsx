import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View, type GestureResponderEvent } from 'react-native';
import { weekdayOf, type Day } from '../../../../base/calendar';
import { useDevice } from '../../../../shell/phone';
import { useCalendar } from '../../../../shell/time';
import { spacing, Text, type } from '../../../../ui';
import { dayNear, layOutChart, type ChartData } from '../../chart/layout';
import { writeNumber } from '../../numbers';
import { Drawing, type Paint } from './Drawing';

interface PlotProps {
  data: ChartData;
  days: Day[];
  paints: Paint[];
  /** What a screen reader says in place of the picture. */
  summary: string;
  selected: number | null;
  onSelect: (day: number | null) => void;
}

const HEIGHT = 172;
/** The axes grow only this much with large text. Every value is also in the text above them. */
const MAX_SCALE = 1.25;
const DIGIT_WIDTH = 7;
const DAY_WIDTH = 64;

export const PLOT_HEIGHT = HEIGHT + type.caption.lineHeight * MAX_SCALE;

const axisText = {
  variant: 'caption',
  tone: 'muted',
  numberOfLines: 1,
  maxFontSizeMultiplier: MAX_SCALE,
} as const;

/** The picture with its two axes. A tap picks the nearest day, and a second tap lets it go. */
export function Plot({ data, days, paints, summary, selected, onSelect }: PlotProps) {
  const { locale } = useDevice();
  const calendar = useCalendar();
  const scale = Math.min(useWindowDimensions().fontScale, MAX_SCALE);
  const [width, setWidth] = useState(0);
  const { shapes, ticks, slot, xOf } = layOutChart(data, width, HEIGHT);
  const marks = ticks.map(({ value, y }) => ({ y, text: writeNumber(String(value), locale) }));
  const digits = Math.max(2, ...marks.map(({ text }) => text.length));
  const isWeek = days.length <= 7;
  const stride = isWeek ? 1 : Math.ceil((DAY_WIDTH * scale) / slot);

  function tap({ nativeEvent }: GestureResponderEvent) {
    const day = dayNear(data, nativeEvent.locationX / width);
    onSelect(day === selected ? null : day);
  }

  return (
    // Time runs from left to right in every language, as the drawing does.
    <View accessible role="img" aria-label={summary} style={[styles.frame, { direction: 'ltr' }]}>
      <View
        style={styles.picture}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderRelease={tap}
      >
        {width > 0 && (
          <View style={styles.untouchable}>
            <Drawing
              shapes={shapes}
              paints={paints}
              highlight={selected === null ? null : { x: xOf(selected), width: Math.max(slot, 6) }}
            />
            {days.map(
              (day, index) =>
                index % stride === Math.floor(stride / 2) && (
                  <Text
                    key={day}
                    {...axisText}
                    centered
                    style={[styles.day, { start: xOf(index) - DAY_WIDTH / 2 }]}
                  >
                    {isWeek ? calendar.weekday(weekdayOf(day)) : calendar.shortDay(day)}
                  </Text>
                ),
            )}
          </View>
        )}
      </View>
      <View style={{ width: digits * DIGIT_WIDTH * scale + spacing.md }}>
        {marks.map(({ y, text }) => (
          <Text
            key={text}
            {...axisText}
            figures
            style={[styles.mark, { top: y - (type.caption.lineHeight * scale) / 2 }]}
          >
            {text}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', height: PLOT_HEIGHT },
  picture: { flex: 1 },
  untouchable: { pointerEvents: 'none' },
  day: { position: 'absolute', top: HEIGHT, width: DAY_WIDTH },
  mark: { position: 'absolute', end: 0 },
});
