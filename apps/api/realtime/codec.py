"""orjson behind the `json` module interface that python-socketio accepts."""

from types import SimpleNamespace
from typing import Any

import orjson
from socketio.packet import Packet


def dumps(value: Any, **kwargs: Any) -> str:
    return orjson.dumps(value, option=orjson.OPT_UTC_Z).decode()


def loads(text: str | bytes, **kwargs: Any) -> Any:
    return orjson.loads(text)


class JsonPacket(Packet):  # type: ignore[misc]
    """Bytes travel as base64, so no payload needs a recursive search for binary attachments."""

    uses_binary_events = False
    allow_binary_packets = False
    json = SimpleNamespace(dumps=dumps, loads=loads)
