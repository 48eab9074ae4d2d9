"""Moves the wall clock forward. The offset is in Redis, so restarts and workers follow it."""

import threading
import time
from typing import Any, cast

import time_machine

from core.redis import build_redis_key, get_redis


class Clock:
    def __init__(self) -> None:
        self._lock = threading.Lock()
        self._offset_sec = 0.0
        self._traveller: time_machine.Traveller | None = None

    def advance_time(self, seconds: float) -> None:
        get_redis().incrbyfloat(build_redis_key("dev", "clock-offset"), seconds)
        self.apply_stored_offset()

    def apply_stored_offset(self, **kwargs: Any) -> None:
        with self._lock:
            stored_offset = get_redis().get(build_redis_key("dev", "clock-offset"))
            offset_sec = float(cast("str | None", stored_offset) or 0)
            if offset_sec <= self._offset_sec:
                return
            self._traveller = self._traveller or time_machine.travel(time.time()).start()
            self._traveller.shift(offset_sec - self._offset_sec)
            # A traveller starts to tick when it is first read.
            time.time()
            self._offset_sec = offset_sec


clock = Clock()
