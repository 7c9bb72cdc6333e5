import type { IncomingHttpHeaders } from 'node:http';

/** False for another site's name that was pointed at this machine to get round the browser's rules. */
export function namesLoopback({ host = '' }: IncomingHttpHeaders): boolean {
  return /^(127\.0\.0\.1|localhost)(:\d+)?$/i.test(host);
}

/**
 * True for this server's own pages and for programs, which send none of these headers.
 * Some robots take commands as GETs, so a link or an image must not pass either.
 */
export function comesFromOwnPage(headers: IncomingHttpHeaders): boolean {
  const own = `http://${headers.host}`;
  const { origin = own, referer = `${own}/`, 'sec-fetch-site': site = 'same-origin' } = headers;
  return site === 'same-origin' && origin === own && referer.startsWith(`${own}/`);
}
