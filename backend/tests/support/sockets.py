from queue import Queue

import socketio

EVENT_TIMEOUT_SEC = 20


class SocketClient:
    """A real Socket.IO connection that queues the events it receives."""

    def __init__(self, url, token):
        self._queues = {"connect": Queue(), "disconnect": Queue()}
        self._client = socketio.Client(reconnection=False, handle_sigint=False)
        self._client.on("*", lambda name, payload: self._get_queue(name).put(payload))
        self._client.on("connect", lambda: self._queues["connect"].put(None))
        self._client.on(
            "connect_error", lambda error: self._queues["connect"].put(error["message"])
        )
        self._client.on("disconnect", self._queues["disconnect"].put)
        self._client.connect(url, auth={"token": token}, transports=["websocket"], wait=False)
        # The error code with which the server refused the connection, or None.
        self.refusal_code = self.receive_event("connect")

    def call_event(self, name, payload):
        """Return the acknowledgement: {"data": ...} or {"error": ...}."""
        return self._client.call(name, payload, timeout=EVENT_TIMEOUT_SEC)

    def receive_event(self, name):
        """Wait for the next payload of the event. The payload of "disconnect" is its reason."""
        return self._get_queue(name).get(timeout=EVENT_TIMEOUT_SEC)

    def close_connection(self):
        self._client.disconnect()

    def _get_queue(self, name):
        return self._queues.setdefault(name, Queue())
