from harbour_jam.bookings.schemas import BookingSummary
from harbour_jam.core.pagination import Page


class BookingRequest(BookingSummary):
    """A new booking, or a move of a confirmed one. netHKD is what accepting it would earn."""

    net_hkd: int
    note: str


class BookingRequestPage(Page[BookingRequest]):
    total_count: int
