import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../../utils/time';
import { areSnapshotsEquivalent, ServerClock } from './server-clock';

const START_TIME = Date.UTC(2027, 0, 8);

function createClocks(snapshot = { offsetMs: 0, time: 0 }) {
  const phone = { wallTime: START_TIME, monotonicTime: 0 };
  const clock = { getWallTime: () => phone.wallTime, getMonotonicTime: () => phone.monotonicTime };
  return { phone, serverClock: new ServerClock(clock, snapshot) };
}

describe('ServerClock', () => {
  it('adopts the time of a server that is days ahead', () => {
    const { serverClock } = createClocks();
    serverClock.adoptServerTime(START_TIME + 3 * DAY_MS, 0);
    expect(serverClock.getTime()).toBe(START_TIME + 3 * DAY_MS);
  });

  it('reports how far the estimate stepped back', () => {
    const { serverClock } = createClocks();
    expect(serverClock.adoptServerTime(START_TIME - DAY_MS, 0)).toBe(DAY_MS);
  });

  it('does not take network latency for a step back', () => {
    const { phone, serverClock } = createClocks();
    Object.assign(phone, { wallTime: START_TIME + 5000, monotonicTime: 5000 });
    expect(serverClock.adoptServerTime(START_TIME + 1000, 0)).toBe(0);
  });

  it("keeps running when the phone's clock is set back", () => {
    const { phone, serverClock } = createClocks();
    serverClock.getTime();
    Object.assign(phone, { wallTime: START_TIME - DAY_MS, monotonicTime: 5000 });
    expect(serverClock.getTime()).toBe(START_TIME + 5000);
  });

  it('counts the time that the phone slept', () => {
    const { phone, serverClock } = createClocks();
    serverClock.getTime();
    phone.wallTime += DAY_MS;
    expect(serverClock.getTime()).toBe(START_TIME + DAY_MS);
  });

  it('resumes from the snapshot when the clock was set back while the app was closed', () => {
    const { serverClock } = createClocks({ offsetMs: 0, time: START_TIME + DAY_MS });
    expect(serverClock.getTime()).toBe(START_TIME + DAY_MS);
  });
});

describe('areSnapshotsEquivalent', () => {
  const snapshot = { offsetMs: 0, time: START_TIME };

  it.each([
    ['under a second later', { time: START_TIME + 999 }, true],
    ['a second later', { time: START_TIME + 1000 }, false],
    ['a second earlier', { time: START_TIME - 1000 }, false],
    ['with another offset', { offsetMs: 1 }, false],
  ])('compares with a snapshot %s', (_name, changes, expected) => {
    expect(areSnapshotsEquivalent(snapshot, { ...snapshot, ...changes })).toBe(expected);
  });
});
