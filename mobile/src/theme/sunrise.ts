import { brand } from './tokens';

const PANEL_COLUMNS = 6;
const PANEL_ROWS = 2;

/** A point of the house's roof, by its share of the way along the ridge and down the slope. */
const onRoof = (along: number, down: number): string =>
  `${(385 + 275 * along - 68 * down).toFixed(1)} ${(672 + 16 * along + 128 * down).toFixed(1)}`;

const panels = Array.from({ length: PANEL_COLUMNS * PANEL_ROWS }, (_, index) => {
  const left = 0.06 + 0.148 * (index % PANEL_COLUMNS);
  const top = 0.1 + 0.41 * Math.floor(index / PANEL_COLUMNS);
  const [right, bottom] = [left + 0.136, top + 0.385];
  return `M${onRoof(left, top)}L${onRoof(right, top)}L${onRoof(right, bottom)}L${onRoof(left, bottom)}Z`;
}).join('');

const fir = (x: number, y: number, scale: number): string =>
  `<path transform="translate(${x} ${y}) scale(${scale})" d="M0-120L24-72H13L34-36H20L42 0H5V14H-5V0H-42L-20-36H-34L-13-72H-24Z" fill="#0E1D38"/>`;

/** The parts of the picture to keep in view. Sky and land run on far past them, so that they fill a frame of any shape. */
export const sunriseViews = { house: '220 570 640 370', close: '220 340 640 620', wide: '0 0 1500 960' } as const;

/** The sun coming up over the hills behind a house with panels on its roof. */
export const sunriseSvg = `<svg xmlns="http://www.w3.org/2000/svg" preserveAspectRatio="xMidYMax meet" stroke-linecap="round" stroke-linejoin="round">
<defs>
<linearGradient id="sky" gradientUnits="userSpaceOnUse" x1="0" y1="200" x2="0" y2="830">
<stop offset="0" stop-color="#0C1F3F"/><stop offset="0.55" stop-color="#24395E"/><stop offset="0.8" stop-color="#5B4A68"/><stop offset="1" stop-color="#C8623F"/>
</linearGradient>
<radialGradient id="glow" gradientUnits="userSpaceOnUse" cx="715" cy="720" r="330">
<stop offset="0" stop-color="${brand.sun}" stop-opacity="0.8"/><stop offset="0.4" stop-color="${brand.orange}" stop-opacity="0.32"/><stop offset="1" stop-color="${brand.orange}" stop-opacity="0"/>
</radialGradient>
<linearGradient id="glass" gradientUnits="userSpaceOnUse" x1="340" y1="800" x2="650" y2="690">
<stop offset="0" stop-color="#1E40AF"/><stop offset="0.6" stop-color="#2563EB"/><stop offset="1" stop-color="#7EADF9"/>
</linearGradient>
</defs>
<rect x="-2500" y="-2000" width="6500" height="3000" fill="url(#sky)"/>
<circle cx="715" cy="720" r="330" fill="url(#glow)"/>
<circle cx="715" cy="720" r="104" fill="${brand.sun}" fill-opacity="0.16"/>
<circle cx="715" cy="720" r="76" fill="${brand.sun}"/>
<path d="M-2500 800Q-1300 720-500 800Q-220 830 0 770Q160 726 360 790T800 800Q960 750 1200 790Q1500 835 1900 780Q2600 700 4000 800V1000H-2500Z" fill="#33395C"/>
<path d="M-2500 850Q-900 800-200 850Q100 800 420 850T1000 835Q1300 800 1700 850T4000 840V1000H-2500Z" fill="#1D2A4F"/>
${fir(130, 872, 0.7)}${fir(218, 876, 0.85)}${fir(276, 872, 1.2)}${fir(822, 884, 0.9)}${fir(872, 888, 0.62)}
<path d="M-2500 900Q-400 910 200 878T900 894T4000 900V1000H-2500Z" fill="#0E1D38"/>
<path d="M335 880L598 906L500 960H130Z" fill="#0A1628"/>
<path d="M335 795L598 810V906L335 880Z" fill="#AEB9CD"/>
<path d="M598 810L660 692L724 788V874L598 906Z" fill="#FBE0C3"/>
<path d="M335 795L598 810V828L335 811Z" fill="#8794AB"/>
<path d="M362 826L398 828.5V860L362 857ZM420 830L456 832.5V865L420 862ZM538 838L574 840.5V875L538 872Z" fill="${brand.sun}" stroke="#2E4161" stroke-width="3"/>
<path d="M481 834L513 836V897.5L481 894.5Z" fill="${brand.primary[1]}"/>
<path d="M644 822L680 815V850L644 858ZM652 762L670 759V781L652 784Z" fill="#2E4161"/>
<path d="M${onRoof(0, 0)}L${onRoof(1, 0)}L${onRoof(1, 1)}L${onRoof(0, 1)}Z" fill="#16233F" stroke="#16233F" stroke-width="6"/>
<path d="${panels}" fill="url(#glass)" stroke="#C7DBFF" stroke-width="1.5"/>
<path d="M${onRoof(1, 1)}L${onRoof(1, 0)}L731 793" fill="none" stroke="${brand.orange}" stroke-width="8"/>
</svg>`;
