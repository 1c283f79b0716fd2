"""The production settings, loaded in a process with only the given environment."""

import subprocess
import sys

import pytest

from config.settings.environment import SERVER_DIRECTORY

ENVIRONMENT = {
    "SECRET_KEY": "0123456789abcdefghijklmnopqrstuvwxyz-ABCDEFGHIJKLMNOPQRSTUVWXYZ",
    "ALLOWED_HOSTS": "api.pendlo.example",
    "DATABASE_URL": "postgresql://127.0.0.1/pendlo",
    "REDIS_URL": "redis://127.0.0.1",
    "DATASET_DIRECTORY": "/var/lib/pendlo",
    "EMAIL_URL": "smtp+tls://user:password@127.0.0.1:587",
    "DEFAULT_FROM_EMAIL": "Pendlo <no-reply@pendlo.example>",
    "SUPPORT_EMAIL": "support@pendlo.example",
    "STORAGE_BUCKET_NAME": "pendlo",
}


def run_python(arguments, environment):
    return subprocess.run(
        [sys.executable, *arguments],
        cwd=SERVER_DIRECTORY,
        env=environment,
        capture_output=True,
        text=True,
    )


def test_deployment_check_passes():
    result = run_python(["manage.py", "check", "--deploy", "--fail-level=WARNING"], ENVIRONMENT)

    assert result.returncode == 0, result.stderr


@pytest.mark.parametrize("missing_name", ENVIRONMENT)
def test_missing_variable_is_named(missing_name):
    environment = {name: value for name, value in ENVIRONMENT.items() if name != missing_name}

    result = run_python(["-c", "import config.settings"], environment)

    assert f"Set the {missing_name} environment variable" in result.stderr
