import re

import pytest

from pairs.codes import generate_pairing_code, normalize_pairing_code


def test_codes_avoid_confusable_characters():
    assert all(re.fullmatch("[A-HJ-NP-Z2-9]{6}", generate_pairing_code()) for _ in range(500))


@pytest.mark.parametrize(
    "typed",
    [
        "k7m2xa",
        " K7M 2XA\n",
        "K7M-2XA",
        "“K7M2XA”.",
        "ｋ７ｍー２ｘａ",
        "к7м2ха",
        "Κ7Μ2ΧΑ",
        "\u200fK٧M٢XA",
    ],
)
def test_code_is_normalized_as_people_type_it(typed):
    assert normalize_pairing_code(typed) == "K7M2XA"
