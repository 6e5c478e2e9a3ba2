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

export const table = (heading: string[], rows: Content[][]): Markup => markup`<table>
<thead><tr>${heading.map((cell) => markup`<th>${cell}</th>`)}</tr></thead>
<tbody>${rows.map((row) => markup`<tr>${row.map((cell) => markup`<td><bdi>${cell}</bdi></td>`)}</tr>\n`)}</tbody>
</table>`;

/** One sheet of A4 or Letter. It runs nothing and fetches nothing. */
export const printablePage = (title: string, body: Content): string =>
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
h2 { margin: 11pt 0 3pt; font-size: 11pt; color: #09675f }
p { margin: 2pt 0; color: #515d64 }
header { padding-bottom: 5pt; border-bottom: 2px solid #09675f }
footer { margin-top: 9pt; font-size: 8pt }
table { width: 100%; border-collapse: collapse; font-variant-numeric: tabular-nums }
th, td { padding: 2pt 8pt 2pt 0; border-bottom: 1px solid #dce2e5; text-align: start; vertical-align: top; overflow-wrap: break-word }
th, figcaption { font-size: 8pt; font-weight: 600; color: #515d64 }
.columns { display: flex; flex-wrap: wrap; gap: 0 16pt; align-items: start }
.columns > * { flex: 1 1 80mm; min-width: 0; margin: 0 }
.columns td { white-space: nowrap }
.columns td:last-child { width: 100%; max-width: 0; overflow: hidden; text-overflow: ellipsis }
figcaption { margin-top: 8pt }
svg { display: block; width: 100%; font-size: 10px; fill: #515d64 }
</style>
${body}
</html>
`.source;
