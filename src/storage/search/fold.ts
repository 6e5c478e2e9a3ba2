/** Accents, optional vowel signs and invisible characters. The vowel signs of Indic scripts and Thai stay. */
const IGNORED =
  /[\u0300-\u036f]|[\u0591-\u05bd]|[\u05bf-\u05c7]|[\u0610-\u061a]|[\u064b-\u065f]|[\u06d6-\u06ed]|[\u20d0-\u20ff]|[\ufe00-\ufe0f]|\u0640|\u0670|\u093c|\p{Cf}/gu;

/** Letters that Unicode does not take apart, and that people type in a plainer form. */
const PLAIN_FORMS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ς: 'σ',
  '’': "'",
  ʼ: "'",
  '\u0629': '\u0647', // teh marbuta: heh
  '\u0649': '\u064a', // alef maksura: yeh
  '\u06cc': '\u064a', // Persian yeh
  '\u06a9': '\u0643', // Persian kaf
  '\u0671': '\u0627', // alef wasla
  '\u0901': '\u0902', // candrabindu: anusvara
};
const HAS_PLAIN_FORM = new RegExp(Object.keys(PLAIN_FORMS).join('|'), 'g');

const KATAKANA = /[\u30a1-\u30f6]/g;
const toHiragana = (kana: string) => String.fromCharCode(kana.charCodeAt(0) - 0x60);

const LOCAL_DIGIT = /(?=[\u0660-\u17e9])\p{Nd}/gu;
function toAsciiDigit(digit: string) {
  const code = digit.charCodeAt(0);
  // Zero's code ends in 6 in the scripts of India, and in 0 in the others.
  return String((code & 0xf) - (code >= 0x900 && code < 0xe00 ? 6 : 0));
}

/**
 * Text with every difference removed that a search should ignore. Each character folds by itself,
 * so the fold of a text is as long as the folds of its pieces together.
 */
export function fold(text: string): string {
  if (!/[\u0080-\uffff]/.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED, '')
    .replace(HAS_PLAIN_FORM, (letter) => PLAIN_FORMS[letter] ?? letter)
    .replace(KATAKANA, toHiragana)
    .replace(LOCAL_DIGIT, toAsciiDigit);
}
