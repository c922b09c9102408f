import socket

import pytest

from dev.__main__ import serve_api


@pytest.mark.parametrize("port_offset", [0, 1], ids=["API", "mail sink"])
def test_port_in_use_is_named(monkeypatch, port_offset):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port = listener.getsockname()[1]
        monkeypatch.setenv("API_PORT", str(port - port_offset))

        with pytest.raises(SystemExit, match=r"Port \d+ is in use"):
            serve_api()
