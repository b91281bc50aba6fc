import { Backoff } from './backoff';

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  jest.spyOn(Math, 'random').mockReturnValue(1);
});
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

function measureDelay(backoff: Backoff, minimumDelayMs?: number): number {
  const startTime = Date.now();
  backoff.schedule(minimumDelayMs);
  jest.runAllTimers();
  return Date.now() - startTime;
}

test('doubles the delay up to a minute', () => {
  const backoff = new Backoff(jest.fn());

  const delays = Array.from({ length: 8 }, () => measureDelay(backoff) / 1000);

  expect(delays).toEqual([1, 2, 4, 8, 16, 32, 60, 60]);
});

test('waits at least as long as the server asks', () => {
  expect(measureDelay(new Backoff(jest.fn()), 30_000)).toBe(30_000);
});

test('cancels the scheduled call when it is reset', () => {
  const callback = jest.fn();
  const backoff = new Backoff(callback);
  backoff.schedule();

  backoff.reset();
  jest.runAllTimers();

  expect(callback).not.toHaveBeenCalled();
});
