from django.utils.crypto import salted_hmac


def compute_digest(value: str, *, salt: str) -> str:
    """Returns an HMAC keyed by `SECRET_KEY`, so a database leak does not reveal `value`."""
    return salted_hmac(salt, value, algorithm="sha256").hexdigest()
