import logging
from http import HTTPStatus
from time import perf_counter
from uuid import uuid4

from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send
from structlog.contextvars import bind_contextvars

logger = logging.getLogger(__name__)


class RequestLoggingMiddleware:
    """Logs each request, and gives its id to the response and to every record that it causes.

    Query strings, headers and bodies are left out, because they hold codes, tokens and users' text.
    """

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return
        request_id = uuid4().hex
        bind_contextvars(request_id=request_id)
        status_code = HTTPStatus.INTERNAL_SERVER_ERROR
        start_time = perf_counter()

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                MutableHeaders(scope=message).append("X-Request-ID", request_id)
            await send(message)

        try:
            await self._app(scope, receive, send_with_request_id)
        finally:
            fields = {
                "method": scope["method"],
                # The template, because a concrete path can contain a secret token.
                "route": getattr(scope.get("route"), "path", None),
                "status": status_code,
                "duration_ms": round((perf_counter() - start_time) * 1000, 1),
            }
            logger.info("request", extra=fields)
