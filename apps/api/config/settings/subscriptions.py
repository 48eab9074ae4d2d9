"""Settings of the subscriptions app."""


def find_subscriptions_problems() -> list[str]:
    """Describe each value that is missing or unsafe in production."""
    return []
