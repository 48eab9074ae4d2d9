import asyncio
from unittest.mock import patch

import pytest
from django.db import DataError, connection
from django.utils import timezone

from envelopes.batch import store_batch
from envelopes.models import Envelope
from envelopes.submissions import parse_send, parse_unsend
from envelopes.writer import EnvelopeWriter
from testing.envelopes import build_envelope
from testing.factories import create_pair, create_user


def create_senders(count):
    users = [create_user() for _ in range(count)]
    return [(user, create_pair(user, create_user())) for user in users]


def build_submission(user, *envelopes):
    return parse_send(user.session.id, {"envelopes": list(envelopes)})


def write_together(submissions):
    async def submit_all():
        writer = EnvelopeWriter()
        outcomes = await asyncio.gather(*map(writer.submit, submissions))
        await writer.close()
        return outcomes

    return asyncio.run(submit_all())


def test_batch_takes_one_check_and_one_insert(transactional_db, django_assert_max_num_queries):
    submissions = [
        build_submission(user, build_envelope(pair, 1)) for user, pair in create_senders(10)
    ]

    with django_assert_max_num_queries(4) as queries:
        store_batch(submissions, timezone.now())

    statements = [query["sql"].split()[0] for query in queries.captured_queries]
    assert [item for item in statements if item not in {"BEGIN", "COMMIT"}] == ["SELECT", "INSERT"]


def test_single_envelope_opens_no_transaction(alice, pair, django_assert_num_queries):
    submission = build_submission(alice, build_envelope(pair, 1))

    with django_assert_num_queries(2):
        store_batch([submission], timezone.now())


def test_failed_insert_rolls_back_an_unsend(alice, pair):
    message = build_envelope(pair, 1)
    store_batch([build_submission(alice, message)], timezone.now())
    notice = build_envelope(pair, 2) | {"kind": "unsend"}
    unsend = parse_unsend(alice.session.id, {"targetEnvelopeId": message["id"], "envelope": notice})

    with patch("envelopes.batch.insert_rows", side_effect=DataError), pytest.raises(DataError):
        store_batch([unsend], timezone.now())

    assert Envelope.objects.get().kind == "message"


def test_submission_that_aborts_the_transaction_fails_alone(alice, pair):
    submissions = [
        build_submission(user, build_envelope(pair, 1)) for user, pair in create_senders(4)
    ]
    envelope = build_envelope(pair, 1)
    submissions.insert(2, build_submission(alice, envelope, envelope | {"sequenceNumber": 2}))

    outcomes = write_together(submissions)

    codes = [outcome.error and outcome.error.code for outcome in outcomes]
    assert codes == [None, None, "invalid_request", None, None]
    assert Envelope.objects.count() == 4


def test_retry_in_the_same_batch_is_stored_once(alice, pair):
    envelope = build_envelope(pair, 1)

    first, second = write_together([build_submission(alice, envelope) for _ in range(2)])

    assert first.results == second.results
    assert Envelope.objects.count() == 1


def test_writer_replaces_a_terminated_connection(connect, alice, pair):
    sender = connect(alice)
    sender.send(build_envelope(pair, 1))
    with connection.cursor() as cursor:
        cursor.execute(
            "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
            " WHERE datname = current_database() AND pid <> pg_backend_pid()"
        )

    assert "error" not in sender.send(build_envelope(pair, 2))
