import { PORTRAIT_FIGURE } from './portrait';

/** A drawing that stands in for a gate unit's camera. It shows no real person. */
export const VISITOR_SVG = `
<svg xmlns="http://www.w3.org/2000/svg" width="640" height="480">
  <rect width="640" height="480" fill="#B7CCD2"/>
  <path d="M30 60h150v420H30zM440 110h170v370H440z" fill="#8FA9B0"/>
  <path d="M230 20h160v460H230z" fill="#9DB6BC"/>
  <g fill="#6E9C82"><circle cx="90" cy="440" r="110"/><circle cx="570" cy="450" r="120"/></g>
  <g transform="translate(185 122) scale(0.9)">${PORTRAIT_FIGURE}</g>
</svg>`;
