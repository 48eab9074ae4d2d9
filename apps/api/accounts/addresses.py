import re

import idna
from django.core.exceptions import ValidationError
from django.core.validators import EmailValidator

from core.errors import ApiError, ErrorCode
from core.text import normalize_typed_text

MAX_ADDRESS_LENGTH = 254

DISPLAY_NAME_PATTERN = re.compile(r"[^<>]*<([^<>]*)>")
SURROUNDING_PUNCTUATION = ' .,;"\N{LEFT DOUBLE QUOTATION MARK}\N{RIGHT DOUBLE QUOTATION MARK}'
KEYBOARD_SUBSTITUTIONS = str.maketrans(
    {
        "\N{IDEOGRAPHIC FULL STOP}": ".",
        "\N{LATIN CAPITAL LETTER I WITH DOT ABOVE}": "i",
        "\N{RIGHT SINGLE QUOTATION MARK}": "'",
    }
)
# A mail server rewrites a quoted local part or an encoded word, so one mailbox could have many
# spellings, each with its own rate limit.
AMBIGUOUS_LOCAL_PART_PATTERN = re.compile(r'"|=\?')

validate_address = EmailValidator(allowlist=[])


def normalize_address(typed_address: str) -> str:
    """Return the canonical form of an address as typed or pasted, or raise `email_invalid`."""
    text = normalize_typed_text(typed_address).translate(KEYBOARD_SUBSTITUTIONS).lower()
    text = text.strip(SURROUNDING_PUNCTUATION)
    if match := DISPLAY_NAME_PATTERN.fullmatch(text):
        text = match[1]
    local_part, _, domain = text.removeprefix("mailto:").rpartition("@")
    refusal = ApiError(ErrorCode.EMAIL_INVALID, "email is not a valid address.")
    try:
        address = f"{local_part.strip()}@{idna.encode(domain.strip(), uts46=True).decode()}"
        validate_address(address)
    except (UnicodeError, ValidationError):
        raise refusal from None
    if len(address) > MAX_ADDRESS_LENGTH or AMBIGUOUS_LOCAL_PART_PATTERN.search(address):
        raise refusal
    return address
