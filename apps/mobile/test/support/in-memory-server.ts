import { once } from 'node:events';
import { createServer, request as sendHttpRequest } from 'node:http';
import { Server } from 'socket.io';
import type { DeviceKey, Envelope } from '../../src/api/types';
import { isAfterCursor } from '../../src/messaging/envelope-position';
import type { TestServer } from './test-server';

/**
 * An in-memory Socket.IO server for one pair, with which a test plays a dishonest service. It
 * records every envelope, deletes none and checks nothing. HTTP requests go to the real server.
 */
export class InMemoryServer {
  /** Everything that the phones sent, unchanged. */
  readonly recordedEnvelopes: Envelope[] = [];
  /** Returns what the recipient gets in place of `envelope`: null drops it. */
  transformEnvelope = (envelope: Envelope): Envelope | null => envelope;
  clockErrorMs = 0;

  private readonly httpServer = createServer((request, response) => {
    void this.handleRequest(request, response);
  });
  private readonly io = new Server(this.httpServer);
  private readonly deliverableEnvelopes: { recipientId: string; envelope: Envelope }[] = [];
  private readonly substitutedKeys = new Map<string, DeviceKey>();

  private constructor(private readonly realServer: TestServer) {
    this.io.use((socket, next) => {
      this.identifySocket(socket).then(() => next(), next);
    });
    this.io.on('connection', (socket) => this.handleConnection(socket));
  }

  static async start(realServer: TestServer): Promise<InMemoryServer> {
    const server = new InMemoryServer(realServer);
    await once(server.httpServer.listen(0, '127.0.0.1'), 'listening');
    return server;
  }

  get port(): number {
    return this.httpServer.address().port;
  }

  listRecordedMessages(): Envelope[] {
    return this.recordedEnvelopes.filter(({ kind }) => kind === 'message');
  }

  deliverEnvelope(recipientId: string, envelope: Envelope): void {
    if (envelope.kind !== 'typing') this.deliverableEnvelopes.push({ recipientId, envelope });
    this.io.to(recipientId).emit('envelope:new', { envelopes: [envelope] });
  }

  /** Drops the next envelope that matches `predicate`, and resolves to it. */
  dropNextEnvelope(predicate: (envelope: Envelope) => boolean): Promise<Envelope> {
    return new Promise((resolve) => {
      this.transformEnvelope = (envelope) => {
        if (!predicate(envelope)) return envelope;
        this.transformEnvelope = (laterEnvelope) => laterEnvelope;
        resolve(envelope);
        return null;
      };
    });
  }

  /** Reports `key` to the partner as the key of `accountId`. */
  substituteKey(accountId: string, key: DeviceKey): void {
    this.substitutedKeys.set(accountId, key);
    this.io.emit('pair:changed', { pair: null });
  }

  async stop(): Promise<void> {
    this.httpServer.closeAllConnections();
    await this.io.close();
  }

  private getTime(): string {
    return new Date(Date.now() + this.realServer.clockOffsetMs + this.clockErrorMs).toISOString();
  }

  private fetchJson(path: string, authorization: string) {
    return this.realServer.http.get(path, { headers: { authorization }, validateStatus: null });
  }

  private async identifySocket(socket): Promise<void> {
    const authorization = `Bearer ${socket.handshake.auth.token}`;
    const { data: account } = await this.fetchJson('/account', authorization);
    const { data: pair } = await this.fetchJson('/pair', authorization);
    socket.data = { accountId: account.id, partnerId: pair.partner?.accountId };
  }

  private handleConnection(socket): void {
    const { accountId, partnerId } = socket.data;
    const acceptEnvelope = (outgoing) => {
      const envelope = { ...outgoing, senderId: accountId, sentAt: this.getTime() };
      this.recordedEnvelopes.push(envelope);
      const transformed = this.transformEnvelope(envelope);
      if (transformed) this.deliverEnvelope(partnerId, transformed);
      return { id: envelope.id, sentAt: envelope.sentAt };
    };
    socket.join(accountId);
    socket.on('envelope:send', ({ envelopes }, ack) =>
      ack({ results: envelopes.map(acceptEnvelope) }),
    );
    socket.on('envelope:unsend', ({ envelope }, ack) => ack(acceptEnvelope(envelope)));
    socket.on('envelope:sync', ({ cursor }, ack) => {
      const envelopes = this.deliverableEnvelopes
        .filter(({ recipientId }) => recipientId === accountId)
        .map(({ envelope }) => envelope)
        .filter((envelope) => isAfterCursor(envelope, cursor));
      ack({ envelopes, hasMore: false, serverTime: this.getTime() });
    });
  }

  private async handleRequest(request, response): Promise<void> {
    const { method, url, headers } = request;
    if (method === 'GET' && url === '/pair') {
      const { status, data } = await this.fetchJson(url, headers.authorization);
      const substitutedKey = this.substitutedKeys.get(data.partner?.accountId);
      if (substitutedKey) data.partner.deviceKey = substitutedKey;
      response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(data));
      return;
    }
    const upstream = sendHttpRequest(this.realServer.url + url, { method, headers }, (answer) => {
      answer.pipe(response.writeHead(answer.statusCode, answer.headers));
      if (url === '/pair/join' || url === '/keys') this.io.emit('pair:changed', { pair: null });
    });
    request.pipe(upstream).on('error', () => response.destroy());
  }
}
