"""Settings of the calls app."""

from config.settings.environment import env

TURN_URLS: list[str] = env.list("TURN_URLS", default=[])
TURN_SECRET: str = env.str("TURN_SECRET", default="")

MIN_TURN_SECRET_LENGTH = 32


def find_calls_problems() -> list[str]:
    """Describe each value that is missing or unsafe in production."""
    requirements = {
        "TURN_URLS must list the relay's turn: or turns: URLs.": (
            TURN_URLS and all(url.startswith(("turn:", "turns:")) for url in TURN_URLS)
        ),
        f"TURN_SECRET must be at least {MIN_TURN_SECRET_LENGTH} random characters.": (
            len(TURN_SECRET) >= MIN_TURN_SECRET_LENGTH
        ),
    }
    return [message for message, is_met in requirements.items() if not is_met]
