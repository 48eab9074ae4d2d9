import { createClock } from './clock';

const THIRTY_DAYS_MS = 30 * 24 * 60 * 60 * 1000;

describe('a timer longer than setTimeout supports', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('fires at its deadline and not before', () => {
    const callback = jest.fn();
    createClock().setTimer(callback, THIRTY_DAYS_MS);

    jest.advanceTimersByTime(THIRTY_DAYS_MS - 1);
    expect(callback).not.toHaveBeenCalled();
    jest.advanceTimersByTime(1);
    expect(callback).toHaveBeenCalledTimes(1);
  });

  it('can be cancelled after its first timeout has elapsed', () => {
    const callback = jest.fn();
    const cancelTimer = createClock().setTimer(callback, THIRTY_DAYS_MS);

    jest.advanceTimersByTime(THIRTY_DAYS_MS - 1);
    cancelTimer();
    jest.runAllTimers();

    expect(callback).not.toHaveBeenCalled();
  });
});
