from pathlib import Path

import environ
from django.core.exceptions import ImproperlyConfigured

BASE_DIR = Path(__file__).resolve().parents[2]

env = environ.Env()


def require_variables(*names: str) -> None:
    """Raise one error that names each variable of `names` that is unset or empty."""
    if missing_names := [name for name in names if not env.str(name, default="")]:
        raise ImproperlyConfigured(f"Set the environment variables {', '.join(missing_names)}")
