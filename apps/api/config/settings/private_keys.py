from cryptography.exceptions import UnsupportedAlgorithm
from cryptography.hazmat.primitives.serialization import load_pem_private_key

from config.settings.environment import env


def read_private_key(name: str) -> str:
    r"""Return the PEM text of the variable `name`, in which `\n` stands for a line break."""
    return str(env.str(name, default="", multiline=True))


def is_private_key(pem: str, key_type: type) -> bool:
    try:
        return isinstance(load_pem_private_key(pem.encode(), password=None), key_type)
    except (TypeError, ValueError, UnsupportedAlgorithm):
        return False
