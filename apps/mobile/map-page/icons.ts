import { type DivIcon, divIcon, DomUtil, SVG } from 'leaflet';

const TOUCH_TARGET_PIXELS = 44;

/** Paths in a 24 by 24 view box, filled with the even-odd rule. */
const SYMBOL_PATHS = {
  medical: 'M9.5 4h5v5.5H20v5h-5.5V20h-5v-5.5H4v-5h5.5z',
  fire: 'M12 2c1 4 7 7 7 13a7 7 0 0 1-14 0c0-2.5 1-4.5 3-6 0 2 1 3 2 3-1-4 0-7 2-10z',
  intrusion: 'M12 2l8 3.5V11c0 5-3.5 9.5-8 11-4.5-1.5-8-6-8-11V5.5zM11 7v6h2V7zM11 15v2h2v-2z',
  other: 'M10 4h4l-.6 10h-2.8zM12 16a2.2 2.2 0 1 1 0 4.4 2.2 2.2 0 0 1 0-4.4z',
  gate: 'M4 20V11a8 8 0 0 1 16 0v9h-4v-9a4 4 0 0 0-8 0v9z',
};

interface IconOptions {
  className: string;
  symbol?: keyof typeof SYMBOL_PATHS;
  caption?: string;
}

/** Builds DOM nodes, because Leaflet parses a string as HTML and `caption` is user text. */
export function createIcon({ className, symbol, caption }: IconOptions): DivIcon {
  const element = DomUtil.create('div', className);
  if (symbol) {
    const image = element.appendChild(SVG.create('svg'));
    image.setAttribute('viewBox', '0 0 24 24');
    image.setAttribute('aria-hidden', 'true');
    image.appendChild(SVG.create('path')).setAttribute('d', SYMBOL_PATHS[symbol]);
  }
  if (caption) DomUtil.create('span', '', element).textContent = caption;
  return divIcon({
    html: element,
    className: 'anchor',
    iconSize: [TOUCH_TARGET_PIXELS, TOUCH_TARGET_PIXELS],
  });
}
