import json
import re
from itertools import count

from websockets.sync.client import connect

from testing.waiting import TIMEOUT_SEC

# An Engine.IO packet type, followed for a message by the Socket.IO packet type.
PING, PONG = "2", "3"
CONNECT, DISCONNECT, EVENT, ACK, CONNECT_ERROR = "40", "41", "42", "43", "44"
FRAME_PATTERN = re.compile(r"(4\d|\d)(\d*)(.*)", re.DOTALL)


class HandshakeRefusedError(Exception):
    def __init__(self, body):
        super().__init__(body["code"])
        self.body = body


def open_websocket(url, origin=None, pair_id=""):
    websocket = connect(
        f"{url.replace('http', 'ws', 1)}/socket.io/?EIO=4&transport=websocket&pairId={pair_id}",
        origin=origin,
        legacy=True,
        proxy=None,
        max_size=None,
        max_queue=None,
    )
    websocket.recv(TIMEOUT_SEC)
    return websocket


class SocketClient:
    """A blocking Socket.IO client. It reads on the test's thread, so events keep their order."""

    def __init__(self, url, auth, pair_id=""):
        self.websocket = open_websocket(url, pair_id=pair_id)
        self._events = []
        self._ack_ids = count(1)
        self.websocket.send(CONNECT + json.dumps(auth))
        packet_type, data = self._read_until(CONNECT, CONNECT_ERROR)
        if packet_type == CONNECT_ERROR:
            self.close()
            raise HandshakeRefusedError(data["data"])

    def emit(self, event, *arguments):
        self.websocket.send(f"{EVENT}{next(self._ack_ids)}{json.dumps([event, *arguments])}")

    def read_acknowledgement(self):
        return self._read_until(ACK)[1][0]

    def call(self, event, *arguments):
        self.emit(event, *arguments)
        return self.read_acknowledgement()

    def send(self, *envelopes):
        return self.call("envelope:send", {"envelopes": envelopes})

    def unsend(self, target, notice):
        return self.call("envelope:unsend", {"targetEnvelopeId": target["id"], "envelope": notice})

    def sync(self, pair, cursor=None, **fields):
        return self.call("envelope:sync", {"pairId": str(pair.id), "cursor": cursor, **fields})

    def read_event(self, name):
        while not (event := next((item for item in self._events if item[0] == name), None)):
            self._read_until(EVENT)
        self._events.remove(event)
        return event[1]

    def drain_events(self, name):
        """Return the unread events that the server emitted before this call."""
        self.call("barrier")
        return [self.read_event(name) for event in list(self._events) if event[0] == name]

    def wait_for_disconnect(self):
        self._read_until(DISCONNECT)

    def close(self):
        self.websocket.close()

    def _read_until(self, *packet_types):
        while True:
            packet_type, _, text = FRAME_PATTERN.match(self.websocket.recv(TIMEOUT_SEC)).groups()
            data = json.loads(text or "null")
            if packet_type == PING:
                self.websocket.send(PONG)
            if packet_type == EVENT:
                self._events.append(data)
            if packet_type in packet_types:
                return packet_type, data
            assert packet_type != DISCONNECT, "The server closed the socket."
