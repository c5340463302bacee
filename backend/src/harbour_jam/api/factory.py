from importlib.metadata import version

from fastapi import FastAPI
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.middleware.cors import CORSMiddleware

from harbour_jam.admin.factory import create_admin_app
from harbour_jam.api.errors import ErrorResponse, add_error_handlers
from harbour_jam.api.request_logging import RequestLoggingMiddleware
from harbour_jam.api.routers import ROUTERS
from harbour_jam.api.socket_schemas import publish_socket_schemas
from harbour_jam.api.socket_server import SocketServer
from harbour_jam.core.database import create_session_factory
from harbour_jam.core.settings import Settings
from harbour_jam.gateways.commit_events import bind_realtime
from harbour_jam.gateways.container import Gateways

MAX_BODY_BYTES = 256 * 1024


def create_routed_app() -> FastAPI:
    """Return the routes without their dependencies, which is enough to export the OpenAPI file."""
    api = FastAPI(
        title="Harbour Jam",
        version=version("harbour-jam"),
        generate_unique_id_function=lambda route: route.name,
        responses={"default": {"model": ErrorResponse, "description": "Failure"}},
        # Both documentation pages load scripts from other hosts.
        docs_url=None,
        redoc_url=None,
    )
    for router in ROUTERS:
        api.include_router(router)
    publish_socket_schemas(api)
    return api


def create_api(settings: Settings, gateways: Gateways) -> FastAPI:
    api = create_routed_app()
    api.state.settings = settings
    api.state.gateways = gateways
    api.state.session_factory = create_session_factory(settings.database_url)
    bind_realtime(api.state.session_factory, gateways.realtime)
    api.mount("/admin", create_admin_app(api.state))
    api.mount("/socket.io", SocketServer(api).asgi_app)
    add_error_handlers(api)
    api.add_middleware(RequestBodyLimitMiddleware, max_body_size=MAX_BODY_BYTES)
    api.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_methods=["*"],
        allow_headers=["Authorization"],
    )
    api.add_middleware(RequestLoggingMiddleware)
    return api
