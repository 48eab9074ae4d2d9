from django.utils.crypto import salted_hmac


def compute_keyed_hash(purpose: str, value: str) -> str:
    """Hash a guessable value under SECRET_KEY, so that a leaked hash cannot be brute-forced."""
    return salted_hmac(purpose, value, algorithm="sha256").hexdigest()
