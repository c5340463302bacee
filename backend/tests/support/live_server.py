import socket
from contextlib import contextmanager
from threading import Thread

import uvicorn


@contextmanager
def serve_app(app):
    """Serve an ASGI application on a free loopback port and yield its URL."""
    listener = socket.create_server(("127.0.0.1", 0), backlog=1024)
    server = uvicorn.Server(uvicorn.Config(app, log_level="warning", timeout_keep_alive=120))
    thread = Thread(target=server.run, args=([listener],))
    thread.start()
    try:
        yield f"http://127.0.0.1:{listener.getsockname()[1]}"
    finally:
        server.should_exit = True
        thread.join()
