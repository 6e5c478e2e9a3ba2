:root {
  --background: #f4f6f7;
  --surface: #fff;
  --fill: #e7ebed;
  --outline: #7b878e;
  --text: #141a1d;
  --muted: #515d64;
  --accent: #09675f;
  --accent-soft: #d9efec;
  --on-accent: #fff;
  --danger: #b3261e;
  --danger-soft: #fce8e6;
  --success: #1d6b34;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0f1315;
    --surface: #1a2023;
    --fill: #283034;
    --outline: #75828a;
    --text: #ecf0f2;
    --muted: #a4b0b7;
    --accent: #62d2c3;
    --accent-soft: #133835;
    --on-accent: #03211e;
    --danger: #ff9c94;
    --danger-soft: #431c1a;
    --success: #7fd496;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}
:focus-visible,
#drop-zone:has(:focus-visible) {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

body {
  max-width: 1040px;
  min-height: 100vh;
  margin: auto;
  padding: 24px 16px;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.4 system-ui,
    sans-serif;
}
h1,
h2 {
  font-size: 1.375rem;
  font-weight: 600;
}
strong {
  font-weight: 600;
}
small {
  font-size: 0.75rem;
}
li {
  list-style: none;
}
.muted {
  color: var(--muted);
}

header,
.heading {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
  min-height: 44px;
}
header {
  margin-bottom: 24px;
}
h1,
.heading h2 {
  flex: 1;
}
.badge {
  width: 44px;
  padding: 11px;
  border-radius: 12px;
  background: var(--accent-soft);
  fill: none;
  stroke: var(--accent);
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.card {
  display: flex;
  flex-direction: column;
  gap: 16px;
  padding: 24px;
  border-radius: 20px;
  background: var(--surface);
}

button {
  flex: none;
  min-height: 44px;
  padding: 0 16px;
  border: 0;
  border-radius: 12px;
  background: var(--fill);
  color: inherit;
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
button.primary {
  background: var(--accent);
  color: var(--on-accent);
}
button:hover,
button:disabled {
  opacity: 0.85;
}

#connected {
  padding: 6px 12px;
  border-radius: 20px;
  background: var(--accent-soft);
  color: var(--accent);
  font-size: 0.875rem;
  font-weight: 600;
}
#alerts {
  position: sticky;
  top: 8px;
  z-index: 1;
}
#disconnected {
  margin-bottom: 16px;
  padding: 16px 24px;
  border-radius: 12px;
  background: var(--danger-soft);
}

#pairing {
  max-width: 600px;
  margin: 8vh auto 0;
}
#code {
  width: 100%;
  padding: 14px;
  border: 1px solid var(--outline);
  border-radius: 12px;
  background: none;
  color: inherit;
  font: inherit;
  font-size: 1.0625rem;
}
#code[aria-invalid='true'] {
  border-color: var(--danger);
  outline-color: var(--danger);
}
#pairing ol {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(max(7.25rem, 30%), 1fr));
  gap: 8px;
}
#pairing li {
  overflow: hidden;
  padding: 8px 12px;
  border-radius: 8px;
  background: var(--background);
  font-weight: 600;
  text-overflow: ellipsis;
}
#pairing li::before {
  content: counter(list-item);
  margin-inline-end: 8px;
  color: var(--muted);
  font-size: 0.875rem;
  font-weight: 400;
}
#pairing .valid {
  background: var(--accent-soft);
}
#pairing .invalid {
  background: var(--danger-soft);
  color: var(--danger);
}
#error {
  color: var(--danger);
}
#error:empty {
  margin-top: -16px;
}

#files {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(22rem, 100%), 1fr));
  align-items: start;
  gap: 16px;
}
#drop-zone,
#downloads-empty {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 8px;
  min-height: 200px;
  padding: 24px;
  text-align: center;
}
#drop-zone {
  position: relative;
  border: 2px dashed var(--outline);
  border-radius: 12px;
  cursor: pointer;
}
#drop-zone:hover,
#drop-zone.dragover {
  border-color: var(--accent);
  background: var(--accent-soft);
}
#file-input {
  position: absolute;
  width: 1px;
  height: 1px;
  opacity: 0;
}

ul li {
  display: flex;
  align-items: center;
  gap: 16px;
  padding: 12px 0;
}
ul li + li {
  border-top: 1px solid var(--fill);
}
ul li div {
  flex: 1;
  min-width: 0;
  overflow-wrap: anywhere;
}
progress {
  display: block;
  width: 100%;
  margin: 4px 0;
  accent-color: var(--accent);
}
.status {
  color: var(--muted);
  font-size: 0.875rem;
  font-variant-numeric: tabular-nums;
}
[data-state='done'] .status {
  color: var(--success);
}
[data-state='failed'] .status {
  color: var(--danger);
}

[hidden],
ul:empty,
#downloads:empty + small,
li:not([data-state='active']) progress,
body:not([data-connection='connected']) #connected,
body:not([data-connection='disconnected']) #disconnected {
  display: none !important;
}
#retry-all {
  display: none;
}
section:has([data-state='failed'] ~ [data-state='failed']) #retry-all {
  display: block;
}
