/** HTML that is safe to put in a page. Only `markup` makes it. */
export interface Markup {
  source: string;
}

export type Content = Markup | string | number | false | Content[];

function sourceOf(content: Content): string {
  if (content === false) return '';
  if (Array.isArray(content)) return content.map(sourceOf).join('');
  if (typeof content === 'object') return content.source;
  return String(content).replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);
}

/** A template in which whatever is filled in stays text, unless it is itself markup. */
export const markup = (parts: TemplateStringsArray, ...filled: Content[]): Markup => ({
  source: parts.map((part, index) => part + sourceOf(filled[index] ?? false)).join(''),
});

export const renderTable = (
  className: string,
  headers: string[],
  rows: Content[][],
): Markup => markup`<table class="${className}">
<thead><tr>${headers.map((cell) => markup`<th>${cell}</th>`)}</tr></thead>
<tbody>${rows.map((row) => markup`<tr>${row.map((cell) => markup`<td><bdi>${cell}</bdi></td>`)}</tr>\n`)}</tbody>
</table>`;

/** Print colours, independent of the theme. */
export const ACCENT_COLOR = '#09675f';
export const BORDER_COLOR = '#dce2e5';

/** An HTML document for one A4 or Letter page, with no scripts or external resources. */
export const renderPrintablePage = (title: string, body: Content): string =>
  markup`<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>${title}</title>
<style>
@page { margin: 12mm }
body { max-width: 186mm; margin: 0 auto; font: 9pt/1.3 system-ui, sans-serif; color: #141a1d; background: #fff }
@media screen { body { padding: 24px 16px } }
h1 { margin: 0; font-size: 17pt }
h2 { margin: 11pt 0 3pt; font-size: 11pt; color: ${ACCENT_COLOR} }
p { margin: 2pt 0; color: #515d64 }
header { padding-bottom: 5pt; border-bottom: 2px solid ${ACCENT_COLOR} }
footer { margin-top: 9pt; font-size: 8pt }
table { width: 100%; border-collapse: collapse; font-variant-numeric: tabular-nums }
th, td { padding: 1.5pt 10pt 1.5pt 0; border-bottom: 1px solid ${BORDER_COLOR}; text-align: start; vertical-align: top; overflow-wrap: break-word }
th, figcaption { font-size: 8pt; font-weight: 600; color: #515d64 }
small { color: #515d64 }
.medications td:first-child { font-weight: 600 }
.medications td:nth-child(n + 3), .daily :is(th, td) { white-space: nowrap }
.daily :is(th, td) { padding-inline-end: 16pt }
.daily td:last-child { width: 100%; max-width: 0; overflow: hidden; text-overflow: ellipsis }
.charts { display: flex; flex-wrap: wrap; gap: 0 16pt }
figure { flex: 1 1 80mm; min-width: 0; margin: 0 }
figcaption { margin-top: 8pt }
svg { display: block; width: 100%; font-size: 10px; fill: #515d64 }
</style>
${body}
</html>
`.source;
