from typing import Any
from uuid import UUID

from core.database import run_in_thread
from core.error_handlers import convert_exception
from core.errors import ApiError, ErrorCode
from envelopes.announcer import MessageAnnouncer
from envelopes.mapping import build_payload
from envelopes.models import Envelope
from envelopes.payloads import NewEnvelopesEvent, SendResponse, SyncRequest
from envelopes.quota import is_within_quota, measure_used_bytes
from envelopes.submissions import Outcome, Submission, parse_send, parse_unsend
from envelopes.sync import sync_envelopes
from envelopes.writer import EnvelopeWriter
from realtime import costs
from realtime.registry import Connection, SocketRegistry

Acknowledgement = dict[str, Any]


def build_refusal(error: Exception) -> Acknowledgement:
    return {"error": convert_exception(error).build_body()}


async def handle_unknown_event(*args: object) -> Acknowledgement:
    return build_refusal(ApiError(ErrorCode.INVALID_REQUEST, "The event name is unknown."))


class EnvelopeHandlers:
    """Every handler acknowledges, whatever its arguments and whatever fails."""

    def __init__(self, registry: SocketRegistry) -> None:
        self._registry = registry
        self._writer = EnvelopeWriter()
        self._announcer = MessageAnnouncer()

    async def handle_send(self, sid: str, data: object = None, *_: object) -> Acknowledgement:
        connection = self._registry.connections[sid]
        try:
            outcome = await self._submit(connection, parse_send(connection.session_id, data))
        except Exception as error:  # noqa: BLE001
            return {"results": [], **build_refusal(error)}
        acknowledgement = SendResponse(results=outcome.results).dump_data()
        return acknowledgement | build_refusal(outcome.error) if outcome.error else acknowledgement

    async def handle_unsend(self, sid: str, data: object = None, *_: object) -> Acknowledgement:
        connection = self._registry.connections[sid]
        try:
            outcome = await self._submit(connection, parse_unsend(connection.session_id, data))
        except Exception as error:  # noqa: BLE001
            return build_refusal(error)
        return build_refusal(outcome.error) if outcome.error else outcome.results[0].dump_data()

    async def handle_sync(self, sid: str, data: object = None, *_: object) -> Acknowledgement:
        connection = self._registry.connections[sid]
        try:
            request = SyncRequest.parse_data(data)
            response = await run_in_thread(sync_envelopes, connection.session_id, request)
        except Exception as error:  # noqa: BLE001
            return build_refusal(error)
        connection.account.bucket.charge_cost(costs.compute_sync_cost(response))
        return response.dump_data()

    async def close(self) -> None:
        await self._writer.close()
        await self._announcer.close()

    async def _submit(self, connection: Connection, submission: Submission) -> Outcome:
        submission.used_bytes = await self._get_used_bytes(connection, submission)
        outcome = await self._writer.submit(submission)
        connection.used_bytes = outcome.used_bytes
        connection.account.bucket.charge_cost(costs.compute_write_cost(submission, outcome))
        if outcome.recipient_id and outcome.new_envelopes:
            await self._deliver_envelopes(outcome.recipient_id, outcome.new_envelopes)
        if outcome.recipient_id and outcome.needs_push:
            self._announcer.add_recipient(outcome.recipient_id)
        return outcome

    async def _get_used_bytes(self, connection: Connection, submission: Submission) -> int:
        # Only the account's one socket adds to its usage, so the running total stays an upper
        # bound. Deletions matter only when that bound would cause a refusal.
        used_bytes = connection.used_bytes
        if used_bytes is None or not is_within_quota(used_bytes, submission.envelopes):
            used_bytes = await run_in_thread(measure_used_bytes, connection.account_id)
            connection.account.bucket.charge_cost(costs.compute_measurement_cost(used_bytes))
        return used_bytes

    async def _deliver_envelopes(self, recipient_id: UUID, rows: list[Envelope]) -> None:
        event = NewEnvelopesEvent(envelopes=[build_payload(row) for row in rows])
        await self._registry.emit_to_account(recipient_id, "envelope:new", event.dump_data())
