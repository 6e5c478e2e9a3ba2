/** Procedural landscapes, drawn as SVG and encoded as JPEG. */
import { faker } from '@faker-js/faker/locale/en_GB';
import { range } from 'es-toolkit';
import sharp from 'sharp';
import type { Bytes } from '../../src/device/bytes';

const WIDTH = 1200;
const HEIGHT = 900;
const HORIZON = 560;

/** `sky` runs from the zenith to the horizon, and `land` from the farthest layer to the nearest. */
const PALETTES = {
  dawn: {
    sky: ['#6f86c6', '#e9a8b5', '#ffe0b8'],
    sun: '#fff6df',
    land: ['#b394bb', '#8273a6', '#545286', '#2b2f57'],
  },
  noon: {
    sky: ['#2f8fdc', '#86c8f2', '#e2f4fb'],
    sun: '#fffdf0',
    land: ['#9cc4dc', '#5fa3a8', '#357f6c', '#18503f'],
  },
  golden: {
    sky: ['#f08a4b', '#f9bb63', '#fde9b0'],
    sun: '#fffbe6',
    land: ['#e79b5f', '#cd7145', '#9c4733', '#5a2626'],
  },
  mist: {
    sky: ['#8fbcbb', '#c9e0d5', '#f3f1dc'],
    sun: '#ffffff',
    land: ['#a9c9bd', '#78a89f', '#47807d', '#1f4d52'],
  },
  dusk: {
    sky: ['#2b2560', '#a44a86', '#ff9a6b'],
    sun: '#ffe3b0',
    land: ['#9a4f80', '#6a3670', '#42255a', '#1f163a'],
  },
  night: {
    sky: ['#08122e', '#1a3566', '#4f7aa8'],
    sun: '#f2f5ff',
    land: ['#35588a', '#24426f', '#162c52', '#0a1730'],
  },
} as const;

type Palette = (typeof PALETTES)[keyof typeof PALETTES];

const pickInt = (min: number, max: number) => faker.number.int({ min, max });
const repeatShape = (count: number, draw: (index: number) => string) =>
  range(count).map(draw).join('');

/** The ridge line is a sum of sine waves. Each further octave adds finer detail. */
function drawRidge(baseY: number, amplitude: number, octaveCount: number, color: string) {
  const phases = range(octaveCount).map(() => faker.number.float(2 * Math.PI));
  const points = range(0, WIDTH + 1, 6).map((x) => {
    const offset = phases.reduce(
      (sum, phase, octave) => sum + Math.sin((x / 170) * 2.1 ** octave + phase) / 2.05 ** octave,
      0,
    );
    return `${x},${(baseY + amplitude * offset).toFixed(1)}`;
  });
  return `<polygon points="0,${HEIGHT} ${points.join(' ')} ${WIDTH},${HEIGHT}" fill="${color}"/>`;
}

function drawPine(x: number, baseY: number, height: number, color: string) {
  return repeatShape(6, (tier) => {
    const top = baseY - height * (1 - tier * 0.14);
    const halfWidth = height * (0.07 + tier * 0.028);
    return `<path d="M${x} ${top}l${halfWidth} ${height * 0.3}h${-2 * halfWidth}z" fill="${color}"/>`;
  });
}

function drawSky(palette: Palette) {
  const isNight = palette === PALETTES.night;
  const position = `cx="${pickInt(330, 870)}" cy="${pickInt(170, 300)}"`;
  const drawStar = () =>
    `<circle cx="${pickInt(0, WIDTH)}" cy="${pickInt(0, 420)}" r="${pickInt(10, 26) / 10}" fill="#fff" opacity=".8"/>`;
  const drawCloud = () =>
    `<ellipse cx="${pickInt(0, WIDTH)}" cy="${pickInt(60, 380)}" rx="${pickInt(160, 340)}" ry="${pickInt(12, 30)}" fill="url(#glow)" opacity=".7"/>`;
  return `<rect width="${WIDTH}" height="${HEIGHT}" fill="url(#sky)"/>
    ${isNight ? repeatShape(110, drawStar) : repeatShape(8, drawCloud)}
    <circle ${position} r="${isNight ? 150 : 340}" fill="url(#glow)"/>
    <circle ${position} r="${isNight ? 40 : 62}" fill="${palette.sun}"/>`;
}

/** Draws `backdrop`, and below the horizon its reflection in water. */
function drawWater(backdrop: string, { sun, land }: Palette) {
  const drawRipple = () =>
    `<rect x="${pickInt(-50, WIDTH)}" y="${pickInt(HORIZON, HEIGHT)}" width="${pickInt(30, 200)}" height="3" rx="2" fill="${sun}" opacity=".2"/>`;
  return `${backdrop}<g clip-path="url(#water)">
    <g transform="translate(0 ${2 * HORIZON}) scale(1 -1)">${backdrop}</g>
    <rect width="${WIDTH}" height="${HEIGHT}" fill="${land[1]}" opacity=".5"/>
    ${repeatShape(60, drawRipple)}</g>`;
}

function drawBuilding(x: number, height: number, color: string, windowColor: string) {
  const top = HORIZON - height;
  const windows = repeatShape(3 * Math.floor((height - 20) / 24), (index) =>
    faker.datatype.boolean(0.45)
      ? `<rect x="${x + 11 + (index % 3) * 19}" y="${top + 14 + Math.floor(index / 3) * 24}" width="9" height="12" fill="${windowColor}"/>`
      : '',
  );
  return `<rect x="${x}" y="${top}" width="70" height="${height}" fill="${color}"/>${windows}`;
}

const SCENES = {
  mountains: (palette: Palette) =>
    drawSky(palette) +
    palette.land.map((color, layer) => drawRidge(430 + layer * 120, 62, 6, color)).join(''),

  forest(palette: Palette) {
    const [farColor, ...nearColors] = palette.land;
    const layers = nearColors.map((color, layer) => {
      const baseY = 620 + layer * 125;
      const drawTree = () =>
        drawPine(pickInt(0, WIDTH), baseY + 30, pickInt(90, 150) * (1 + layer * 0.8), color);
      return drawRidge(baseY, 14, 2, color) + repeatShape(48 - layer * 19, drawTree);
    });
    return drawSky(palette) + drawRidge(440, 55, 5, farColor) + layers.join('');
  },

  lake(palette: Palette) {
    const { land } = palette;
    const backdrop =
      drawSky(palette) + drawRidge(400, 55, 6, land[0]) + drawRidge(485, 36, 5, land[2]);
    const trees = repeatShape(7, () => drawPine(pickInt(0, 330), 880, pickInt(220, 430), land[3]));
    return drawWater(backdrop, palette) + drawRidge(855, 14, 3, land[3]) + trees;
  },

  coast(palette: Palette) {
    const { land, sun } = palette;
    const boat = `<g transform="translate(${pickInt(380, 820)} 700)">
      <path d="M-95 0h200l-38 36h-132z" fill="${land[3]}"/>
      <path d="M6 -12V-260Q88 -130 98 -12zM-6 -12V-215L-88 -12z" fill="${sun}"/></g>`;
    return drawWater(drawSky(palette) + drawRidge(545, 40, 4, land[2]), palette) + boat;
  },

  dunes: (palette: Palette) =>
    drawSky(palette) +
    palette.land.map((color, layer) => drawRidge(500 + layer * 100, 48, 1, color)).join(''),

  city(palette: Palette) {
    const { land, sky } = palette;
    const skyline =
      repeatShape(18, (index) => drawBuilding(index * 68, pickInt(120, 300), land[0], sky[1])) +
      repeatShape(15, (index) => drawBuilding(index * 82, pickInt(60, 230), land[3], '#ffd98a'));
    return drawWater(drawSky(palette) + skyline, palette);
  },
};

export interface Landscape {
  scene: keyof typeof SCENES;
  light: keyof typeof PALETTES;
}

const LIGHTS = Object.keys(PALETTES);

/** Every combination of scene and light, ordered so that consecutive ones differ in both. */
export const LANDSCAPES = range(LIGHTS.length).flatMap((shift) =>
  Object.keys(SCENES).map(
    (scene, index) => ({ scene, light: LIGHTS[(index + shift) % LIGHTS.length] }) as Landscape,
  ),
);

export async function encodeJpeg(svg: string): Promise<Bytes> {
  return new Uint8Array(await sharp(Buffer.from(svg)).jpeg({ quality: 82 }).toBuffer());
}

export function drawLandscape({ scene, light }: Landscape): Promise<Bytes> {
  const palette = PALETTES[light];
  const skyStops = palette.sky.map(
    (color, index) => `<stop offset="${index * 0.3}" stop-color="${color}"/>`,
  );
  return encodeJpeg(`<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <linearGradient id="sky" x2="0" y2="1">${skyStops.join('')}</linearGradient>
    <radialGradient id="glow">
      <stop stop-color="${palette.sun}" stop-opacity=".6"/>
      <stop offset="1" stop-color="${palette.sun}" stop-opacity="0"/>
    </radialGradient>
    <clipPath id="water"><rect y="${HORIZON}" width="${WIDTH}" height="${HEIGHT}"/></clipPath>
    ${SCENES[scene](palette)}</svg>`);
}
