from collections.abc import Mapping
from typing import Any

from fastapi import FastAPI
from pydantic import create_model

from harbour_jam.api.socket_events import CLIENT_EVENTS, SERVER_EVENTS


def publish_socket_schemas(api: FastAPI) -> None:
    """Add OpenAPI components that map each Socket.IO event name to its model."""
    _publish_schema(
        api, "ClientEventPayloads", {event.name: event.payload_model for event in CLIENT_EVENTS}
    )
    _publish_schema(
        api, "ClientEventResults", {event.name: event.result_model for event in CLIENT_EVENTS}
    )
    _publish_schema(
        api, "ServerEventPayloads", {event.name: event.payload_model for event in SERVER_EVENTS}
    )


def _publish_schema(api: FastAPI, name: str, models_by_event_name: Mapping[str, Any]) -> None:
    # OpenAPI has no section for sockets. A webhook entry adds components but serves no route.
    api.webhooks.add_api_route(
        name,
        lambda: None,
        name=f"describe{name}",
        summary=f"Socket.IO: {name}",
        response_model=create_model(name, **models_by_event_name),
    )
