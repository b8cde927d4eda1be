const BUILDINGS = [
  { x: -10, width: 96, height: 150, color: '#7F93A0' },
  { x: 104, width: 128, height: 214, color: '#566B7A' },
  { x: 250, width: 150, height: 250, color: '#3F5261' },
  { x: 418, width: 108, height: 168, color: '#8397A3' },
  { x: 542, width: 110, height: 204, color: '#5C7180' },
];

function drawBuilding({ x, width, height, color }: (typeof BUILDINGS)[number]): string {
  return `<g transform="translate(${x} ${270 - height})">
    <rect width="${width}" height="${height}" rx="4" fill="${color}"/>
    <rect width="${Math.floor(width / 21) * 21}" height="${height}" fill="url(#windows)"/>
  </g>`;
}

/** A drawing that stands in for a security camera's picture. */
export const COURTYARD_SVG = `
<svg xmlns="http://www.w3.org/2000/svg" width="640" height="360">
  <pattern id="windows" width="21" height="26" patternUnits="userSpaceOnUse">
    <rect x="8" y="11" width="9" height="12" rx="1" fill="#DCE6EA" opacity="0.55"/>
  </pattern>
  <rect width="640" height="360" fill="#BFD0D8"/>
  ${BUILDINGS.map(drawBuilding).join('')}
  <g fill="#4F7D62">
    <circle cx="60" cy="252" r="36"/><circle cx="238" cy="258" r="27"/>
    <circle cx="470" cy="250" r="38"/><circle cx="590" cy="260" r="25"/>
  </g>
  <rect y="268" width="640" height="92" fill="#7FA386"/>
  <rect y="300" width="640" height="38" fill="#B9BDB6"/>
</svg>`;

export const PEDESTRIAN_SVG = `
<svg xmlns="http://www.w3.org/2000/svg" width="24" height="64">
  <circle cx="12" cy="8" r="7" fill="#2E2A2B"/>
  <rect x="3" y="16" width="18" height="26" rx="7" fill="#C9773B"/>
  <path d="M9 40L6 62M15 40l3 22" stroke="#2F3A44" stroke-width="6" stroke-linecap="round"/>
</svg>`;
