// Renders the app icon and the adaptive icon, which is also the splash image, from one drawing.
import sharp, { type Sharp } from 'sharp';

const OUTPUT_DIRECTORY = 'apps/mobile/assets';

const BACKGROUND = `
  <linearGradient id="hero" x2="1" y2="1"><stop stop-color="#0F7059"/><stop offset="1" stop-color="#073A30"/></linearGradient>
  <rect x="-512" y="-512" width="1024" height="1024" fill="url(#hero)"/>`;

/** A house whose door stands open with the light on. */
const HOUSE = `
  <path d="M0-270 262-62V250H-262V-62Z" fill="#B6F2D3" stroke="#B6F2D3" stroke-width="64" stroke-linejoin="round"/>
  <path d="M-108 282V48a108 108 0 0 1 216 0V282Z" fill="#073A30"/>
  <path d="M-84 282V48a84 84 0 0 1 168 0V282Z" fill="#FFD98A"/>
  <path d="M-86 282V48A86 86 0 0 1-30-33Q6-8 6 56V282Z" fill="#0F7059"/>
  <circle cx="-22" cy="140" r="11" fill="#FFD98A"/>`;

function renderIcon(content: string): Sharp {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-512 -512 1024 1024" width="1024" height="1024">${content}</svg>`;
  return sharp(Buffer.from(svg)).png();
}

// The App Store refuses an icon with an alpha channel.
await renderIcon(BACKGROUND + HOUSE)
  .removeAlpha()
  .toFile(`${OUTPUT_DIRECTORY}/icon.png`);
// Android's masks keep only the central 61% of an adaptive icon.
await renderIcon(`<g transform="scale(0.72)">${HOUSE}</g>`).toFile(
  `${OUTPUT_DIRECTORY}/adaptive-icon.png`,
);
