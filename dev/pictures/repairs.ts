// Drawings that stand in for the photos of a repair.

function drawWall(color: string, shapes: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="640" height="480" viewBox="0 0 240 180">
    <rect width="240" height="180" fill="${color}"/>
    <path d="M0 60h240M0 120h240M60 0v180M120 0v180M180 0v180" stroke="#FFF" stroke-opacity=".35" stroke-width="2"/>
    ${shapes}</svg>`;
}

function drawDrop(x: number, y: number): string {
  return `<path d="M${x} ${y}c12 16 7 22 0 22s-12-6 0-22z" fill="#4C9BE8"/>`;
}

export const REPAIR_SVGS = {
  pipe: drawWall(
    '#CBD8D2',
    `<path d="M86 20v68a26 26 0 0 0 52 0V72q0-14 14-14h88" fill="none" stroke="#F7F9F8" stroke-width="20"/>
    <path d="M20 0h132q-6 28-40 28H60Q26 28 20 0z" fill="#8A9892"/>
    <path d="M72 76h28M124 84h28M184 44v28" stroke="#6B7973" stroke-width="9"/>${drawDrop(112, 130)}`,
  ),
  puddle: drawWall(
    '#DCCDB4',
    `<path d="M0 0h240v84H0z" fill="#A9805A"/><path d="M120 0v84M104 24v26M136 24v26" stroke="#6E4F33" stroke-width="4"/>
    <path d="M52 132c0-26 44-16 70-24s74 4 66 26-44 14-66 22-70 2-70-24z" fill="#A6CFF2"/>
    <ellipse cx="120" cy="132" rx="26" ry="8" fill="none" stroke="#FFF" stroke-width="2"/>${drawDrop(120, 92)}`,
  ),
  lamp: drawWall(
    '#8F9DB3',
    `<path d="M120 0v52" stroke="#2B3547" stroke-width="4"/><circle cx="120" cy="106" r="20" fill="#E4E8EE"/>
    <path d="M68 102a52 52 0 0 1 104 0z" fill="#2B3547"/><path d="M122 104l-7 8 9 4-5 9" fill="none" stroke="#2B3547" stroke-width="2"/>
    <path d="M86 126l-12 10M154 126l12 10M120 140v14" stroke="#FFD783" stroke-width="4" stroke-linecap="round"/>`,
  ),
};
