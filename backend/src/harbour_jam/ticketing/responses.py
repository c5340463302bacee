from datetime import datetime

from harbour_jam.media.schemas import build_first_photo
from harbour_jam.providers.schemas import build_provider_summary
from harbour_jam.ticketing import policy
from harbour_jam.ticketing.inventory import Inventory
from harbour_jam.ticketing.models import Event, EventStatus, Order, Ticket
from harbour_jam.ticketing.schemas import (
    Attendee,
    EntryTypeResponse,
    EntryTypeSales,
    EventResponse,
    EventSummary,
    OrderItemResponse,
    OrderResponse,
    SaleState,
    TicketResponse,
    VenueEventResponse,
)


def build_event_summary(event: Event) -> EventSummary:
    return EventSummary(
        id=event.id,
        status=event.status,
        title=event.title,
        photo=build_first_photo([event.image_id] if event.image_id else event.venue.photo_ids),
        starts_at=event.starts_at,
        ends_at=event.ends_at,
        venue=build_provider_summary(event.venue),
        address=event.venue.address,
        room_name=event.room.name if event.room else None,
    )


def build_event_response(inventory: Inventory, *, now: datetime) -> EventResponse:
    event = inventory.event
    entry_types = [
        EntryTypeResponse(
            id=entry_type.id,
            name=entry_type.name,
            price_hkd=entry_type.price_hkd,
            remaining_count=inventory.count_remaining_tickets(entry_type),
        )
        for entry_type in event.active_entry_types
    ]
    available_types = [entry_type for entry_type in entry_types if entry_type.remaining_count]
    return EventResponse(
        **dict(build_event_summary(event)),
        description=event.description,
        sale_state=_get_sale_state(inventory, now=now),
        price_hkd=min(entry_type.price_hkd for entry_type in available_types or entry_types),
        capacity=event.capacity,
        remaining_count=inventory.remaining_count,
        max_tickets_per_order=policy.MAX_TICKETS_PER_ORDER,
        entry_types=entry_types,
    )


def build_venue_event_response(
    inventory: Inventory, *, gross_hkd: int, now: datetime
) -> VenueEventResponse:
    event = inventory.event
    return VenueEventResponse(
        **dict(build_event_summary(event)),
        description=event.description,
        image_id=event.image_id,
        room_id=event.room_id,
        sale_state=_get_sale_state(inventory, now=now),
        capacity=event.capacity,
        sold_count=inventory.sold_counts.total(),
        admitted_count=inventory.admitted_count,
        gross_hkd=gross_hkd,
        entry_types=[
            EntryTypeSales(
                id=entry_type.id,
                name=entry_type.name,
                price_hkd=entry_type.price_hkd,
                quota=entry_type.quota,
                sold_count=inventory.sold_counts[entry_type.id],
            )
            for entry_type in event.active_entry_types
        ],
    )


def build_order_response(order: Order, *, now: datetime) -> OrderResponse:
    return OrderResponse(
        id=order.id,
        event=build_event_summary(order.event),
        items=[
            OrderItemResponse(
                entry_type_id=item.entry_type_id,
                name=item.entry_type.name,
                quantity=item.quantity,
                subtotal_hkd=item.price_hkd * item.quantity,
            )
            for item in sorted(order.items, key=lambda item: item.entry_type.sort_index)
        ],
        total_hkd=order.total_hkd,
        expires_in_sec=int((order.expires_at - now).total_seconds()),
        hold_duration_sec=int(policy.HOLD_DURATION.total_seconds()),
        transfer_deadline=policy.calculate_transfer_deadline(starts_at=order.event.starts_at),
    )


def build_ticket_response(ticket: Ticket) -> TicketResponse:
    return TicketResponse(
        id=ticket.id,
        code=ticket.code,
        status=ticket.status,
        event=build_event_summary(ticket.event),
        entry_type_name=ticket.entry_type.name,
        holder=ticket.holder,
        recipient=ticket.recipient,
        used_at=ticket.used_at,
        transfer_deadline=policy.calculate_transfer_deadline(starts_at=ticket.event.starts_at),
    )


def build_attendee(ticket: Ticket) -> Attendee:
    return Attendee(
        id=ticket.id,
        code=ticket.code,
        status=ticket.status,
        holder=ticket.holder,
        entry_type_name=ticket.entry_type.name,
        used_at=ticket.used_at,
        order=ticket.order,
    )


def _get_sale_state(inventory: Inventory, *, now: datetime) -> SaleState:
    event = inventory.event
    if event.status is not EventStatus.PUBLISHED:
        return SaleState(event.status)
    if not event.is_open(now):
        return SaleState.ENDED
    return SaleState.ON_SALE if inventory.remaining_count else SaleState.SOLD_OUT
