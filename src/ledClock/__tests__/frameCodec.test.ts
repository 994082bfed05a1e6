import { decodeReply } from '../frameCodec';

it.each([
  ['$7 ACK', { sequence: 7, isAck: true, identity: null }],
  ['$255 ERR RANGE', { sequence: 255, isAck: false, identity: null }],
  [
    '$1 ACK 1 1.0.0',
    { sequence: 1, isAck: true, identity: { protocolVersion: 1, firmware: '1.0.0' } },
  ],
  [
    '$1 ACK 2 3.1 extra',
    { sequence: 1, isAck: true, identity: { protocolVersion: 2, firmware: '3.1' } },
  ],
])('decodes %s', (text, expected) => {
  expect(decodeReply(text)).toEqual(expected);
});

it.each(['', '$', '$ ACK', '$256 ACK', '$1 OK', '$1 ACKS', '$1 ACK 1', '$1 ERR', '$-1 ACK'])(
  'drops the malformed reply "%s"',
  (text) => {
    expect(decodeReply(text)).toBeNull();
  },
);
