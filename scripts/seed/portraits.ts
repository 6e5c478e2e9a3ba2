import { faker } from '@faker-js/faker/locale/en_GB';
import type { Bytes } from '../../src/device/bytes';
import { encodeJpeg } from './landscapes';

const SKIN_COLORS = { light: '#f3cdb0', medium: '#cf9668', dark: '#8a5636' };
const HAIR_COLORS = { black: '#26201f', brown: '#6b4027', grey: '#c4c6cc' };
const BACKGROUND_COLORS = ['#bfe3dd', '#ffdcae', '#cdd7f7', '#f7cdd6', '#d6e8b8'];
const SHIRT_COLORS = ['#1f6f78', '#c2553d', '#3d4f8f', '#6b4a86', '#35604a'];

export interface Portrait {
  skin: keyof typeof SKIN_COLORS;
  hair: keyof typeof HAIR_COLORS;
  longHair?: boolean;
}

/** A flat illustration of a head and shoulders, as a JPEG. */
export function drawPortrait({ skin, hair, longHair }: Portrait): Promise<Bytes> {
  const skinColor = SKIN_COLORS[skin];
  const hairColor = HAIR_COLORS[hair];
  return encodeJpeg(`<svg xmlns="http://www.w3.org/2000/svg" width="400" height="400" viewBox="0 0 100 100">
    <rect width="100" height="100" fill="${faker.helpers.arrayElement(BACKGROUND_COLORS)}"/>
    <rect x="27" y="16" width="46" height="${longHair ? 66 : 40}" rx="22" fill="${hairColor}"/>
    <ellipse cx="50" cy="104" rx="36" ry="29" fill="${faker.helpers.arrayElement(SHIRT_COLORS)}"/>
    <rect x="43" y="58" width="14" height="24" rx="7" fill="${skinColor}"/>
    <ellipse cx="50" cy="46" rx="18" ry="22" fill="${skinColor}"/>
    <path d="M30 44Q29 20 50 20T70 44Q64 36 58 30Q46 39 30 44" fill="${hairColor}"/>
    <path d="M43 47v1.5M57 47v1.5" stroke="#2a211e" stroke-width="3" stroke-linecap="round"/>
    <path d="M44 57q6 5 12 0" fill="none" stroke="#5c2b25" stroke-width="1.6" stroke-linecap="round"/>
  </svg>`);
}
