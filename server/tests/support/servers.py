"""Real servers on the loopback interface."""

import socket
import threading
from contextlib import contextmanager

import uvicorn


@contextmanager
def serve_app(app, port):
    """Serve `app` on a thread. The socket listens at once, so early requests wait in its queue."""
    server = uvicorn.Server(uvicorn.Config(app, log_config=None))
    with socket.create_server(("127.0.0.1", port)) as listener:
        thread = threading.Thread(target=server.run, args=([listener],))
        thread.start()
        try:
            yield
        finally:
            server.should_exit = True
            thread.join()
