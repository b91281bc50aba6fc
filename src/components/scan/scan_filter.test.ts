import { createScanFilter } from './scan_filter';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function countSightings(frameDelaysMs: number[]): number {
  const isNewSighting = createScanFilter();
  return frameDelaysMs.filter((delayMs) => {
    jest.advanceTimersByTime(delayMs);
    return isNewSighting('96385074');
  }).length;
}

it('counts a code once however long it stays in view', () => {
  expect(countSightings(Array(100).fill(100))).toBe(1);
});

it('counts a code again after it has left the view', () => {
  expect(countSightings([0, 100, 2000, 100])).toBe(2);
});
