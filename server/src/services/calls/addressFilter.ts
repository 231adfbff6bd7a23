import { isIP } from 'node:net';

/** The SDP attributes that negotiate audio and its encryption. None of them holds an address. */
const ALLOWED_ATTRIBUTES = new Set([
  'extmap',
  'extmap-allow-mixed',
  'fingerprint',
  'fmtp',
  'group',
  'ice-options',
  'ice-pwd',
  'ice-ufrag',
  'maxptime',
  'mid',
  'msid',
  'msid-semantic',
  'ptime',
  'rtcp-fb',
  'rtcp-mux',
  'rtcp-rsize',
  'rtpmap',
  'sendrecv',
  'setup',
  'ssrc',
]);

/** RFC 8839: foundation, component, transport, priority, address, port, type, then extensions. */
const RELAY_CANDIDATE_PATTERN = /^candidate:\S+ 1 udp (\d{1,10}) (\S+) (\d{1,5}) typ relay(?: |$)/i;

function filterSdpLine(line: string): string | null {
  const [, type, value = ''] = line.match(/^([a-z])=(.*)$/) ?? [];
  switch (type) {
    case 'v':
      return 'v=0';
    case 'o':
      return `o=- ${value.match(/ (\d+ \d+) /)?.[1] ?? '0 0'} IN IP4 0.0.0.0`;
    case 's':
      return 's=-';
    case 't':
      return 't=0 0';
    case 'c':
      return 'c=IN IP4 0.0.0.0';
    case 'm':
      // Port 9 is the placeholder for a section whose candidates are sent separately.
      return line.replace(/^(m=\w+) \d+/, '$1 9');
    case 'a':
      return ALLOWED_ATTRIBUTES.has(value.replace(/:.*/, '')) ? line : null;
    default:
      return null;
  }
}

/** Returns `sdp` without addresses, ports or candidates. Candidates travel as separate signals. */
export function removeAddressesFromSdp(sdp: string): string {
  return sdp
    .split(/[\r\n]+/)
    .map(filterSdpLine)
    .filter((line) => line !== null)
    .map((line) => `${line}\r\n`)
    .join('');
}

/**
 * Returns a relay candidate reduced to the relay's own address, or null for any other candidate.
 * `raddr` is the sender's public address and the foundation is a hash of its local one, so both are
 * replaced. A host name is refused because resolving it would bypass the relay.
 */
export function filterCandidate(candidate: string): string | null {
  const [, priority, address, port] = candidate.match(RELAY_CANDIDATE_PATTERN) ?? [];
  if (!address || !isIP(address)) return null;
  return `candidate:${port} 1 udp ${priority} ${address} ${port} typ relay raddr 0.0.0.0 rport 0`;
}
