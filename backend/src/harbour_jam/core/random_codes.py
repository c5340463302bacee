import secrets

# Omits 0, 1, I, L and O, which people confuse when they read a code aloud.
READABLE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"


def generate_readable_code(*, length: int) -> str:
    return "".join(secrets.choice(READABLE_ALPHABET) for _ in range(length))
