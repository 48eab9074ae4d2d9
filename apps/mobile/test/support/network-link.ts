import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { Transform } from 'node:stream';

/** A loopback TCP proxy between one client and its server, which can fail as a network does. */
export class NetworkLink {
  private readonly listener = createServer({ noDelay: true }, (socket) =>
    this.forwardConnection(socket),
  );
  private readonly sockets = new Set<Socket>();
  private isOffline = false;
  private isDroppingRequests = false;
  private isDroppingResponses = false;

  private constructor(private readonly serverPort: number) {}

  static async open(serverPort: number): Promise<NetworkLink> {
    const link = new NetworkLink(serverPort);
    await once(link.listener.listen(0, '127.0.0.1').unref(), 'listening');
    return link;
  }

  get url(): string {
    return `http://127.0.0.1:${(this.listener.address() as AddressInfo).port}`;
  }

  setOffline(isOffline: boolean): void {
    this.isOffline = isOffline;
    if (isOffline) this.resetConnections();
  }

  /** Discards what the client sends, until `resetConnections`. */
  dropRequests(): void {
    this.isDroppingRequests = true;
  }

  /** Discards what the server sends, until `resetConnections`. */
  dropResponses(): void {
    this.isDroppingResponses = true;
  }

  /** Closes the open connections. New ones carry data in both directions. */
  resetConnections(): void {
    for (const socket of this.sockets) socket.destroy();
    this.isDroppingRequests = false;
    this.isDroppingResponses = false;
  }

  private forwardConnection(client: Socket): void {
    if (this.isOffline) {
      client.destroy();
      return;
    }
    const server = connect({ host: '127.0.0.1', port: this.serverPort, noDelay: true });
    this.forwardData(client, server, () => this.isDroppingRequests);
    this.forwardData(server, client, () => this.isDroppingResponses);
  }

  private forwardData(source: Socket, destination: Socket, isDropping: () => boolean): void {
    const filter = new Transform({
      transform: (chunk, _encoding, callback) => callback(null, isDropping() ? undefined : chunk),
    });
    this.sockets.add(source);
    source.on('error', () => destination.destroy());
    source.on('close', () => this.sockets.delete(source));
    source.pipe(filter).pipe(destination);
  }
}
