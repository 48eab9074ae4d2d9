import pytest
from hypothesis import given
from hypothesis import strategies as st

from accounts.addresses import normalize_address
from accounts.emails import build_sign_in_email
from core.errors import ApiError


@pytest.mark.parametrize(
    "typed",
    [
        "  Ina7@Example.COM \n",
        "ina7@example.com.",
        "ina7 @ example.com",
        "mailto:ina7@example.com",
        "<ina7@example.com>",
        '"Berg, Ina" <ina7@example.com>,',
        "\u202aina7@example.com\u202c\u00a0",
        "ina7\u200b@example.com",
        "ｉｎａ７＠ｅｘａｍｐｌｅ。ｃｏｍ",
        "ina٧@example.com",
        "İna7@example.com",
    ],
)
def test_address_is_normalized_as_people_type_it(typed):
    assert normalize_address(typed) == "ina7@example.com"


def test_smart_apostrophe_becomes_an_apostrophe():
    assert normalize_address("o’neil@example.com") == "o'neil@example.com"


def test_plus_tag_and_dots_are_kept():
    assert normalize_address("i.na+two@example.com") == "i.na+two@example.com"


def test_international_domain_is_not_mapped_to_another_domain():
    assert normalize_address("ina@Straße.example") == "ina@xn--strae-oqa.example"


@pytest.mark.parametrize(
    "typed",
    [
        "",
        "ina",
        "ina@",
        "@example.com",
        "ina@localhost",
        "ina@[127.0.0.1]",
        "ina berg@example.com",
        "ina@example.com, bo@example.com",
        "ina@example.com\nBcc: bo@example.com",
        '"ina"@example.com',
        "=?utf-8?q?ina?=@example.com",
        f"{'a' * 250}@example.com",
    ],
)
def test_invalid_address_is_refused(typed):
    with pytest.raises(ApiError, match="email_invalid"):
        normalize_address(typed)


@given(st.emails() | st.text() | st.text().map("{}@example.com".format))
def test_accepted_address_is_stable_and_is_the_only_recipient(typed):
    try:
        address = normalize_address(typed)
    except ApiError:
        return

    assert normalize_address(address) == address
    assert build_sign_in_email(address, "123456", "en").message().get_all("To") == [address]
