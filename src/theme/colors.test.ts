import { BUBBLE_COLORS } from '../messages/bubbleTone';
import { avatarColorsByScheme, colorsByScheme, toneColors } from './colors';

const MIN_CONTRAST_RATIO = 4.5;
const TEXT_COLORS = [
  'textPrimary',
  'textSecondary',
  'textMuted',
  'accent',
  'danger',
  'warning',
  'success',
];
const SURFACES = ['background', 'surface', 'surfaceRaised'];

const COLOR_PAIRS = [
  ...TEXT_COLORS.flatMap(text => SURFACES.map(surface => [text, surface])),
  ...Object.values(toneColors).map(({ foreground, background }) => [foreground, background]),
  ...Object.values(BUBBLE_COLORS).flatMap(({ background, link, text }) => [
    [text, background],
    [link, background],
  ]),
];

/** Relative luminance, as WCAG 2 defines it. */
function computeLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map(index => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function hasLowContrast(...hexColors) {
  const luminances = hexColors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05) < MIN_CONTRAST_RATIO;
}

describe.each(['dark', 'light'])('the %s theme', scheme => {
  it('gives text a contrast of at least 4.5 on surfaces, badges and bubbles', () => {
    const colors = colorsByScheme[scheme];

    expect(COLOR_PAIRS.filter(pair => hasLowContrast(...pair.map(name => colors[name])))).toEqual(
      []
    );
  });

  it('gives initials a contrast of at least 4.5 on avatars', () => {
    const avatarColors = avatarColorsByScheme[scheme];

    expect(avatarColors.filter(item => hasLowContrast(item.foreground, item.background))).toEqual(
      []
    );
  });
});
