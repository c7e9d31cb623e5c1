import { get } from 'node:http';

/**
 * Ends each Firestore stream that a page has left behind. The emulator would go on running
 * its queries, and slow down. Gives a function that ends the last ones.
 */
export function endAbandonedStreams(page) {
  const seen = new Set();
  const current = new Map();

  function end(url) {
    url.searchParams.set('TYPE', 'terminate');
    // The emulator drops the connection afterwards, so it must not go back into fetch's pool.
    return new Promise(resolve =>
      get(url, { agent: false }, resolve).on('error', resolve),
    );
  }

  page.on('request', request => {
    const url = new URL(request.url());
    const id = url.searchParams.get('SID');
    if (id && !seen.has(id)) {
      seen.add(id);
      if (current.has(url.pathname)) {
        end(current.get(url.pathname));
      }
      current.set(url.pathname, url);
    }
  });
  return () => Promise.all([...current.values()].map(end));
}
