import { malformed } from '@salon/core/refusal';

/** The server's address from what was typed. Only a development build accepts plain http. */
export function parseServerAddress(typed: string, allowHttp: boolean): string {
  const text = typed.trim();
  const refuse = (message: string): Error => malformed(message, { field: 'serverUrl' });
  const match =
    /^(?:(https?):\/\/)?([^\s/?#@:]+|\[[\da-f:]+\])(:\d+)?(\/[^\s?#]*)?([?#]\S*)?$/i.exec(text);
  if (!match) throw refuse('Enter the server address, such as salon.example.com');
  const [, scheme = 'https', host, port = '', path = ''] = match;
  if (scheme.toLowerCase() === 'http' && !allowHttp) {
    throw refuse('The server address must start with https://');
  }
  // People paste the desk's address, which ends in /app/.
  return `${scheme}://${host}${port}`.toLowerCase() + path.replace(/(\/app(\/.*)?|\/+)$/, '');
}
