import {MemoryStorage} from '../../dev/headless/MemoryStorage';
import {Clock} from './Clock';

test.each([
  ['follows a server that is ahead', '15:00:00', 0, '15:00:00'],
  ['follows a server that is behind', '13:00:00', 0, '13:00:00'],
  ['ignores a difference of 2 s', '14:00:02', 0, '14:00:00'],
  ['ignores a response delayed by 10 minutes', '13:50:00', 600_000, '14:00:00'],
])('%s', (_name, serverTime, latencyMs, expectedTime) => {
  const clock = new Clock(new MemoryStorage());

  clock.observeServerTime(
    `2026-01-16T${serverTime}.000Z`,
    Date.now() - latencyMs,
  );

  expect(clock.getNow()).toBe(`2026-01-16T${expectedTime}.000Z`);
});

test('ignores a server time that is not a timestamp', () => {
  const clock = new Clock(new MemoryStorage());

  clock.observeServerTime('unknown', Date.now());

  expect(clock.getNow()).toBe('2026-01-16T14:00:00.000Z');
});
