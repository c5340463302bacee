from typing import Any

from harbour_jam.auth.socket_events import ClientEvent
from harbour_jam.bookings.offers.service import OFFER_CHANGED_EVENT
from harbour_jam.chat.events import MESSAGE_BLOCKED_EVENT, MESSAGE_NEW_EVENT, READ_RECEIPT_EVENT
from harbour_jam.chat.socket_handlers import MARK_READ_EVENT, SEND_MESSAGE_EVENT
from harbour_jam.gateways.realtime import ServerEvent
from harbour_jam.notifications.service import NOTIFICATION_EVENT

CLIENT_EVENTS: tuple[ClientEvent[Any, Any], ...] = (SEND_MESSAGE_EVENT, MARK_READ_EVENT)
SERVER_EVENTS: tuple[ServerEvent[Any], ...] = (
    MESSAGE_NEW_EVENT,
    MESSAGE_BLOCKED_EVENT,
    READ_RECEIPT_EVENT,
    OFFER_CHANGED_EVENT,
    NOTIFICATION_EVENT,
)
