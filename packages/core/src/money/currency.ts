// ISO 4217 exponents, fixed here because `Intl` reports display digits, which differ between
// runtimes for some currencies, and stored amounts must mean the same on every device.
const WITHOUT_DECIMALS = 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(
  ' ',
);
const WITH_THREE_DECIMALS = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');

export function currencyDecimals(currency: string): number {
  if (WITHOUT_DECIMALS.includes(currency)) return 0;
  return WITH_THREE_DECIMALS.includes(currency) ? 3 : 2;
}

/** Minor units as they are typed into a field: 1250 → "12.50". */
export function plainAmount(minor: number, currency: string): string {
  const decimals = currencyDecimals(currency);
  return (minor / 10 ** decimals).toFixed(decimals);
}

const formatters = new Map<string, Intl.NumberFormat>();

function formatterFor(currency: string): Intl.NumberFormat {
  let formatter = formatters.get(currency);
  if (!formatter) {
    const digits = currencyDecimals(currency);
    formatter = new Intl.NumberFormat('en-US', {
      style: 'currency',
      currency,
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    });
    formatters.set(currency, formatter);
  }
  return formatter;
}

/** Minor units as they are shown: 125000 → "$1,250.00". */
export function formatMoney(minor: number, currency: string): string {
  // `|| 0` turns negative zero, which would show as "-$0.00", into zero.
  return formatterFor(currency).format(minor / 10 ** currencyDecimals(currency) || 0);
}

/** Whole units in a few characters, for a chart: 42050 → "421", 1250000 → "13k". */
export function briefAmount(minor: number, currency: string): string {
  const units = minor / 10 ** currencyDecimals(currency);
  if (Math.abs(units) >= 999_500) return `${(units / 1_000_000).toFixed(1)}M`;
  return Math.abs(units) >= 9_999.5 ? `${Math.round(units / 1_000)}k` : String(Math.round(units));
}
