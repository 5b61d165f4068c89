import { expect, it } from 'vitest';

import { clientAddress } from '../../src/http/client-address';

const PEER = '192.0.2.1';

it.each([
  ['ignores the header with no proxy declared', '203.0.113.7', 0, PEER],
  [
    'takes what our proxy added, not what the client sent',
    '192.0.2.9, 203.0.113.7',
    1,
    '203.0.113.7',
  ],
  ['looks past our inner proxy', '192.0.2.9, 203.0.113.7, 10.0.0.2', 2, '203.0.113.7'],
  ['falls back when a proxy was skipped', '203.0.113.7', 2, PEER],
  ['falls back with no header', undefined, 1, PEER],
  ['falls back on what is not an address', 'somebody', 1, PEER],
  ['drops a port', '203.0.113.7:50123', 1, '203.0.113.7'],
  ['unwraps IPv4 inside IPv6', '::ffff:203.0.113.7', 1, '203.0.113.7'],
  ['counts IPv6 by its /56', '2001:DB8:1:2ff:a:b:c:d', 1, '2001:db8:1:200::'],
  ['drops brackets and a port', '[2001:db8:1:201::1]:443', 1, '2001:db8:1:200::'],
])('%s', (_, forwardedFor, trustedProxies, expected) => {
  expect(clientAddress({ peer: PEER, forwardedFor, trustedProxies })).toBe(expected);
});
