"""TCP ports of the loopback interface."""

import errno
import socket

from dev.settings import LOOPBACK_ADDRESS


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_ADDRESS, 0)) as listener:
        port: int = listener.getsockname()[1]
    return port


def is_port_in_use(port: int) -> bool:
    try:
        socket.create_server((LOOPBACK_ADDRESS, port)).close()
    except OSError as error:
        if error.errno != errno.EADDRINUSE:
            raise
        return True
    return False
