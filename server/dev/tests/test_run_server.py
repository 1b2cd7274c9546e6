import os
import subprocess
import sys


def test_unreachable_database_prints_address_reason_and_variable(closed_socket, settings):
    address = f"127.0.0.1:{closed_socket.getsockname()[1]}/roundcall_dev"

    result = subprocess.run(
        [sys.executable, "-m", "dev.run_server"],
        cwd=settings.BASE_DIR,
        env={**os.environ, "DATABASE_URL": f"postgres://athlete:password@{address}"},
        capture_output=True,
        text=True,
    )

    summary, reason, advice = result.stderr.splitlines()
    assert summary == f"Cannot use PostgreSQL at postgres://{address}"
    assert "Connection refused" in reason
    assert "DATABASE_URL" in advice
