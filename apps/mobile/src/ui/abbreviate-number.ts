import type { Language } from '@homeward/contracts/common';

/** Fits an integer above a chart's bar: `1286`, `12.9万` or `129k`. */
export function abbreviateNumber(value: number, language: Language): string {
  if (value < 10_000) return String(value);
  const thousands = Math.round(value / 1000);
  return language === 'zh' ? `${thousands / 10}万` : `${thousands}k`;
}
