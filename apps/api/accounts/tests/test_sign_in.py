from collections import Counter

import pytest
from django.core import mail
from rest_framework.test import APIClient

from accounts.models import Account, Session, SignInCode
from testing.actions import request_code, sign_in, verify_code
from testing.factories import create_client
from testing.waiting import run_concurrently

pytestmark = pytest.mark.django_db(transaction=True)

EMAIL = "ina@example.com"


def build_wrong_code(code):
    return str((int(code) + 1) % 10**6).zfill(6)


def post_email(email, **extra):
    return APIClient().post("/auth/email", {"email": email}, **extra)


def test_code_signs_in_a_new_account():
    session = verify_code(EMAIL, request_code(EMAIL, locale="pt-BR")).data

    account = create_client(session["token"]).get("/account").data
    assert (account["id"], account["email"]) == (session["accountId"], EMAIL)
    assert (account["locale"], account["deviceKeyId"]) == ("pt-BR", None)


def test_requesting_a_code_creates_no_account():
    request_code(EMAIL)

    assert not Account.objects.exists()


def test_another_spelling_reaches_the_same_account():
    assert sign_in(" INA@example.com")["accountId"] == sign_in(EMAIL)["accountId"]


@pytest.mark.parametrize(
    "format_code",
    [
        lambda code: f" {code[:3]} {code[3:]}\n",
        lambda code: f"{code[:3]}–{code[3:]}.",
        lambda code: f"\u200e{code}\u200f",
        lambda code: code.translate(str.maketrans("0123456789", "٠١٢٣٤٥٦٧٨٩")),
        lambda code: code.translate(str.maketrans("0123456789", "０１２３４５６７８９")),
        lambda code: code.translate(str.maketrans("0123456789", "०१२३४५६७८९")),
    ],
    ids=["spaced", "punctuated", "bidi-marks", "arabic", "full-width", "devanagari"],
)
def test_code_works_as_people_type_it(format_code):
    assert verify_code(EMAIL, format_code(request_code(EMAIL))).status_code == 200


def test_code_works_only_once():
    code = request_code(EMAIL)

    responses = run_concurrently(*[lambda: verify_code(EMAIL, code)] * 3)

    assert sorted(response.status_code for response in responses) == [200, 400, 400]


@pytest.mark.parametrize(("elapsed_sec", "expected_code"), [(600, None), (601, "code_expired")])
def test_code_is_valid_for_ten_minutes(clock, elapsed_sec, expected_code):
    code = request_code(EMAIL)
    clock.shift(elapsed_sec)

    assert verify_code(EMAIL, code).data.get("code") == expected_code


def test_new_code_replaces_the_previous_one():
    first_code = request_code(EMAIL)
    while request_code(EMAIL) == first_code:
        pass

    assert verify_code(EMAIL, first_code).data["code"] == "code_incorrect"


def test_code_does_not_work_for_another_address():
    assert verify_code("bo@example.com", request_code(EMAIL)).status_code == 400


def test_wrong_codes_count_down_the_attempts():
    wrong_code = build_wrong_code(request_code(EMAIL))

    assert [verify_code(EMAIL, wrong_code).data["attemptsLeft"] for _ in range(5)] == [
        4,
        3,
        2,
        1,
        0,
    ]


def test_right_code_is_refused_after_five_wrong_ones():
    code = request_code(EMAIL)
    for _ in range(5):
        verify_code(EMAIL, build_wrong_code(code))

    assert verify_code(EMAIL, code).data["code"] == "too_many_attempts"


def test_concurrent_guesses_get_no_extra_attempts():
    wrong_code = build_wrong_code(request_code(EMAIL))

    responses = run_concurrently(*[lambda: verify_code(EMAIL, wrong_code)] * 10)

    codes = Counter(response.data["code"] for response in responses)
    assert codes == {"code_incorrect": 4, "too_many_attempts": 6}


def test_emails_are_limited_per_address():
    responses = [post_email(EMAIL, REMOTE_ADDR=f"192.0.2.{index}") for index in range(6)]

    assert (responses[-1].status_code, len(mail.outbox)) == (429, 5)


def test_emails_are_limited_per_ipv6_network(settings):
    settings.RATE_LIMITS = settings.RATE_LIMITS | {"sign_in_email_per_ip": (1, 60)}
    addresses = ["2001:db8:0:1::1", "2001:db8:0:1::2", "2001:db8:0:2::1"]

    assert [post_email(EMAIL, REMOTE_ADDR=item).status_code for item in addresses] == [
        204,
        429,
        204,
    ]


@pytest.mark.parametrize("name", ["sign_in_attempt_per_address", "sign_in_attempt_per_ip"])
def test_guesses_are_limited_across_codes(settings, name):
    settings.RATE_LIMITS = settings.RATE_LIMITS | {name: (1, 60)}
    verify_code(EMAIL, build_wrong_code(request_code(EMAIL)))

    assert verify_code(EMAIL, request_code(EMAIL)).data["code"] == "rate_limited"


def test_pending_code_stores_neither_the_code_nor_the_address():
    code = request_code(EMAIL)

    assert not {code, EMAIL} & set(SignInCode.objects.values_list().get())


def test_token_is_not_stored():
    assert sign_in(EMAIL)["token"] not in str(Session.objects.values_list().get())
