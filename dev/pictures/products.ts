// Drawings for the demo's shop.

function drawProduct(background: string, shapes: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="720" height="405" viewBox="0 0 320 180">
    <rect width="320" height="180" fill="${background}"/>
    <circle cx="160" cy="88" r="74" fill="#FFF" opacity=".5"/>
    <ellipse cx="160" cy="153" rx="62" ry="6" opacity=".1"/>${shapes}</svg>`;
}

function drawOrange(x: number, y: number): string {
  return `<g transform="translate(${x} ${y})"><circle r="30" fill="#F58A1F" stroke="#E2740D" stroke-width="2"/>
    <path d="M-19-8q4-10 13-12" fill="none" stroke="#FFC27A" stroke-width="4" stroke-linecap="round"/>
    <path d="M2-28q6-16 24-11-6 15-24 11" fill="#2F8A70"/></g>`;
}

function drawEgg(x: number, y: number, color: string): string {
  return `<path transform="translate(${x} ${y})" d="M0-26c12 0 19 20 19 30a19 19 0 0 1-38 0c0-10 7-30 19-30" fill="${color}"/>`;
}

export const PRODUCT_SVGS = {
  oranges: drawProduct(
    '#FFE3BF',
    drawOrange(160, 72) + drawOrange(129, 122) + drawOrange(191, 122),
  ),
  orangeSlice: drawProduct(
    '#DCF1E8',
    `<circle cx="160" cy="94" r="54" fill="#FFF3DC" stroke="#F58A1F" stroke-width="7"/>
    <circle cx="160" cy="94" r="45" fill="#FFA53D"/>
    <path d="M113 94h94M160 47v94M127 61l66 66M193 61l-66 66" stroke="#FFF3DC" stroke-width="4"/>`,
  ),
  rice: drawProduct(
    '#E4EBCB',
    `<path d="M124 32h72l-5 16q20 50 12 96-1 9-10 9h-66q-9 0-10-9-8-46 12-96z" fill="#E9D3A6"/>
    <path d="M128 48h64" stroke="#9A6B43" stroke-width="3" stroke-dasharray="5 4"/>
    <circle cx="160" cy="102" r="29" fill="#0B5D4B"/>
    <path d="M160 122V83M160 114l-11-8M160 114l11-8M160 101l-10-8M160 101l10-8" stroke="#FFD783" stroke-width="5" stroke-linecap="round"/>`,
  ),
  water: drawProduct(
    '#D5E6FB',
    `<path d="M151 36h18v10q31 7 31 24v72q0 11-11 11h-58q-11 0-11-11V70q0-17 31-24z" fill="#79B4F2"/>
    <rect x="148" y="24" width="24" height="14" rx="4" fill="#1D5BB0"/>
    <path d="M120 86h80v44h-80z" fill="#FFF"/><path d="M120 76h80M120 140h80" stroke="#5C9BE0" stroke-width="3"/>
    <path d="M160 92q11 14 11 21a11 11 0 0 1-22 0q0-7 11-21" fill="#1D5BB0"/>`,
  ),
  eggs: drawProduct(
    '#F6D9CB',
    `<path d="M106 104c0-96 108-96 108 0" fill="none" stroke="#9A6B43" stroke-width="6"/>
    ${drawEgg(160, 84, '#D99B62')}${drawEgg(132, 98, '#EDBF90')}${drawEgg(188, 98, '#E6AF7A')}
    <path d="M98 104h124l-14 40q-3 9-12 9h-72q-9 0-12-9z" fill="#B9834F"/>
    <path d="M108 120h104M114 136h92" stroke="#9A6B43" stroke-width="5" stroke-dasharray="12 6"/>`,
  ),
  honey: drawProduct(
    '#FFF0C2',
    `<rect x="118" y="54" width="84" height="99" rx="22" fill="#EDA21B"/>
    <rect x="126" y="36" width="68" height="22" rx="6" fill="#7A5A3C"/>
    <path d="M160 78l23 13v27l-23 13-23-13V91z" fill="#FFF8E3"/>
    <path d="M160 97v0M168 105v0M160 113v0M152 105v0" stroke="#F5B93E" stroke-width="11" stroke-linecap="round"/>`,
  ),
};
