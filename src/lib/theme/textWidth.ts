// Upper bounds for Inter Bold, in ems.
const DIGIT_WIDTH = 0.66;
const PUNCTUATION_WIDTH = 0.3;
const OTHER_WIDTH = 0.78;

function getCharacterWidth(character: string): number {
  if (/\d/.test(character)) return DIGIT_WIDTH;
  return /[.,'’\s]/.test(character) ? PUNCTUATION_WIDTH : OTHER_WIDTH;
}

/** Estimates the width of a bold amount without a layout pass. */
export function estimateTextWidth(text: string, fontSize: number): number {
  return [...text].reduce((width, character) => width + getCharacterWidth(character), 0) * fontSize;
}

export function getFittingFontSize(text: string, maxWidth: number, maxFontSize: number): number {
  return Math.min(maxFontSize, Math.floor(maxWidth / estimateTextWidth(text, 1)));
}
