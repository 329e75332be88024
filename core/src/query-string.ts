/** Lists become `a,b`; what is empty or missing is left out. */
export function queryString(params: object): string {
  return Object.entries(params)
    .filter(([, value]) => String(value ?? '') !== '')
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`)
    .join('&');
}
