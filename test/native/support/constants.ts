export const SEEDED_DATA_DIRECTORY = 'build/native-test-data';
export const START_TIME = Date.parse('2027-03-10T09:00:00Z');
export const PIN = '4821';

export const WINDOW_FRAME = { x: 0, y: 0, width: 390, height: 844 };
export const SAFE_AREA_INSETS = { top: 59, right: 0, bottom: 34, left: 0 };
export const KEYBOARD_HEIGHT = 336;
