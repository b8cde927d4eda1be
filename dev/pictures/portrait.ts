export interface Appearance {
  /** The fake face recognizer identifies a drawing by this color. */
  shirtColor: string;
  hairColor: string;
  hasLongHair: boolean;
}

const DEFAULT_APPEARANCE: Appearance = {
  shirtColor: '#2F8A70',
  hairColor: '#2E2A2B',
  hasLongHair: true,
};

/** Head and shoulders in a 300 by 400 box. */
export function drawFigure({ shirtColor, hairColor, hasLongHair }: Appearance): string {
  const longHair = `<path d="M72 190c-8-80 28-122 78-122s86 42 78 122l6 84H66z" fill="${hairColor}"/>`;
  return `
  ${hasLongHair ? longHair : ''}
  <path d="M20 400c6-66 56-96 130-96s124 30 130 96z" fill="${shirtColor}"/>
  <path d="M124 256h52v54c-12 22-40 22-52 0z" fill="#E3AE8A"/>
  <ellipse cx="150" cy="190" rx="64" ry="82" fill="#F2C7A5"/>
  <path d="M82 176c0-60 30-84 68-84s70 26 68 84c-30-8-54-26-66-48-14 24-40 42-70 48z" fill="${hairColor}"/>
  <g fill="#2E2A2B"><circle cx="125" cy="194" r="5.500"/><circle cx="175" cy="194" r="5.500"/></g>
  <g fill="none" stroke-linecap="round" stroke-width="4">
    <path d="M150 202l-5 18h8" stroke="#D79B76"/><path d="M132 236q18 14 36 0" stroke="#B9604F"/>
  </g>`;
}

/** A drawing that stands in for a face photo. It shows no real person. */
export function drawPortrait(appearance: Appearance): string {
  return `
<svg xmlns="http://www.w3.org/2000/svg" width="600" height="800" viewBox="0 0 300 400">
  <rect width="300" height="400" fill="#C9DEE6"/>
  ${drawFigure(appearance)}
</svg>`;
}

export const PORTRAIT_FIGURE = drawFigure(DEFAULT_APPEARANCE);
export const PORTRAIT_SVG = drawPortrait(DEFAULT_APPEARANCE);
