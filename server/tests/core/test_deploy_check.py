import secrets
import subprocess
import sys

from tests.processes import build_production_environment


def test_production_settings_pass_the_deployment_checks(settings):
    result = subprocess.run(
        [sys.executable, "manage.py", "check", "--deploy"],
        cwd=settings.BASE_DIR,
        env=build_production_environment(SECRET_KEY=secrets.token_urlsafe(50)),
        capture_output=True,
        text=True,
        check=True,
    )

    assert result.stdout + result.stderr == "System check identified no issues (0 silenced).\n"
