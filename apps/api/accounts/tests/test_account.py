from contextlib import suppress

from django.apps import apps
from django.db import OperationalError, connection, transaction
from django.utils import timezone

from accounts.models import Account, SignInCode
from core.tasks import delete_expired_data
from envelopes.mapping import build_row
from envelopes.payloads import OutgoingEnvelope
from testing.actions import (
    create_pairing_code,
    enter_pairing_code,
    request_code,
    unpair,
    upload_blob,
)
from testing.envelopes import build_envelope
from testing.factories import create_pair, create_user
from testing.waiting import run_concurrently


def dump_database():
    return str([list(model.objects.values_list()) for model in apps.get_models()])


def test_locale_is_saved(alice):
    alice.client.patch("/account", {"locale": "zh-Hant"})

    assert alice.client.get("/account").data["locale"] == "zh-Hant"


def test_unsupported_locale_is_refused(alice):
    assert alice.client.patch("/account", {"locale": "../xx"}).data["code"] == "invalid_request"


def test_no_row_refers_to_a_deleted_account(connect, alice, bob):
    unpair(alice, create_pair(alice, create_user()))
    enter_pairing_code(bob, create_pairing_code(alice))
    pair = bob.account.membership.pair
    for user in (alice, bob):
        connect(user).send(build_envelope(pair, 1, blobKey=upload_blob(user)))
    request_code(alice.account.email)
    identifiers = [str(alice.id), alice.account.email, str(alice.session.id), str(pair.id)]
    assert all(identifier in dump_database() for identifier in identifiers)

    assert alice.client.delete("/account").status_code == 204

    assert [identifier for identifier in identifiers if identifier in dump_database()] == []
    assert not SignInCode.objects.exists()


def test_files_of_a_deleted_account_are_removed(alice, pair, blob_directory):
    upload_blob(alice)

    alice.client.delete("/account")
    delete_expired_data()

    assert list(blob_directory.glob("*/*")) == []


def test_partner_is_told_of_the_deletion(alice, bob, pair, events):
    alice.client.delete("/account")

    assert events.get_payloads(bob, "pair:changed") == [{"pair": None}]


def test_both_partners_can_delete_at_once(alice, bob, pair):
    responses = run_concurrently(
        lambda: alice.client.delete("/account"), lambda: bob.client.delete("/account")
    )

    assert [response.status_code for response in responses] == [204, 204]
    assert not Account.objects.exists()


def test_send_in_progress_does_not_make_the_deletion_fail(alice, bob, pair):
    row = build_row(OutgoingEnvelope.parse_data(build_envelope(pair, 1)), bob.id, timezone.now())

    def insert_envelope():
        with suppress(OperationalError), transaction.atomic(), connection.cursor() as cursor:
            cursor.execute("SET LOCAL lock_timeout = 1")
            row.save()

    def insert_before_pair_deletion(execute, sql, *arguments):
        if sql.startswith('DELETE FROM "pairs_pair"'):
            run_concurrently(insert_envelope)
        return execute(sql, *arguments)

    with connection.execute_wrapper(insert_before_pair_deletion):
        assert alice.client.delete("/account").status_code == 204
