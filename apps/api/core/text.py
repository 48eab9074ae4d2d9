import unicodedata


def normalize_typed_text(text: str) -> str:
    """Undo what keyboards and pasting add: full-width forms, local digits, invisible marks."""
    return "".join(
        str(unicodedata.decimal(character, character))
        for character in unicodedata.normalize("NFKC", text)
        if unicodedata.category(character) != "Cf"
    ).strip()


def normalize_typed_code(text: str) -> str:
    """Keep the letters and digits of a code that was typed in groups or pasted with punctuation."""
    # Category Lm is excluded because a Japanese keyboard types U+30FC for a hyphen.
    return "".join(
        character
        for character in normalize_typed_text(text)
        if character.isalnum() and unicodedata.category(character) != "Lm"
    )
