from django.utils.crypto import get_random_string

from core.text import normalize_typed_code

CODE_ALPHABET = "ABCDEFGHJKLMNPQRSTUVWXYZ23456789"
CODE_LENGTH = 6

# Someone with a Cyrillic or Greek keyboard types the letters that look like those on the screen.
LATIN_BY_HOMOGLYPH = {
    **str.maketrans("АВСЕНКМРТХУ", "ABCEHKMPTXY"),  # noqa: RUF001
    **str.maketrans("ΑΒΕΗΚΜΝΡΤΧΥΖ", "ABEHKMNPTXYZ"),  # noqa: RUF001
}


def generate_pairing_code() -> str:
    return get_random_string(CODE_LENGTH, CODE_ALPHABET)


def normalize_pairing_code(typed_code: str) -> str:
    return normalize_typed_code(typed_code).upper().translate(LATIN_BY_HOMOGLYPH)
