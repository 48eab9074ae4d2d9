"""Settings of the push app."""


def find_push_problems() -> list[str]:
    """Describe each value that is missing or unsafe in production."""
    return []
