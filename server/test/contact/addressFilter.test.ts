import assert from 'node:assert/strict';
import { test } from 'node:test';
import { filterCandidate, removeAddressesFromSdp } from '../../src/services/calls/addressFilter.js';

const PHONE_ADDRESS = '198.51.100.23';

test('replaces the related address, foundation and extensions of a relay candidate', () => {
  const candidate = `candidate:842163049 1 udp 41885695 203.0.113.10 49200 typ relay raddr ${PHONE_ADDRESS} rport 61665 generation 0 network-cost 900`;

  assert.equal(
    filterCandidate(candidate),
    'candidate:49200 1 udp 41885695 203.0.113.10 49200 typ relay raddr 0.0.0.0 rport 0',
  );
});

test('keeps an IPv6 relay address', () => {
  assert.match(
    filterCandidate('candidate:1 1 UDP 5 2001:db8::10 49200 typ relay'),
    / 2001:db8::10 /,
  );
});

for (const [description, candidate] of [
  ['a host candidate', `candidate:1 1 udp 5 ${PHONE_ADDRESS} 5000 typ host`],
  ['a server-reflexive candidate', `candidate:1 1 udp 5 ${PHONE_ADDRESS} 5000 typ srflx`],
  ['a peer-reflexive candidate', `candidate:1 1 udp 5 ${PHONE_ADDRESS} 5000 typ prflx`],
  [
    'a host candidate with a relay extension',
    `candidate:1 1 udp 5 ${PHONE_ADDRESS} 5000 typ host typ relay`,
  ],
  ['a relay candidate with a host name', 'candidate:1 1 udp 5 relay.example.com 5000 typ relay'],
  ['an empty candidate', ''],
]) {
  test(`drops ${description}`, () => {
    assert.equal(filterCandidate(candidate), null);
  });
}

for (const line of [
  `o=- 46117 2 IN IP4 ${PHONE_ADDRESS}`,
  `s=${PHONE_ADDRESS}`,
  `i=${PHONE_ADDRESS}`,
  `c=IN IP4 ${PHONE_ADDRESS}`,
  `a=rtcp:5001 IN IP4 ${PHONE_ADDRESS}`,
  `a=candidate:1 1 udp 5 ${PHONE_ADDRESS} 5000 typ host`,
  `a=candidate:1 1 udp 5 203.0.113.10 49200 typ relay raddr ${PHONE_ADDRESS} rport 5000`,
  `a=remote-candidates:1 ${PHONE_ADDRESS} 5000`,
]) {
  test(`removes the address from the SDP line ${line}`, () => {
    for (const separator of ['\r\n', '\n', '\r']) {
      const sdp = removeAddressesFromSdp(['v=0', 'a=mid:0', line].join(separator));

      assert.ok(!sdp.includes(PHONE_ADDRESS), sdp);
    }
  });
}

test('keeps the SDP lines that negotiate audio and encryption', () => {
  const sdp = [
    'v=0',
    'o=- 46117 2 IN IP4 0.0.0.0',
    's=-',
    't=0 0',
    'a=group:BUNDLE 0',
    'm=audio 9 UDP/TLS/RTP/SAVPF 111',
    'c=IN IP4 0.0.0.0',
    'a=ice-ufrag:Vx3k',
    'a=ice-pwd:0lXc6YxR5nB1uQe7fT2sHw9d',
    'a=fingerprint:sha-256 4A:AD:B9:B1',
    'a=setup:actpass',
    'a=mid:0',
    'a=sendrecv',
    'a=rtcp-mux',
    'a=rtpmap:111 opus/48000/2',
    '',
  ].join('\r\n');

  assert.equal(removeAddressesFromSdp(sdp), sdp);
});
