import type { Clock } from '../../src/platform/clock';
import type { DatabaseStorage } from '../../src/platform/storage';
import type { NetworkLink } from './network-link';

/** One run of the app. After `kill`, it reaches no storage, timer or server again. */
export class AppProcess {
  private readonly timerCancellers = new Set<() => void>();
  private isKilled = false;

  constructor(readonly link: NetworkLink) {}

  /** Returns `target` with methods that do nothing and never resolve after `kill`. */
  guardStorage<Target extends object>(target: Target): Target {
    return new Proxy(target, {
      get: (_target, name) => {
        const member = Reflect.get(target, name);
        if (typeof member !== 'function') return member;
        return this.isKilled ? () => new Promise(() => undefined) : member.bind(target);
      },
    });
  }

  guardDatabaseStorage(storage: DatabaseStorage): DatabaseStorage {
    return this.guardStorage<DatabaseStorage>({
      hasDatabase: (name) => storage.hasDatabase(name),
      openDatabase: async (name, hexKey) =>
        this.guardStorage(await storage.openDatabase(name, hexKey)),
      deleteDatabase: (name) => storage.deleteDatabase(name),
    });
  }

  guardClock(clock: Clock): Clock {
    const launchTime = clock.getMonotonicTime();
    return {
      getWallTime: () => clock.getWallTime(),
      getMonotonicTime: () => clock.getMonotonicTime() - launchTime,
      waitUntilIdle: () => clock.waitUntilIdle(),
      setTimer: (callback, delayMs) => {
        const cancelClockTimer = clock.setTimer(() => {
          cancelTimer();
          callback();
        }, delayMs);
        const cancelTimer = (): void => {
          this.timerCancellers.delete(cancelTimer);
          cancelClockTimer();
        };
        this.timerCancellers.add(cancelTimer);
        if (this.isKilled) cancelTimer();
        return cancelTimer;
      },
    };
  }

  kill(): void {
    this.isKilled = true;
    this.link.setOffline(true);
    for (const cancelTimer of this.timerCancellers) cancelTimer();
  }
}
