"""A small API over in-memory lists, for testing the app's HTTP client. It has no business rules.

Run with `python -m tests.servers.http_stand_in`. It prints its URL and stops when its input closes.
"""

import asyncio
import sys
from typing import Annotated
from uuid import uuid4

from fastapi import Depends, FastAPI, Query

from harbour_jam.api.errors import add_error_handlers
from harbour_jam.auth.dependencies import BearerCredentials
from harbour_jam.auth.errors import UnauthenticatedError
from harbour_jam.availability.errors import SlotTakenError
from harbour_jam.bookings.schemas import HoldRequest
from harbour_jam.core.pagination import Page
from harbour_jam.discovery.schemas import SearchQuery, SearchResponse
from harbour_jam.payments.schemas import CardResponse
from tests.support.live_server import serve_app

valid_tokens = ["valid-token"]
cards = [CardResponse(id=uuid4(), brand="visa", last4="4242", is_default=True)]
received_searches = []
response_delays_sec = []


async def accept_request(credentials: BearerCredentials):
    if response_delays_sec:
        await asyncio.sleep(response_delays_sec.pop())
    if credentials is None or credentials.credentials not in valid_tokens:
        raise UnauthenticatedError


app = FastAPI()
add_error_handlers(app)


@app.get("/cards", dependencies=[Depends(accept_request)])
def list_cards() -> Page[CardResponse]:
    return Page(items=cards, next_offset=None)


@app.get("/providers", dependencies=[Depends(accept_request)])
def search_providers(query: Annotated[SearchQuery, Query()]) -> SearchResponse:
    received_searches.append(query)
    return SearchResponse(items=[], next_offset=None, total_count=0, is_total_exact=True)


@app.post("/bookings", dependencies=[Depends(accept_request)])
def refuse_hold(body: HoldRequest):
    raise SlotTakenError(resource_id=body.offering_id, starts_at=body.starts_at)


@app.get("/stand-in/searches")
def list_received_searches() -> list[SearchQuery]:
    return received_searches


@app.post("/stand-in/delays/{delay_sec}")
def delay_next_response(delay_sec: float):
    response_delays_sec.append(delay_sec)


if __name__ == "__main__":
    with serve_app(app) as url:
        print(url, flush=True)
        sys.stdin.read()
