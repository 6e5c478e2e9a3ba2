import { useCallback } from 'react';
import type { DayRange } from '../../../../base/calendar';
import { counted } from '../../../../base/format';
import { useLive, useLiveList } from '../../../../shell/live';
import { useDevice } from '../../../../shell/phone';
import { useAppNavigation } from '../../../../shell/routes';
import { useCalendar } from '../../../../shell/time';
import type { Measure } from '../../../../storage/schema/insights';
import type { Space } from '../../../../storage/space';
import { Column, List, ListRow, useTheme } from '../../../../ui';
import { readingChart } from '../../chart/readings';
import type { ReadingType } from '../../measures';
import type { NumberLocale } from '../../numbers';
import { listReadings, getReadingSummary, type Reading, type ReadingSummary } from '../../readings';
import { dotted, MOODS, READING_NAMES, writeMeasure, writeValues } from '../../wording';
import { ChartCard } from '../chart/ChartCard';
import type { TabProps } from '../parts';
import { TypeChoice } from './TypeChoice';

const summarise = async (space: Space, profileId: string, type: ReadingType, range: DayRange) => ({
  type,
  range,
  summary: await getReadingSummary(space, profileId, type, range),
});

function chartOf(type: ReadingType, summary: ReadingSummary, locale: NumberLocale) {
  const { daily, lowest, highest } = summary;
  const readout = (part: { average: Measure; count: number }, more = '') => ({
    figure: writeMeasure(part.average, locale),
    detail: part.count > 1 ? `Average of ${part.count}${more}` : counted(part.count, 'reading'),
  });
  const spread = `, from ${writeValues(lowest, locale)} to ${writeValues(highest, locale)}`;
  return {
    data: readingChart(type, daily),
    whole: readout(summary, spread),
    ofDay: (index: number) => daily[index] && readout(daily[index]),
  };
}

function ReadingRow({ reading, profileId }: { reading: Reading; profileId: string }) {
  const { id, type, values, day, time, note } = reading;
  const { locale } = useDevice();
  const navigation = useAppNavigation();
  const calendar = useCalendar();
  return (
    <ListRow
      title={dotted(writeMeasure(reading, locale), type === 'mood' && MOODS[values.join()])}
      detail={dotted(`${calendar.day(day)}, ${calendar.time(time)}`, note)}
      lines={2}
      onPress={() => navigation.navigate('Reading', { profileId, id, type })}
    />
  );
}

export function HealthTab({ profileId, span, type }: TabProps & { type: ReadingType }) {
  const { locale } = useDevice();
  const { tint } = useTheme();
  const navigation = useAppNavigation();
  const shown = useLive(summarise, profileId, type, span.range);
  const { items, loadMore } = useLiveList(listReadings, profileId, type);
  const renderReading = useCallback(
    // The key remounts the rows at midnight, when "Today" becomes "Yesterday".
    (reading: Reading) => (
      <ReadingRow key={span.range.to} reading={reading} profileId={profileId} />
    ),
    [profileId, span.range.to],
  );
  if (!shown) return null;

  const keys = {
    bp: [
      { color: tint.red.strong, label: 'Systolic' },
      { color: tint.blue.strong, label: 'Diastolic' },
    ],
    weight: [{ color: tint.teal.strong }],
    sleep: [{ color: tint.purple.strong }],
    mood: [{ color: tint.orange.strong }],
  };

  return (
    <List
      items={items}
      onEndReached={loadMore}
      header={
        <Column gap="lg">
          <TypeChoice value={type} onChange={(next) => navigation.setParams({ type: next })} />
          <ChartCard
            title={READING_NAMES[shown.type]}
            span={span}
            range={shown.range}
            keys={keys[shown.type]}
            chart={shown.summary && chartOf(shown.type, shown.summary, locale)}
          />
        </Column>
      }
      render={renderReading}
    />
  );
}
