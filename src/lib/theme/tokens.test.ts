import { DARK_THEME, LIGHT_THEME } from './tokens';

const TEXT_COLORS = [
  'textPrimary',
  'textSecondary',
  'accentText',
  'success',
  'info',
  'warning',
  'danger',
];
const SURFACES = ['background', 'surface', 'surfaceRaised'];

function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['dark', DARK_THEME],
  ['light', LIGHT_THEME],
])('%s theme', (_name, { colors }) => {
  it.each(TEXT_COLORS)('gives %s a contrast of 4.5 on every surface', (textColor) => {
    const contrasts = SURFACES.map((surface) => getContrast(colors[textColor], colors[surface]));

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
  });
});
