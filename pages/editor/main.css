/* The app sets the root font size and the custom properties from its theme. */
body {
  margin: 0;
  background: var(--surface);
  color: var(--text);
  font-family: -apple-system, Roboto, system-ui, sans-serif;
  line-height: 1.5;
  -webkit-text-size-adjust: none;
  -webkit-tap-highlight-color: transparent;
}
main {
  position: absolute;
  inset: 0;
  overflow: hidden auto;
}
.tiptap {
  box-sizing: border-box;
  min-height: 100%;
  /* On Android, tentap sets an inline padding-bottom of 0. */
  padding: 12px 16px 32px !important;
  outline: none;
  caret-color: var(--accent);
}
.is-editor-empty:first-child::before {
  content: attr(data-placeholder);
  position: absolute;
  color: var(--muted);
  pointer-events: none;
}
.ProseMirror-selectednode {
  outline: 2px solid var(--accent);
}

:is(p, h1, h2, h3, h4, h5, h6, ul, ol, blockquote, pre, table) {
  margin: 0 0 0.5rem;
}
:is(p, h1, h2, h3, h4, h5, h6) {
  unicode-bidi: plaintext;
}
:is(h1, h2, h3, h4, h5, h6) {
  font-size: 1rem;
  font-weight: 600;
  line-height: 1.3;
}
* + :is(h1, h2, h3, h4, h5, h6) {
  margin-top: 1rem;
}
h1 {
  font-size: 1.3rem;
}
h2 {
  font-size: 1.125rem;
}
a {
  color: var(--accent);
  text-decoration: underline;
}
blockquote {
  padding-inline-start: 12px;
  border-inline-start: 3px solid var(--outline);
  color: var(--muted);
}
hr {
  margin: 1rem 0;
  border: 0;
  border-top: 1px solid var(--outline);
}

:is(ul, ol) {
  padding-inline-start: 1.875rem;
}
li :is(p, ul, ol) {
  margin-bottom: 0.25rem;
}
[data-type='taskList'] {
  padding: 0;
}
[data-type='taskList'] > li {
  display: flex;
  align-items: flex-start;
}
/* The negative margin enlarges the checkbox's touch target. */
li > label {
  display: flex;
  margin-inline-start: -14px;
  padding-block: 0.625rem;
  padding-inline: 14px 0.625rem;
}
li > label > input {
  width: 1.25rem;
  height: 1.25rem;
  margin: 0;
  accent-color: var(--accent);
}
li > label + div {
  flex: 1;
  min-width: 0;
  padding-top: 0.5rem;
}
[data-checked='true'] > div > p {
  color: var(--muted);
  text-decoration: line-through;
}

:is(code, span[data-source]) {
  font-family: ui-monospace, Menlo, monospace;
  font-size: 0.875em;
}
:where(pre, code, [data-image]) {
  padding: 0.125em 0.25em;
  border-radius: 4px;
  background: var(--fill);
}
pre {
  padding: 8px 12px;
  border-radius: 8px;
  tab-size: 4;
}
pre > code {
  padding: 0;
  background: none;
}
:is([data-source], [data-image]) {
  color: var(--muted);
}
pre[data-source] {
  border: 1px solid var(--border);
  background: none;
}
[data-image]::before {
  content: 'Picture: ';
  font-weight: 600;
}
img {
  max-width: 100%;
}

table {
  display: block;
  overflow-x: auto;
  border-collapse: collapse;
}
td {
  min-width: 4rem;
  padding: 0.5rem 12px 0;
  border: 1px solid var(--border);
  vertical-align: top;
}
tr:first-child > td {
  background: var(--fill);
  font-weight: 600;
}
