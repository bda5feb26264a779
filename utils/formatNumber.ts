// English and Japanese format numbers alike.
const integerFormat = new Intl.NumberFormat('en');

export function formatNumber(value: number): string {
  return integerFormat.format(value);
}

export function formatTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

export function formatPercent(percent: number): string {
  return `${percent.toFixed(1)}%`;
}
