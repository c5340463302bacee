"""Conversations, sent through the real screening."""

import tomllib
from datetime import datetime, timedelta
from pathlib import Path
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.orm import Session, sessionmaker

from dev.demo.photos import ARTWORK_DIRECTORY
from dev.demo.users import get_demo_user
from harbour_jam.chat.messages import send_message
from harbour_jam.chat.schemas import SendMessageRequest, SendOfferRequest
from harbour_jam.chat.threads import mark_thread_read
from harbour_jam.core.hong_kong_time import combine_local_time, get_local_date
from harbour_jam.gateways.container import Gateways
from harbour_jam.media.models import ImagePurpose
from harbour_jam.media.uploads import store_upload
from harbour_jam.providers.models import Offering, Provider

THREADS_PATH = Path(__file__).with_suffix(".toml")


def seed_threads(session_factory: sessionmaker[Session], gateways: Gateways, now: datetime) -> None:
    for thread in tomllib.loads(THREADS_PATH.read_text(encoding="utf-8"))["threads"]:
        with session_factory.begin() as session:
            client_id = get_demo_user(session, thread["client"]).id
            owner_id = get_demo_user(session, thread["provider"]).id
        for entry in thread["messages"]:
            is_from_client = entry["sender"] == "client"
            _send_entry(
                session_factory,
                gateways,
                entry=entry,
                sender_id=client_id if is_from_client else owner_id,
                recipient_id=owner_id if is_from_client else client_id,
                now=now - timedelta(minutes=entry["minutes_ago"]),
            )


def _send_entry(
    session_factory: sessionmaker[Session],
    gateways: Gateways,
    *,
    entry: dict[str, Any],
    sender_id: UUID,
    recipient_id: UUID,
    now: datetime,
) -> None:
    image_id = None
    if "artwork" in entry:
        with (ARTWORK_DIRECTORY / f"{entry['artwork']}.jpg").open("rb") as file:
            image_id = store_upload(
                session_factory,
                gateways,
                owner_id=sender_id,
                purpose=ImagePurpose.CHAT,
                file=file,
                now=now,
            ).id
    fields = {"client_id": uuid4(), "recipient_id": recipient_id, "text": entry.get("text")}
    with session_factory.begin() as session:
        request: SendMessageRequest | SendOfferRequest
        if "offer" in entry:
            terms = _build_offer_terms(session, entry["offer"], sender_id=sender_id, now=now)
            request = SendOfferRequest.model_validate(fields | terms)
        else:
            request = SendMessageRequest.model_validate(fields | {"image_id": image_id})
        message = send_message(
            session, gateways.moderator, sender_id=sender_id, request=request, now=now
        )
        if not entry.get("is_unread"):
            mark_thread_read(
                session, reader_id=recipient_id, peer_id=sender_id, sequence=message.sequence
            )


def _build_offer_terms(
    session: Session, offer: dict[str, Any], *, sender_id: UUID, now: datetime
) -> dict[str, Any]:
    offering_id = session.scalars(
        select(Offering.id)
        .join(Offering.provider)
        .where(Provider.user_id == sender_id, Offering.name == offer["offering"])
    ).one()
    start_date = get_local_date(now) + timedelta(days=offer["days_ahead"])
    return {
        "offering_id": offering_id,
        "starts_at": combine_local_time(start_date, offer["start_time"]),
        "duration_min": offer["duration_min"],
        "price_hkd": offer["price_hkd"],
        "validity_hours": 7 * 24,
    }
