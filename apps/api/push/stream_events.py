"""Carries Server-Sent Events through Redis to the process that holds a phone's stream.

A message on the channel maps session ids to event text, or to null to close the stream. The newest
event of each collapse id is also stored until it expires, for a phone that is not connected.
"""

import time
from collections.abc import Mapping
from typing import cast, get_args
from uuid import UUID

import orjson

from core.redis import build_redis_key, get_redis
from push.models import PushTokenType
from push.payloads import CollapseId, Push


def get_channel_name() -> str:
    return build_redis_key("push", "stream")


def build_event_key(session_id: UUID, collapse_id: str) -> str:
    return build_redis_key("push", "event", session_id, collapse_id)


def publish_events(pushes_by_session: Mapping[UUID, Push]) -> None:
    now = time.time()
    event_id = int(now * 1_000_000)
    events = {}
    with get_redis().pipeline(transaction=False) as pipeline:
        for session_id, push in pushes_by_session.items():
            lifetime_sec = push.expires_at - int(now)
            if lifetime_sec <= 0:
                continue
            data = orjson.dumps(push.payloads_by_token_type[PushTokenType.STREAM]).decode()
            event = events[str(session_id)] = f"id: {event_id}\ndata: {data}\n\n"
            key = build_event_key(session_id, push.collapse_id)
            pipeline.set(key, orjson.dumps([event_id, event]), ex=lifetime_sec)
        if events:
            pipeline.publish(get_channel_name(), orjson.dumps(events))
            pipeline.execute()


def close_stream(session_id: UUID) -> None:
    get_redis().publish(get_channel_name(), orjson.dumps({str(session_id): None}))


def list_missed_events(session_id: UUID, last_event_id: int) -> list[str]:
    keys = [build_event_key(session_id, collapse_id) for collapse_id in get_args(CollapseId)]
    values = cast("list[str | None]", get_redis().mget(keys))
    stored_events = sorted(orjson.loads(value) for value in values if value)
    return [event for event_id, event in stored_events if event_id > last_event_id]
