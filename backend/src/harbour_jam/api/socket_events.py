from typing import Any

from harbour_jam.auth.socket_events import ClientEvent
from harbour_jam.gateways.realtime import ServerEvent
from harbour_jam.notifications.service import NOTIFICATION_EVENT

CLIENT_EVENTS: tuple[ClientEvent[Any, Any], ...] = ()
SERVER_EVENTS: tuple[ServerEvent[Any], ...] = (NOTIFICATION_EVENT,)
