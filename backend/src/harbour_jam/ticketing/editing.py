from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.orm import Session

from harbour_jam.availability.policy import MAX_LEAD_TIME
from harbour_jam.availability.reservations import lock_resource
from harbour_jam.core.database import acquire_advisory_lock
from harbour_jam.media.attachments import attach_public_images, detach_images
from harbour_jam.payments.bulk_updates import set_payable_time
from harbour_jam.providers.service import get_own_offering
from harbour_jam.ticketing.errors import (
    CapacityBelowSoldError,
    EventNotEditableError,
    EventStartOutOfRangeError,
    QuotaBelowSoldError,
)
from harbour_jam.ticketing.events import lock_own_event
from harbour_jam.ticketing.holds import release_orders
from harbour_jam.ticketing.inventory import load_inventory
from harbour_jam.ticketing.models import EntryType, Event, EventStatus, Order
from harbour_jam.ticketing.orders import build_confirmed_condition, build_payment_condition
from harbour_jam.ticketing.outbox import queue_move_notifications
from harbour_jam.ticketing.policy import calculate_reminder_time
from harbour_jam.ticketing.rooms import release_room, reserve_room
from harbour_jam.ticketing.schemas import EntryTypeRequest, EventRequest


def save_event(
    session: Session, *, event_id: UUID, venue_id: UUID, request: EventRequest, now: datetime
) -> Event:
    """Create or replace an event. The app generates event_id, so a retry creates no duplicate."""
    acquire_advisory_lock(session, key=f"event:{event_id}")
    room = None
    if request.room_id:
        room = get_own_offering(session, provider_id=venue_id, offering_id=request.room_id)
        lock_resource(session, resource_id=room.id)
    if session.get(Event, event_id) is None:
        _add_draft(session, event_id=event_id, venue_id=venue_id, request=request, now=now)
    event = lock_own_event(session, event_id=event_id, venue_id=venue_id)
    if event.status is not EventStatus.DRAFT and not (event.is_open(now) and request.is_published):
        raise EventNotEditableError(event_id=event_id)

    _require_limits_cover_sales(session, event, request=request, now=now)
    attach_public_images(
        session,
        owner_id=event.venue.user_id,
        image_ids=[request.image_id] if request.image_id else [],
        previous_image_ids=[event.image_id] if event.image_id else [],
        field="imageId",
        now=now,
    )
    event.title = request.title
    event.description = request.description
    event.image_id = request.image_id
    event.room = room
    event.capacity = request.capacity
    _replace_entry_types(event, request.entry_types)
    if request.is_published:
        _publish_event(session, event, request=request, now=now)
    else:
        event.starts_at, event.ends_at = request.starts_at, request.ends_at
    session.flush()
    return event


def delete_draft(session: Session, event: Event, *, now: datetime) -> None:
    if event.status is not EventStatus.DRAFT:
        raise EventNotEditableError(event_id=event.id)
    if event.image_id:
        detach_images(session, image_ids=[event.image_id], now=now)
    session.delete(event)


def _add_draft(
    session: Session, *, event_id: UUID, venue_id: UUID, request: EventRequest, now: datetime
) -> None:
    fields = request.model_dump(
        include={"title", "description", "starts_at", "ends_at", "capacity"}, by_alias=False
    )
    session.add(
        Event(id=event_id, venue_id=venue_id, status=EventStatus.DRAFT, created_at=now, **fields)
    )
    session.flush()


def _require_limits_cover_sales(
    session: Session, event: Event, *, request: EventRequest, now: datetime
) -> None:
    release_orders(session, event, Order.expires_at <= now, now=now)
    taken_counts = load_inventory(session, event, now=now).taken_counts
    if request.capacity < taken_counts.total():
        raise CapacityBelowSoldError(taken_count=taken_counts.total())
    quotas = {entry_type.id: entry_type.quota for entry_type in request.entry_types}
    for entry_type in event.entry_types:
        if quotas.get(entry_type.id, 0) < taken_counts[entry_type.id]:
            raise QuotaBelowSoldError(
                entry_type_name=entry_type.name, taken_count=taken_counts[entry_type.id]
            )


def _replace_entry_types(event: Event, requests: list[EntryTypeRequest]) -> None:
    omitted_types = {entry_type.id: entry_type for entry_type in event.active_entry_types}
    for index, request in enumerate(requests):
        if request.id in omitted_types:
            entry_type = omitted_types.pop(request.id)
        else:
            entry_type = EntryType(id=uuid4())
            event.entry_types.append(entry_type)
        entry_type.name = request.name
        entry_type.price_hkd = request.price_hkd
        entry_type.quota = request.quota
        entry_type.sort_index = index
    for entry_type in omitted_types.values():
        entry_type.is_archived = True
    event.entry_types.sort(key=lambda entry_type: entry_type.sort_index)


def _publish_event(session: Session, event: Event, *, request: EventRequest, now: datetime) -> None:
    """Put event on sale at the requested time, and move everything that depends on that time."""
    is_moved = (event.starts_at, event.ends_at) != (request.starts_at, request.ends_at)
    if event.status is EventStatus.DRAFT or event.starts_at != request.starts_at:
        if not now < request.starts_at <= now + MAX_LEAD_TIME:
            raise EventStartOutOfRangeError(
                starts_at=request.starts_at, max_day_count=MAX_LEAD_TIME.days
            )
        event.remind_at = calculate_reminder_time(starts_at=request.starts_at, now=now)
    event.status = EventStatus.PUBLISHED
    event.starts_at, event.ends_at = request.starts_at, request.ends_at
    release_room(session, event)
    if request.room_id:
        reserve_room(session, event, room_id=request.room_id, now=now)
    if is_moved:
        is_event_payment = build_payment_condition(build_confirmed_condition(event))
        set_payable_time(session, is_event_payment, payable_at=event.ends_at)
        queue_move_notifications(session, event)
