// Reads a server's address as people type or paste it.
export const DEFAULT_PORT = 3000;

// A private IP address, a name with no dot, or a name that only a local network gives out.
const LOCAL_HOST =
  /^(10|127|192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+)+$|^\[(::1|f[cde]\w\w:.*)]$|^[\w-]+$|\.(local|lan|internal|home\.arpa)$/;

export const withoutApiPath = (address) => address.replace(/(\/api)?\/*$/i, '');

function parse(address) {
  try {
    return new URL(address);
  } catch {
    return null;
  }
}

/**
 * The origins that `typed` may mean, the best first, or none if it is no address. Plain HTTP would show the password
 * to anyone on the way, so it is tried unasked only on a local network.
 */
export function originsFor(typed) {
  const address = typed
    .normalize('NFKC')
    .trim()
    .replace(/,/g, '.')
    .replace(/\s*([.:/])\s*/g, '$1');
  const [, scheme, rest] = /^(?:(https?)(?::\/*|\/\/))?(.*)$/is.exec(address);
  const url = parse(`${scheme ?? 'https'}://${rest}`);
  if (!url || /^[^/]*(\s|@|:\/\/)/.test(rest)) return [];

  const origins = [url.origin];
  if (!scheme && LOCAL_HOST.test(url.hostname)) {
    origins.push(`http://${url.host}`, `http://${url.hostname}:${url.port || DEFAULT_PORT}`);
  }
  // A path is either where a proxy has put the server, or the screen from which the address was copied.
  return [...new Set(origins.flatMap((origin) => [origin + withoutApiPath(url.pathname), origin]))];
}
