import type { Unsubscribe } from '../utils/store';

/** A typed event that keeps what is emitted while it has no listener, for the next listener. */
export class BufferedEventChannel<Event> {
  private readonly listeners = new Set<(event: Event) => void>();
  private readonly pendingEvents: Event[] = [];

  subscribe(listener: (event: Event) => void): Unsubscribe {
    this.listeners.add(listener);
    for (const event of this.pendingEvents.splice(0)) listener(event);
    return () => this.listeners.delete(listener);
  }

  emit(event: Event): void {
    if (this.listeners.size === 0) this.pendingEvents.push(event);
    for (const listener of [...this.listeners]) listener(event);
  }
}
