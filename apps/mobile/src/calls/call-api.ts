import { hasErrorCode, isTransientError } from '../api/api-error';
import type { HttpClient } from '../api/http-client';
import type { Schemas } from '../api/types';
import type { Clock } from '../platform/clock';
import { RetryingTask } from '../utils/retrying-task';
import type { EndReason } from './call-state';

export type ServerCall = Schemas['Call'];

/** The first request of a phone that just woke up or changed networks can be lost. */
function retryOnce<Response>(sendRequest: () => Promise<Response>): Promise<Response> {
  return sendRequest().catch((error: unknown) => {
    if (!isTransientError(error)) throw error;
    return sendRequest();
  });
}

/** The server's side of a call: the ring, the relay credentials and the log. */
export class CallApi {
  private readonly unreportedEndings = new Map<string, EndReason>();
  private readonly reportTask: RetryingTask;

  constructor(
    private readonly http: HttpClient,
    clock: Clock,
    /** Receives the call as the server has it after a report. */
    private readonly onCallUpdated: (call: ServerCall) => void,
  ) {
    this.reportTask = new RetryingTask('reportCallEnd', clock, () => this.sendEndings());
  }

  startCall(body: Schemas['StartCall']): Promise<Schemas['JoinedCall']> {
    return retryOnce(() => this.http.sendRequest('post', '/calls', { body }));
  }

  answerCall(id: string): Promise<Schemas['JoinedCall']> {
    const options = { pathParameters: { id } };
    return retryOnce(() => this.http.sendRequest('post', '/calls/{id}/answer', options));
  }

  async reportRinging(id: string): Promise<Schemas['JoinedCall']> {
    const options = { pathParameters: { id } };
    const response = await this.http.sendRequest('post', '/calls/{id}/ringing', options);
    this.onCallUpdated(response.call);
    return response;
  }

  /** Retries until the server has the ending. */
  reportEnd(id: string, reason: EndReason): void {
    this.unreportedEndings.set(id, reason);
    void this.flushEndings();
  }

  flushEndings(): Promise<void> {
    return this.reportTask.runNow();
  }

  async fetchCurrentCall(): Promise<ServerCall | null> {
    return (await this.http.sendRequest('get', '/calls/current')).call;
  }

  fetchEndedCalls(pairId: string, startedAfter?: string): Promise<Schemas['EndedCalls']> {
    return this.http.sendRequest('get', '/calls/ended', { query: { pairId, startedAfter } });
  }

  stop(): void {
    this.reportTask.stop();
  }

  private async sendEndings(): Promise<void> {
    for (const [id, reason] of this.unreportedEndings) {
      try {
        const options = { pathParameters: { id }, body: { reason } };
        this.onCallUpdated(await this.http.sendRequest('post', '/calls/{id}/end', options));
      } catch (error) {
        if (!hasErrorCode(error, 'call_not_found')) throw error;
      }
      this.unreportedEndings.delete(id);
    }
  }
}
