/** The only place where a colour is written. The app, the care tool and e-mails all read it. */
export const colours = {
  primary: '#6A6C51',
  secondary: '#516C61',
  maple: '#B4451F',
  page: '#F6F6F6',
  card: '#FFFFFF',
  divider: '#E0E0E0',
  inputBorder: '#8E8E8E',
  text: '#2B2C22',
  quiet: '#666857',
  onDark: '#FFFFFF',
  green: '#F0F9E5',
  blue: '#E7F3F8',
  cream: '#FEF0DA',
  stone: '#E1E2DB',
  bannerEnd: '#2F7A92',
  error: '#B00020',
  star: '#CE7B00',
  scrim: 'rgba(43, 44, 34, 0.55)',
  halo: 'rgba(106, 108, 81, 0.22)',
  shadow: 'rgba(43, 44, 34, 0.1)',
};

/** Foreground and background pairs, each at least 4.5:1. */
export const tones = {
  waiting: { foreground: '#B8430A', background: '#FFF7ED' },
  good: { foreground: '#3F6B2A', background: colours.green },
  info: { foreground: '#1F6A85', background: colours.blue },
  over: { foreground: '#5F5F59', background: '#EFEFEC' },
  bad: { foreground: colours.error, background: '#FDECEE' },
  warning: { foreground: '#7A4A00', background: colours.cream },
  olive: { foreground: colours.primary, background: colours.green },
  maple: { foreground: colours.maple, background: colours.cream },
  solid: { foreground: colours.onDark, background: colours.primary },
  pee: { foreground: '#7A5A00', background: '#FFE9A8' },
  poo: { foreground: '#6B4423', background: '#EBD9C8' },
};

/** Paints for the drawing on the Welcome screen. */
export const paints = {
  sky: '#D9EAF4',
  sun: '#FFE09A',
  farHill: '#CBE2B6',
  hill: '#B4D59B',
  pine: '#3F7355',
  pineLight: '#528A66',
  leaves: '#D9622B',
  leavesLight: '#EE8F3C',
  wall: '#FFF5E4',
  wood: '#7C5334',
  tan: '#D6954F',
  tongue: '#E9797B',
};

/** The Maplehound mark, a paw print in a maple leaf, as SVG shapes in a 100 by 100 box. */
export const markShapes = `
<path fill="${colours.maple}" stroke="${colours.maple}" stroke-width="5" stroke-linejoin="round"
  d="M50 4 59 19 69 15 67 36 78 26 81 35 94 33 89 50 96 55 75 73 77 83 51 81 51 96 49 96 49 81 23 83 25 73 4 55 11 50 6 33 19 35 22 26 33 36 31 15 41 19Z"/>
<g fill="${colours.onDark}">
  <path d="M50 52c5 0 7 4 10 7 5 4 6 12-1 13-4 .5-6-1.5-9-1.5s-5 2-9 1.5c-7-1-6-9-1-13 3-3 5-7 10-7Z"/>
  <ellipse cx="43.5" cy="41" rx="5" ry="7"/><ellipse cx="56.5" cy="41" rx="5" ry="7"/>
  <ellipse cx="32.5" cy="52" rx="4.5" ry="6" transform="rotate(-25 32.5 52)"/>
  <ellipse cx="67.5" cy="52" rx="4.5" ry="6" transform="rotate(25 67.5 52)"/>
</g>`;

export const markSvg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${markShapes}</svg>`;
