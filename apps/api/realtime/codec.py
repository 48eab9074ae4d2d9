"""orjson behind the `json` module interface that python-socketio accepts."""

from types import SimpleNamespace
from typing import Any

import orjson
from socketio.packet import EVENT, Packet


def dumps(value: Any, **kwargs: Any) -> str:
    return orjson.dumps(value, option=orjson.OPT_UTC_Z).decode()


def loads(text: str | bytes, **kwargs: Any) -> Any:
    return orjson.loads(text)


class JsonPacket(Packet):  # type: ignore[misc]
    """Bytes travel as base64, so no payload needs a recursive search for binary attachments."""

    uses_binary_events = False
    allow_binary_packets = False
    json = SimpleNamespace(dumps=dumps, loads=loads)

    def decode(self, encoded_packet: str) -> None:
        super().decode(encoded_packet)
        # python-socketio would run the life cycle handler of that name with the client's arguments.
        if self.packet_type == EVENT and self.data[0] in ("connect", "disconnect"):
            raise ValueError(f"The event name {self.data[0]} is reserved.")
