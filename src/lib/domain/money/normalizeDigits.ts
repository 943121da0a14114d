// The zero of each decimal script that CLDR locales use by default. Digits 1 to 9 follow it.
const ZERO_CODE_POINTS = [
  0x660, 0x6f0, 0x7c0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xe50, 0xed0,
  0xf20, 0x1040, 0x17e0, 0x1c50,
];

function convertDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
  return zero === undefined ? character : String(codePoint - zero);
}

/**
 * Converts digits and numeric punctuation to ASCII and removes direction marks. A separator that
 * can only group digits, other than a space, becomes an apostrophe.
 */
export function normalizeDigits(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g, '')
    .replace(/\u066b/g, '.')
    .replace(/[\u066c\u2019]/g, "'")
    .replace(/[\u0660-\u1c59]/g, convertDigit)
    .trim();
}
