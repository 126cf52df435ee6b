import hmac

from rennbuch.config import get_settings


def compute_signature(purpose: str, value: str) -> str:
    """Returns a hex HMAC of `value` under SECRET_KEY. Each `purpose` gives unrelated results."""
    secret_key = get_settings().secret_key.get_secret_value()
    return hmac.new(secret_key.encode(), f"{purpose}:{value}".encode(), "sha256").hexdigest()
