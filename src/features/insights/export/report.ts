import { isIn, type DayRange } from '../../../base/calendar';
import type { DateFormats } from '../../../base/format';
import type { Space } from '../../../storage/space';
import { adherenceOf } from '../adherence';
import { layOutChart } from '../chart/layout';
import { readingChart } from '../chart/readings';
import { planDoses, type PlannedDose } from '../dose-plan';
import { READING_TYPES } from '../measures';
import { listMedications, type Medication } from '../medications';
import { writeNumber, type NumberLocale } from '../numbers';
import type { Profile } from '../profiles';
import { allReadingsIn, readingSummary, type Reading, type ReadingSummary } from '../readings';
import { percentTaken, READING_NAMES, writeMeasure, writeRegimen } from '../wording';
import { markup, printablePage, table, type Content } from './markup';

interface Style {
  locale: NumberLocale;
  formats: DateFormats;
}

/** The lines that the page has for medications and single readings. No medication is ever left out. */
const LINES = 26;

function medicationRows(
  { id, name, current, history }: Medication,
  doses: PlannedDose[],
  range: DayRange,
  { day, time }: DateFormats,
): Content[][] {
  const own = doses.filter(({ medicationId }) => medicationId === id);
  const adherence = adherenceOf(own);
  const { taken, total, skipped, missed } = adherence;
  const extra = own.filter(({ scheduled }) => !scheduled).length;
  const earlier = history.filter((_regimen, index) => {
    const next = history[index + 1];
    return next && isIn(range, next.sinceDay);
  });
  return [
    [
      markup`<b>${name}</b>`,
      writeRegimen(current, time),
      day(current.sinceDay),
      total > 0 ? `${taken} of ${total} (${percentTaken(adherence)})` : '–',
      skipped,
      missed,
      extra,
    ],
    ...earlier
      .reverse()
      .map((old) => ['', `Before: ${writeRegimen(old, time)}`, day(old.sinceDay), '', '', '', '']),
  ];
}

function figure({ latest, daily }: ReadingSummary, range: DayRange, width: number, style: Style) {
  const height = 104;
  const { shapes, ticks } = layOutChart(readingChart(latest.type, daily), width, height);
  const caption = `${READING_NAMES[latest.type]} (${latest.unit}), daily average`;
  const marks = ticks.map(
    ({ value, y }) => markup`<path d="M0 ${y}H${width}" stroke="#dce2e5"/>
<text x="${width + 6}" y="${y + 3}">${writeNumber(String(value), style.locale)}</text>`,
  );
  const lines = shapes.series.map(
    (series) => markup`<path d="${series.line}" fill="none" stroke="#09675f" stroke-width="1.5"/>
<path d="${series.marks}" fill="#09675f"/>`,
  );
  return markup`<figure><figcaption>${caption}</figcaption>
<svg role="img" aria-label="${caption}" viewBox="0 0 ${width + 36} ${height + 12}">
${marks}<path d="${shapes.area}" fill="#09675f" opacity="0.08"/>${lines}
<text y="${height + 8}">${style.formats.day(range.from)}</text>
<text x="${width}" y="${height + 8}" text-anchor="end">${style.formats.day(range.to)}</text>
</svg></figure>`;
}

function overview(summaries: ReadingSummary[], range: DayRange, style: Style): Content {
  const rows = summaries.map(({ latest, average, lowest, highest, count }) => [
    markup`<b>${READING_NAMES[latest.type]}</b>`,
    `${writeMeasure(latest, style.locale)} (${style.formats.day(latest.day)})`,
    ...[average, lowest, highest].map((measure) => writeMeasure(measure, style.locale)),
    count,
  ]);
  const drawn = summaries.filter(({ count }) => count > 1).slice(0, 2);
  const width = drawn.length > 1 ? 304 : 666;
  return [
    table(['Reading', 'Latest', 'Average', 'Lowest', 'Highest', 'Count'], rows),
    markup`<div class="columns">${drawn.map((one) => figure(one, range, width, style))}</div>`,
  ];
}

function latestReadings(all: Reading[], lines: number, { locale, formats }: Style): Content {
  const rows = [...all]
    .reverse()
    .slice(0, 2 * Math.max(0, lines))
    .map((reading) => [
      `${formats.day(reading.day)}, ${formats.time(reading.time)}`,
      `${reading.type === 'bp' ? 'BP' : READING_NAMES[reading.type]} ${writeMeasure(reading, locale)}`,
      reading.note,
    ]);
  const half = Math.ceil(rows.length / 2);
  const halves = [rows.slice(0, half), rows.slice(half)].filter((part) => part.length > 0);
  const title = rows.length < all.length ? `Latest ${rows.length} of ${all.length}` : 'All';
  return (
    rows.length > 0 &&
    markup`<h2>${title} readings</h2>
<div class="columns">${halves.map((part) => markup`<div>${table(['When', 'Reading', 'Note'], part)}</div>`)}</div>`
  );
}

/** One printable page of a profile's medications and readings. */
export async function doctorsReport(space: Space, profile: Profile, range: DayRange, style: Style) {
  const { doses } = await planDoses(space, range, profile.id);
  const medications = (await listMedications(space, profile.id))
    .filter(({ current }) => current.active || current.sinceDay >= range.from)
    .flatMap((medication) => medicationRows(medication, doses, range, style.formats));
  const readings = await allReadingsIn(space, profile.id, range);
  const summaries = (
    await Promise.all(READING_TYPES.map((type) => readingSummary(space, profile.id, type, range)))
  ).filter((summary) => summary !== null);
  const heading = ['Name', 'Dose and times', 'Since', 'Taken', 'Skipped', 'Missed', 'Extra'];
  const none = markup`<p>None recorded in this period.</p>`;

  return printablePage(
    `Health report: ${profile.name}`,
    markup`<header><h1>Health report: <bdi>${profile.name}</bdi></h1>
<p>${style.formats.day(range.from)} to ${style.formats.day(range.to)}</p></header>
<h2>Medications</h2>
${medications.length > 0 ? table(heading, medications) : none}
<h2>Readings</h2>
${summaries.length > 0 ? overview(summaries, range, style) : none}
${latestReadings(readings, LINES - medications.length, style)}
<footer><p>Recorded at home. A dose that was not logged counts as missed. Extra doses were taken outside the schedule or as needed.</p></footer>`,
  );
}
