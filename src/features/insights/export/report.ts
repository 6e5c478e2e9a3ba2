import { isIn, type DayRange } from '../../../base/calendar';
import type { DateFormats } from '../../../base/format';
import type { Space } from '../../../storage/space';
import { adherenceOf } from '../adherence';
import { planDoses, type PlannedDose } from '../dose-plan';
import { READING_TYPES } from '../measures';
import { listMedications, type Medication } from '../medications';
import type { Profile } from '../profiles';
import { allReadingsIn, getReadingSummary } from '../readings';
import { percentTaken, writeRegimen } from '../wording';
import { markup, renderPrintablePage, renderTable } from './markup';
import { renderDailyTable, renderOverview, type Formatting } from './report-readings';

/** Lines that the medication and daily tables share on one page. Only the daily one is truncated. */
const AVAILABLE_LINES = 21;
/** The approximate number of characters that the name and dose columns share on one line. */
const LINE_LENGTH = 54;
/** A conservative width of either column, in characters, once their cells wrap. */
const WRAPPED_CELL_LENGTH = 21;

function buildMedicationRows(
  { id, name, current, history }: Medication,
  allDoses: PlannedDose[],
  range: DayRange,
  formats: DateFormats,
): string[][] {
  const doses = allDoses.filter(({ medicationId }) => medicationId === id);
  const adherence = adherenceOf(doses);
  const { taken, total, skipped, missed } = adherence;
  const extraCount = doses.filter(({ scheduled }) => !scheduled).length;
  const replacedRegimens = history.filter((_regimen, index) => {
    const next = history[index + 1];
    return next && isIn(range, next.sinceDay);
  });
  const currentRow = [
    name,
    writeRegimen(current, formats.time),
    formats.day(current.sinceDay),
    total > 0 ? `${taken} of ${total} (${percentTaken(adherence)})` : '–',
    ...[skipped, missed, extraCount].map(String),
  ];
  const historyRows = replacedRegimens.reverse().map((regimen) => {
    const description = `Before: ${writeRegimen(regimen, formats.time)}`;
    return ['', description, formats.day(regimen.sinceDay), '', '', '', ''];
  });
  return [currentRow, ...historyRows];
}

/** An upper estimate of the lines that medication `rows` occupy. */
function estimateLineCount(rows: string[][]): number {
  const lengths = rows.map(([name = '', dose = '']) => ({ name: name.length, dose: dose.length }));
  const getWidth = (column: 'name' | 'dose') => Math.max(...lengths.map((row) => row[column]));
  if (getWidth('name') + getWidth('dose') <= LINE_LENGTH) return rows.length;
  return lengths.reduce(
    (count, { name, dose }) => count + Math.ceil(Math.max(name, dose) / WRAPPED_CELL_LENGTH),
    0,
  );
}

/** One printable HTML page of a profile's medications and readings in `range`. */
export async function renderHealthReport(
  space: Space,
  profile: Profile,
  range: DayRange,
  formatting: Formatting,
) {
  const { formats } = formatting;
  const { doses } = await planDoses(space, range, profile.id);
  const medicationRows = (await listMedications(space, profile.id))
    .filter(({ current }) => current.active || current.sinceDay >= range.from)
    .flatMap((medication) => buildMedicationRows(medication, doses, range, formats));
  const readings = await allReadingsIn(space, profile.id, range);
  const summaries = (
    await Promise.all(
      READING_TYPES.map((type) => getReadingSummary(space, profile.id, type, range)),
    )
  ).filter((summary) => summary !== null);
  const headers = ['Name', 'Dose and times', 'Since', 'Taken', 'Skipped', 'Missed', 'Extra'];
  const emptyNotice = markup`<p>None recorded in this period.</p>`;

  return renderPrintablePage(
    `Health report: ${profile.name}`,
    markup`<header><h1>Health report: <bdi>${profile.name}</bdi></h1>
<p>${formats.day(range.from)} to ${formats.day(range.to)}</p></header>
<h2>Medications</h2>
${medicationRows.length > 0 ? renderTable('medications', headers, medicationRows) : emptyNotice}
<h2>Readings</h2>
${summaries.length > 0 ? renderOverview(summaries, range, formatting) : emptyNotice}
${renderDailyTable(readings, AVAILABLE_LINES - estimateLineCount(medicationRows), formatting)}
<footer><p>Recorded at home. A dose that was not logged counts as missed. Extra doses were taken outside the schedule or as needed.
“Since” is the day on which a dose was entered in the app. Blood pressure is ranked by its systolic value.</p></footer>`,
  );
}
