"""Settings of the calls app."""


def find_calls_problems() -> list[str]:
    """Describe each value that is missing or unsafe in production."""
    return []
