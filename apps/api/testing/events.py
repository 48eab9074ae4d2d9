import json

from core.redis import get_redis
from realtime.emitter import get_channel_name, get_room_name


class EventRecorder:
    """Reads what synchronous code has emitted from the Socket.IO channel in Redis."""

    def __init__(self):
        self._messages = []
        self._subscription = get_redis().pubsub()
        self._subscription.subscribe(get_channel_name())
        self._subscription.get_message(timeout=10)

    def get_payloads(self, user, event):
        # Redis delivers in order, so every earlier message precedes this marker.
        get_redis().publish(get_channel_name(), "null")
        while message := json.loads(self._subscription.get_message(timeout=10)["data"]):
            self._messages.append(message)
        return [
            message["data"][0]
            for message in self._messages
            if message.get("event") == event and message["room"] == get_room_name(user.id)
        ]

    def close(self):
        self._subscription.close()
