"""What `npm run dev` prints when a service is missing."""

import os
import subprocess
import sys

import pytest

from config.settings.environment import SERVER_DIRECTORY


@pytest.mark.parametrize(
    ("variable", "url_template"),
    [("DATABASE_URL", "postgresql://127.0.0.1:{}/pendlo"), ("REDIS_URL", "redis://127.0.0.1:{}")],
)
def test_an_unreachable_service_is_reported_in_one_line(variable, url_template, refusing_port):
    result = subprocess.run(
        [sys.executable, "manage.py", "prepare_stack", "--settings", "dev.settings"],
        cwd=SERVER_DIRECTORY,
        env=os.environ | {variable: url_template.format(refusing_port)},
        capture_output=True,
        text=True,
    )

    [line] = (result.stdout + result.stderr).splitlines()
    assert f"set {variable}" in line
    assert result.returncode == 1
