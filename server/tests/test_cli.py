import json
import subprocess
import sys
from pathlib import Path

from typer.testing import CliRunner

from clearway.cli import cli
from dev.database import replace_database_name


def test_batch_continues_while_database_is_unavailable(database_url):
    environment = {"DATABASE_URL": replace_database_name(database_url, "clearway_missing")}

    result = CliRunner().invoke(cli, "search-places", '{"query": "mill"}\n' * 2, environment)

    codes = [json.loads(line)["error"]["code"] for line in result.stdout.splitlines()]
    assert codes == ["database_unavailable"] * 2


def test_malformed_database_url_is_explained(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "localhost/clearway")
    command = [Path(sys.executable).with_name("clearway"), "list-organisations"]

    result = subprocess.run(command, capture_output=True, text=True)

    assert "must have the form postgresql://" in result.stderr
