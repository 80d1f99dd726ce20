import { createClock } from './clock';

describe('recordServerTime', () => {
  it('corrects a device clock that is behind', () => {
    const clock = createClock(() => 1100);

    clock.recordServerTime(500_000, 1000, 1100);

    expect(clock.getTime()).toBe(500_000);
  });

  it('corrects a device clock that is ahead', () => {
    const clock = createClock(() => 500_100);

    clock.recordServerTime(1000, 500_000, 500_100);

    expect(clock.getTime()).toBe(1100);
  });

  it('keeps a correct clock after a slow request', () => {
    const clock = createClock(() => 15_000);

    clock.recordServerTime(14_000, 0, 15_000);

    expect(clock.getOffsetMs()).toBe(0);
  });
});
