import { buildMessage } from '../../test';
import { findLastContiguousMessage } from './thread';

it.each([
  [[], undefined],
  [[8, 9, 10], 10],
  [[8, 9, 15, 16], 9],
])('ends the contiguous run of sequences %j at %s', (sequences, expected) => {
  const messages = sequences.map(sequence => buildMessage({ sequence }));

  expect(findLastContiguousMessage(messages)?.sequence).toBe(expected);
});
