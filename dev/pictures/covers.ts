// Drawings for the demo's community posts.

function drawScene(background: string, shapes: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="450" viewBox="0 0 320 180">
    <rect width="320" height="180" fill="${background}"/>${shapes}</svg>`;
}

function drawTower(x: number, top: number, color: string): string {
  const windowColumns = [10, 22, 34].map((offset) => `M${x + offset} ${top + 9}V150`).join('');
  return `<rect x="${x}" y="${top}" width="44" height="${180 - top}" rx="3" fill="${color}"/>
    <path d="${windowColumns}" stroke="#FFF3C9" stroke-opacity=".7" stroke-width="5" stroke-dasharray="6 7"/>`;
}

function drawTree(x: number, y: number, radius: number, color: string): string {
  return `<path d="M${x} ${y}v${radius + 16}" stroke="#7A5A3C" stroke-width="5" stroke-linecap="round"/>
    <circle cx="${x}" cy="${y}" r="${radius}" fill="${color}"/>
    <circle cx="${x}" cy="${y}" r="${radius * 0.6}" fill="none" stroke="#FFD783" stroke-width="4" stroke-linecap="round" stroke-dasharray="0 15"/>`;
}

function drawLantern(x: number, y: number, scale: number): string {
  return `<g transform="translate(${x} ${y}) scale(${scale})" stroke="#F4C26B">
    <path d="M0-160V52" stroke-width="2"/><path d="M-10-25h20M-10 25h20M0 40v18" stroke-width="7"/>
    <ellipse rx="30" ry="24" fill="#E5533D" stroke="none"/><ellipse rx="17" ry="24" fill="none"/><path d="M0-24v48"/></g>`;
}

export const COVER_SVGS = {
  garden: drawScene(
    '#FFE9C7',
    `<circle cx="262" cy="38" r="22" fill="#FFD783"/>
    ${drawTower(18, 70, '#9CCDBA')}${drawTower(74, 36, '#2F8A70')}${drawTower(136, 16, '#0B5D4B')}
    ${drawTower(196, 56, '#9CCDBA')}${drawTower(256, 84, '#2F8A70')}
    <path d="M0 158q160-22 320 0v22H0z" fill="#B6E5CE"/>
    ${drawTree(62, 134, 19, '#5DB391')}${drawTree(188, 130, 22, '#5DB391')}${drawTree(248, 142, 15, '#47A07E')}`,
  ),
  charging: drawScene(
    '#E2EDFC',
    `${drawTower(14, 60, '#BFD5F3')}${drawTower(262, 44, '#BFD5F3')}<path d="M0 152h320v28H0z" fill="#9CC2FA"/>
    <path d="M190 80h12q14 0 14 16v24q0 14 12 14t12-14V78" fill="none" stroke="#192C47" stroke-width="5"/>
    <rect x="231" y="58" width="18" height="24" rx="5" fill="#192C47"/>
    <rect x="126" y="30" width="68" height="128" rx="12" fill="#1D5BB0"/>
    <rect x="138" y="44" width="44" height="26" rx="5" fill="#B6F2D3"/><path d="M165 84l-21 32h14l-4 26 22-34h-14z" fill="#FFD783"/>`,
  ),
  books: drawScene(
    '#F3E4D0',
    `<circle cx="160" cy="92" r="74" fill="#FBF2E4"/><rect x="40" y="140" width="240" height="9" rx="4" fill="#9A6B43"/>
    <g stroke-width="22"><path d="M104 140V58" stroke="#0B5D4B"/><path d="M129 140V42" stroke="#E5833D"/>
    <path d="M154 140V66" stroke="#1D5BB0"/><path d="M198 137l-19-78" stroke="#5DB391"/></g>
    <path d="M97 74h14M122 58h14M122 66h14M147 82h14M97 124h14M147 124h14" stroke="#FBF2E4" stroke-width="3"/>
    <path d="M240 118q-26-18-14-42 16 12 14 42 0-32 20-38 6 24-20 38" fill="#2F8A70"/><path d="M225 114h30l-5 26h-20z" fill="#C9694A"/>`,
  ),
  lanterns: drawScene(
    '#9E2A22',
    `<circle cx="160" cy="96" r="78" fill="#B23629"/>
    ${drawLantern(160, 78, 1.4)}${drawLantern(66, 54, 0.9)}${drawLantern(256, 66, 0.9)}
    <path d="M0 172q40-26 80 0 40-22 80 0 40-22 80 0 40-26 80 0v8H0z" fill="#F4C26B"/>`,
  ),
  health: drawScene(
    '#D9EBF7',
    `<circle cx="160" cy="90" r="72" fill="#F1F8FD"/>
    <path d="M160 142c-78-48-56-112 0-80 56-32 78 32 0 80z" fill="#EE7B6B"/>
    <path d="M0 96h132l10-20 16 40 12-32 8 12h142" fill="none" stroke="#FFF" stroke-width="5" stroke-linejoin="round"/>
    <path d="M44 40h24M56 28v24M256 138h20M266 128v20" stroke="#7FA9CB" stroke-width="7" stroke-linecap="round"/>`,
  ),
  badminton: drawScene(
    '#2F8A70',
    `<path d="M20 180L84 0M300 180L236 0M0 140h320M0 34h320" stroke="#B6F2D3" stroke-opacity=".5" stroke-width="3"/>
    <g transform="rotate(28 160 90)"><path d="M146 118l-28-78q10-14 21-3 10-15 21-2 11-13 21 2 11-11 21 3l-28 78z" fill="#FFF"/>
    <path d="M153 118l-14-80M160 118V36M167 118l14-80M134 84h52" stroke="#C4D6CF" stroke-width="2"/>
    <path d="M145 124a15 19 0 0 0 30 0z" fill="#FFE9C7"/><path d="M145 121h30" stroke="#E5533D" stroke-width="8"/></g>`,
  ),
  cleaning: drawScene(
    '#DCF1E8',
    `<path d="M0 150h320v30H0z" fill="#B6E5CE"/><path d="M222 20l-16 108" stroke="#9A6B43" stroke-width="6" stroke-linecap="round"/>
    <path d="M192 116l30 4 6 38h-52z" fill="#F4C26B"/>
    <g fill="#FFF"><circle cx="116" cy="88" r="16"/><circle cx="138" cy="80" r="20"/><circle cx="158" cy="90" r="13"/>
    <circle cx="104" cy="50" r="8"/><circle cx="160" cy="38" r="11"/><circle cx="60" cy="84" r="6"/><circle cx="268" cy="66" r="9"/></g>
    <path d="M100 94h72l-8 64h-56z" fill="#1D5BB0"/><rect x="95" y="90" width="82" height="10" rx="5" fill="#9CC2FA"/>`,
  ),
  meal: drawScene(
    '#FFF0D2',
    `<path d="M0 146h320v34H0z" fill="#E9C48C"/><path d="M114 92a46 34 0 0 1 92 0z" fill="#FFF"/>
    <path d="M176 80l72-48M182 86l72-38" stroke="#7A5A3C" stroke-width="4" stroke-linecap="round"/>
    <circle cx="136" cy="84" r="13" fill="#5DB391"/><circle cx="160" cy="86" r="11" fill="#E5833D"/>
    <path d="M102 90h116q0 44-36 56v10h-44v-10q-36-12-36-56z" fill="#0B5D4B"/><path d="M106 106h108" stroke="#B6F2D3" stroke-width="4" stroke-dasharray="9 6"/>
    <path d="M142 48q-8-10 0-16t0-16M166 46q-8-10 0-16t0-16" fill="none" stroke="#E9C48C" stroke-width="4" stroke-linecap="round"/>`,
  ),
};
