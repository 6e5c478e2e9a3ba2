/** `npm run icons`: draws the launcher's two faces and the notification icon. */
import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import sharp from 'sharp';
import { ICONS } from '../plugins/icons';

// Each drawing is centred on the origin of a square of side 100. Details are cut out and not
// painted on, so that they survive in Android's single-colour icons.

const cutOut = (shapes: string, holes: string) => `
  <mask id="holes" maskUnits="userSpaceOnUse" x="-50" y="-50" width="100" height="100">
    <rect x="-50" y="-50" width="100" height="100" fill="white"/>
    <g fill="none" stroke="black" stroke-width="2.8" stroke-linecap="round">${holes}</g>
  </mask>
  <g mask="url(#holes)">${shapes}</g>`;

const TOOLBOX = `
  <path d="M-11-14v-4a5 5 0 0 1 5-5h12a5 5 0 0 1 5 5v4" fill="none" stroke="white" stroke-width="4.4"/>
  ${cutOut(
    '<rect x="-30" y="-15" width="60" height="40" rx="7" fill="white"/>',
    '<path d="M-31 2h25M6 2h25"/><rect x="-6" y="-4" width="12" height="14" rx="3.5"/>',
  )}`;

const key = (x: number, y: number, fill: string) =>
  `<circle cx="${x}" cy="${y}" r="14.5" fill="${fill}"/>`;

const KEYS = cutOut(
  key(-16.5, -16.5, '#D4D4D2') +
    key(16.5, -16.5, '#D4D4D2') +
    key(-16.5, 16.5, '#D4D4D2') +
    key(16.5, 16.5, '#FF9F0A'),
  '<path d="M-23-16.5h13M-16.5-23v13M10-16.5h13M-21.5 11.5l10 10M-11.5 11.5l-10 10M10 13h13M10 20h13"/>',
);

const BELL = `
  <path d="M0-40a26 26 0 0 0-26 26v18l-9 14v6h70v-6l-9-14v-18a26 26 0 0 0-26-26z" fill="white"/>
  <path d="M-11 30a11 11 0 0 0 22 0z" fill="white"/>`;

function draw(path: string, drawing: string, { pixels = 1024, side = 100, background = '' }) {
  const box = [-side / 2, -side / 2, side, side].join(' ');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="${box}">${drawing}</svg>`;
  mkdirSync(dirname(path), { recursive: true });
  return sharp(Buffer.from(svg))
    .flatten(background !== '' && { background })
    .png({ compressionLevel: 9 })
    .toFile(path);
}

const drawFace = ({ square, foreground, background }: typeof ICONS.toolkit, drawing: string) => [
  draw(square, drawing, { background }),
  draw(foreground, drawing, { pixels: 432, side: 165 }),
];

void Promise.all([
  ...drawFace(ICONS.toolkit, TOOLBOX),
  ...drawFace(ICONS.calculator, KEYS),
  draw(ICONS.notification, BELL, { pixels: 96 }),
]);
