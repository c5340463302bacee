from collections.abc import Iterable
from datetime import UTC, datetime

from icalendar import Calendar, Event

from harbour_jam.calendar_feed.entries import FeedEntry


def render_calendar(entries: Iterable[FeedEntry], *, now: datetime) -> bytes:
    calendar = Calendar()
    calendar.add("version", "2.0")
    calendar.add("prodid", "-//Harbour Jam//Bookings//EN")
    calendar.add("x-wr-calname", "Harbour Jam")
    calendar.add("x-published-ttl", "PT1H")
    for entry in entries:
        event = Event()
        # A client replaces its copy of an entry that has the same UID and a higher SEQUENCE.
        event.add("uid", str(entry.id))
        event.add("sequence", int(now.timestamp()) // 60)
        event.add("dtstamp", now.astimezone(UTC))
        event.add("dtstart", entry.starts_at.astimezone(UTC))
        event.add("dtend", entry.ends_at.astimezone(UTC))
        event.add("summary", entry.title)
        event.add("location", entry.location)
        event.add("status", entry.status)
        calendar.add_component(event)
    return bytes(calendar.to_ical())
