import { brand } from './tokens';

/** A sun rising behind a roof line. The app icon and the splash are drawn from it too. */
export const logoSvg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 96 96" fill="none" stroke-linecap="round" stroke-linejoin="round">
<path d="M44.5 32.6A17 17 0 1 1 70.1 54.5Z" fill="${brand.sun}"/>
<path d="M59 17V9M76.3 24.2L82 18.5M83.5 41.5H91M41.7 24.2L36 18.5" stroke="${brand.sun}" stroke-width="5"/>
<path d="M7 70L40 41.5L83 78.5" stroke="${brand.orange}" stroke-width="9"/>
<path d="M21 78.5L40 62L59 78.5" stroke="${brand.orange}" stroke-width="6"/>
</svg>`;
