from harbour_jam.availability.schemas import Slot
from harbour_jam.bookings.schemas import BookingSummary
from harbour_jam.core.pagination import Page


class BookingRequest(BookingSummary):
    """A new booking, or a move of a confirmed one. netHKD is what accepting it would earn."""

    # The requested times: one, or several for a weekly series.
    slots: list[Slot]
    total_hkd: int
    net_hkd: int
    note: str


class BookingRequestPage(Page[BookingRequest]):
    total_count: int
