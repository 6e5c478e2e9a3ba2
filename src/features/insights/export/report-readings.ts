import type { DayRange } from '../../../base/calendar';
import type { DateFormats } from '../../../base/format';
import { layOutChart } from '../chart/layout';
import { readingChart } from '../chart/readings';
import { grouped } from '../lists';
import { READING_TYPES } from '../measures';
import { writeNumber, type NumberLocale } from '../numbers';
import type { Reading, ReadingSummary } from '../readings';
import { dotted, READING_NAMES, writeMeasure } from '../wording';
import { ACCENT_COLOR, BORDER_COLOR, markup, renderTable, type Content } from './markup';

export interface Formatting {
  locale: NumberLocale;
  formats: DateFormats;
}

const CHART_HEIGHT = 104;
const FULL_CHART_WIDTH = 666;
const HALF_CHART_WIDTH = 304;

function renderChart(
  { latest, daily }: ReadingSummary,
  range: DayRange,
  width: number,
  { locale, formats }: Formatting,
) {
  const { shapes, ticks } = layOutChart(readingChart(latest.type, daily), width, CHART_HEIGHT);
  const caption = `${READING_NAMES[latest.type]} (${latest.unit}), daily average`;
  const gridLines = ticks.map(
    ({ value, y }) => markup`<path d="M0 ${y}H${width}" stroke="${BORDER_COLOR}"/>
<text x="${width + 6}" y="${y + 3}">${writeNumber(String(value), locale)}</text>`,
  );
  const lines = shapes.series.map(
    ({ line, marks }) => markup`<path d="${marks}" fill="${ACCENT_COLOR}"/>
<path d="${line}" fill="none" stroke="${ACCENT_COLOR}" stroke-width="1.5"/>`,
  );
  return markup`<figure><figcaption>${caption}</figcaption>
<svg role="img" aria-label="${caption}" viewBox="0 0 ${width + 36} ${CHART_HEIGHT + 12}">
${gridLines}<path d="${shapes.area}" fill="${ACCENT_COLOR}" opacity="0.08"/>${lines}
<text y="${CHART_HEIGHT + 8}">${formats.day(range.from)}</text>
<text x="${width}" y="${CHART_HEIGHT + 8}" text-anchor="end">${formats.day(range.to)}</text>
</svg></figure>`;
}

/** A table of statistics for each reading type, and charts of the first two types. */
export function renderOverview(
  summaries: ReadingSummary[],
  range: DayRange,
  formatting: Formatting,
): Content {
  const { locale, formats } = formatting;
  const rows = summaries.map(({ latest, average, lowest, highest, count }) => [
    markup`<b>${READING_NAMES[latest.type]}</b>`,
    `${writeMeasure(latest, locale)} (${formats.day(latest.day)})`,
    ...[average, lowest, highest].map((measure) => writeMeasure(measure, locale)),
    count,
  ]);
  const charted = summaries.filter(({ count }) => count > 1).slice(0, 2);
  const width = charted.length > 1 ? HALF_CHART_WIDTH : FULL_CHART_WIDTH;
  const charts = charted.map((summary) => renderChart(summary, range, width, formatting));
  return [
    renderTable('overview', ['Reading', 'Latest', 'Average', 'Lowest', 'Highest', 'Count'], rows),
    markup`<div class="charts">${charts}</div>`,
  ];
}

/** One row for each day of `readings`, newest first, truncated to `maxLines` lines of text. */
export function renderDailyTable(
  readings: Reading[],
  maxLines: number,
  { locale, formats }: Formatting,
): Content {
  const types = READING_TYPES.filter((type) => readings.some((reading) => reading.type === type));
  const days = [...grouped(readings, ({ day }) => day)].reverse();

  function renderReading(reading: Reading) {
    const time = reading.type === 'bp' && markup`<small>${formats.time(reading.time)}</small>`;
    return markup`<div>${writeMeasure(reading, locale)} ${time}</div>`;
  }

  const rows: Content[][] = [];
  let lineCount = 0;
  for (const [day, dayReadings] of days) {
    const cells = types.map((type) => dayReadings.filter((reading) => reading.type === type));
    lineCount += Math.max(...cells.map((cell) => cell.length));
    if (lineCount > maxLines) break;
    const notes = dotted(...dayReadings.map(({ note }) => note));
    rows.push([formats.day(day), ...cells.map((cell) => cell.map(renderReading)), notes]);
  }
  if (rows.length === 0) return false;

  const suffix = rows.length < days.length && `: the latest ${rows.length} of ${days.length}`;
  const headers = ['Day', ...types.map((type) => READING_NAMES[type]), 'Notes'];
  return [markup`<h2>Day by day${suffix}</h2>`, renderTable('daily', headers, rows)];
}
