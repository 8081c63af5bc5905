import { normalizeBridgeAddress } from './bridgeAddress';

test.each([
  [' 127.0.1.20\n', '127.0.1.20'],
  ['127. 0. 1. 20', '127.0.1.20'],
  ['127,0,1,20', '127.0.1.20'],
  ['127.000.001.020', '127.0.1.20'],
  ['127.100.10.200.', '127.100.10.200'],
  ['HTTP://127.0.1.20/', '127.0.1.20'],
  ['https://127.0.1.20/debug/clip.html?tab=1', '127.0.1.20'],
  ['127.0.1.20:80', '127.0.1.20'],
  ['127.0.1.20:443', '127.0.1.20'],
  ['127.0.1.20 : 8443/', '127.0.1.20:8443'],
  ['Hue-Bridge.localhost', 'hue-bridge.localhost'],
  ['::1', '[::1]'],
  ['FE80::1%wlan0', '[fe80::1%wlan0]'],
  ['https://[::1]:8443/api', '[::1]:8443'],
])('reads %j as %s', (text, expected) => {
  expect(normalizeBridgeAddress(text)).toBe(expected);
});

test.each([
  '',
  'http://',
  '127.0.1',
  '127.0.1.256',
  '127..1.20',
  '127.0.1.20:0',
  '127.0.1.20:65536',
  '127.0.1.20:port',
  'my bridge',
  '-bridge.localhost',
  'bridge-.localhost',
  `${'a'.repeat(64)}.localhost`,
  `${'a.'.repeat(125)}localhost`,
  'user@127.0.1.20',
  'ftp://127.0.1.20',
  '00:17:88:4a:21:c7',
  '[localhost]',
])('rejects %j', (text) => {
  expect(normalizeBridgeAddress(text)).toBeNull();
});
