import os
import subprocess
import sys

import pytest
from django.conf import settings

from testing.production_environment import ENVIRONMENT


def run_python(*arguments, environment):
    return subprocess.run(  # noqa: S603
        [sys.executable, *arguments],
        cwd=settings.BASE_DIR,
        env={"PATH": os.environ["PATH"], **environment},
        capture_output=True,
        text=True,
        check=False,
    )


def get_reported_names(result):
    return {line.split()[1] for line in result.stderr.splitlines() if line.startswith("- ")}


def test_every_missing_value_is_listed():
    result = run_python("manage.py", "check", environment={})

    assert (result.returncode, get_reported_names(result)) == (1, set(ENVIRONMENT))


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", "x" * 64),
        ("PUBLIC_URL", "http://api.example.com"),
        ("TRUSTED_PROXY_IPS", "0.0.0.0/0"),
        ("DATABASE_URL", "sqlite:///twonook.db"),
        ("BLOB_DIRECTORY", "relative/directory"),
        ("RATE_LIMIT_SIGN_IN_EMAIL_PER_IP", "600"),
    ],
)
def test_unsafe_value_is_named_and_not_quoted(name, value):
    result = run_python("manage.py", "check", environment=ENVIRONMENT | {name: value})

    assert get_reported_names(result) == {name}
    assert value not in result.stderr


def test_production_imports_no_development_code():
    script = (
        "import sys, config.asgi, config.urls; config.celery_app.loader.import_default_modules();"
        "print(sorted({'dev', 'testing', 'time_machine', 'starlette'} & set(sys.modules)))"
    )

    result = run_python("-c", script, environment=ENVIRONMENT)

    assert result.stdout == "[]\n", result.stderr
