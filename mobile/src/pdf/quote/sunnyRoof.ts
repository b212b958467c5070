import { brand } from '../../theme/tokens';
import { html, type Html } from '../html';
import { ink } from '../paper';

const panels = [0, 1].flatMap((row) =>
  [0, 1, 2, 3].map((column) => `M${40 + column * 15 + row * 7.7} ${27.5 + row * 11.5}h13.5l6.7 10h-13.5z`),
);

const shape = (outline: string, fill: string): Html => html`<path d="${outline}" fill="${fill}" />`;

/** A house with panels, under the sun. */
export const sunnyRoof = html`<svg xmlns="http://www.w3.org/2000/svg" width="143" height="76" viewBox="0 0 143 76">
  <circle cx="113" cy="28" r="28" fill="${ink.glow}" />
  <circle cx="113" cy="28" r="18" fill="${brand.sun}" />
  ${[
    shape('M17 75V50L33 26L51 52V75z', ink.hairline),
    shape('M51 52H117V75H51z', ink.wash),
    shape('M33 24H102L122 53H52z', ink.navy),
    shape('M33 24L35 27L16 55L12 54z', ink.navy),
    shape(panels.join(''), ink.panel),
    shape('M29 75V59H38V75z', ink.orange),
    shape('M61 59h11v9H61zM79 59h11v9H79zM97 59h11v9H97z', brand.sun),
    shape('M2 75H143V76H2z', ink.navy),
  ]}
</svg>`;
