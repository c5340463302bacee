from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Computed, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from harbour_jam.availability.models import Reservation
from harbour_jam.bookings.offers.models import Offer
from harbour_jam.bookings.weather.models import WeatherClaimState, WeatherPeriod
from harbour_jam.core.database import Entity
from harbour_jam.payments.models import Authorization, Payment
from harbour_jam.providers.codes import LocationType
from harbour_jam.providers.models import Offering, Provider
from harbour_jam.users.models import User


class Hold(Entity):
    """An open checkout. Confirming it replaces it with a Booking that has the same id."""

    __tablename__ = "holds"

    client_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    offering_id: Mapped[UUID] = mapped_column(ForeignKey("offerings.id"))
    # None once another checkout has deleted the reservation.
    reservation_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("reservations.id", ondelete="SET NULL"), unique=True
    )
    offer_id: Mapped[UUID | None] = mapped_column(ForeignKey("offers.id"), index=True)
    # None until the first confirmation attempt.
    payment_id: Mapped[UUID | None] = mapped_column(ForeignKey("payments.id"))
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]
    price_hkd: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)

    offering: Mapped[Offering] = relationship()
    reservation: Mapped[Reservation | None] = relationship()
    payment: Mapped[Payment | None] = relationship()
    later_occurrences: Mapped[list["HeldOccurrence"]] = relationship(
        cascade="all, delete-orphan", order_by="HeldOccurrence.starts_at"
    )
    offer: Mapped[Offer | None] = relationship()

    @property
    def needs_approval(self) -> bool:
        """A provider that sent an offer has already agreed to the booking."""
        return not self.offering.instant_booking and self.offer_id is None


class HeldOccurrence(Entity):
    """A later week of a hold that repeats weekly."""

    __tablename__ = "held_occurrences"

    hold_id: Mapped[UUID] = mapped_column(ForeignKey("holds.id"), index=True)
    # None once another checkout has deleted the reservation, or a booking has taken it over.
    reservation_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("reservations.id", ondelete="SET NULL"), unique=True
    )
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]
    price_hkd: Mapped[int]

    reservation: Mapped[Reservation | None] = relationship(
        cascade="save-update, delete", lazy="joined"
    )


class BookingStatus(StrEnum):
    REQUESTED = "requested"
    CONFIRMED = "confirmed"
    DECLINED = "declined"
    CANCELLED = "cancelled"
    COMPLETED = "completed"
    REFUNDED = "refunded"


OPEN_STATUSES = (BookingStatus.REQUESTED, BookingStatus.CONFIRMED)


class BookingEvent(StrEnum):
    """A cause of a status change. transitions.TRANSITIONS gives the effect of each."""

    ACCEPTED = "accepted"
    DECLINED = "declined"
    EXPIRED = "expired"
    CANCELLED_BY_CLIENT = "cancelled_by_client"
    CANCELLED_BY_PROVIDER = "cancelled_by_provider"
    CANCELLED_BY_ADMIN = "cancelled_by_admin"
    CANCELLED_UNPAID = "cancelled_unpaid"
    CANCELLED_FOR_WEATHER = "cancelled_for_weather"
    COMPLETED = "completed"
    REOPENED = "reopened"
    PROBLEM_UPHELD = "problem_upheld"


DEADLINE_COLUMNS = (
    "request_expires_at",
    "reschedule_hold_expires_at",
    "renew_authorization_at",
    "check_payment_at",
    "payment_due_at",
    "capture_at",
    "remind_at",
    "complete_at",
)


class Booking(Entity):
    __tablename__ = "bookings"
    __table_args__ = (
        Index(None, "client_id", "starts_at"),
        Index(None, "provider_id", "starts_at"),
        Index(None, "provider_id", "status"),
        Index(None, "ends_at"),
        Index(
            None,
            "provider_id",
            "request_expires_at",
            postgresql_where=text("request_expires_at IS NOT NULL"),
        ),
        Index(None, "next_deadline_at", postgresql_where=text("next_deadline_at IS NOT NULL")),
        Index(
            None,
            "status",
            "weather_period_id",
            postgresql_where=text("weather_period_id IS NOT NULL"),
        ),
        Index(
            None, "weather_claim_state", postgresql_where=text("weather_claim_state IS NOT NULL")
        ),
        Index(None, "series_id", postgresql_where=text("series_id IS NOT NULL")),
    )

    # A short code that people quote to each other and to support.
    reference: Mapped[str]
    client_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    provider_id: Mapped[UUID] = mapped_column(ForeignKey("providers.id"))
    offering_id: Mapped[UUID] = mapped_column(ForeignKey("offerings.id"), index=True)
    # None once the booking has released its slot.
    reservation_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("reservations.id", ondelete="SET NULL"), unique=True
    )
    payment_id: Mapped[UUID] = mapped_column(ForeignKey("payments.id"), unique=True)
    # The id of the first booking of a weekly series. None for a single booking.
    series_id: Mapped[UUID | None]
    # The offer that set price_hkd. None if the booking has the listed price.
    offer_id: Mapped[UUID | None] = mapped_column(ForeignKey("offers.id"), unique=True)
    status: Mapped[BookingStatus]
    # What caused status. None while the booking has the status that checkout gave it.
    last_event: Mapped[BookingEvent | None]
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]
    # title, price_hkd and location_type are copies, so that editing the offering changes nothing.
    title: Mapped[str]
    price_hkd: Mapped[int]
    location_type: Mapped[LocationType]
    note: Mapped[str] = mapped_column(default="")
    client_address: Mapped[str] = mapped_column(default="")
    reschedule_count: Mapped[int] = mapped_column(default=0)
    weather_period_id: Mapped[UUID | None] = mapped_column(ForeignKey("weather_periods.id"))
    weather_claim_state: Mapped[WeatherClaimState | None]
    reviewed_at: Mapped[datetime | None]
    created_at: Mapped[datetime]

    # Deadlines. Each is None unless its work is still to be done; deadlines.py does that work.
    # The provider must answer the request, or the pending reschedule, before request_expires_at.
    request_expires_at: Mapped[datetime | None]
    reschedule_hold_expires_at: Mapped[datetime | None]
    renew_authorization_at: Mapped[datetime | None]
    # Set while the outcome of a renewal or a capture is awaited.
    check_payment_at: Mapped[datetime | None]
    # The client must replace a declined payment method before payment_due_at.
    payment_due_at: Mapped[datetime | None]
    capture_at: Mapped[datetime | None]
    remind_at: Mapped[datetime | None]
    complete_at: Mapped[datetime | None]
    next_deadline_at: Mapped[datetime | None] = mapped_column(
        Computed(f"LEAST({', '.join(DEADLINE_COLUMNS)})", persisted=True)
    )

    client: Mapped[User] = relationship()
    provider: Mapped[Provider] = relationship()
    offering: Mapped[Offering] = relationship()
    reservation: Mapped[Reservation | None] = relationship()
    payment: Mapped[Payment] = relationship()
    reschedule: Mapped["Reschedule | None"] = relationship(cascade="all, delete-orphan")
    weather_period: Mapped[WeatherPeriod | None] = relationship()
    problem_report: Mapped["ProblemReport | None"] = relationship(back_populates="booking")
    series_bookings: Mapped[list["Booking"]] = relationship(
        primaryjoin="Booking.series_id == remote(foreign(Booking.series_id))",
        order_by="Booking.starts_at",
        viewonly=True,
    )

    @property
    def pending_reschedule(self) -> "Reschedule | None":
        """The reschedule that awaits the provider's answer."""
        is_awaited = self.status is BookingStatus.CONFIRMED and self.request_expires_at is not None
        return self.reschedule if is_awaited else None

    @property
    def is_weather_affected(self) -> bool:
        return self.status is BookingStatus.CONFIRMED and self.weather_period_id is not None

    @property
    def has_open_weather_claim(self) -> bool:
        return self.is_weather_affected and self.weather_claim_state is WeatherClaimState.OPEN

    @property
    def is_refund_requested(self) -> bool:
        return self.has_open_weather_claim and self.pending_reschedule is None


class Reschedule(Entity):
    """A move that awaits the card processor or the provider. The old time stands meanwhile."""

    __tablename__ = "reschedules"

    booking_id: Mapped[UUID] = mapped_column(ForeignKey("bookings.id"), unique=True)
    # Covers the part of the new time that the booking's own reservation does not.
    reservation_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("reservations.id", ondelete="SET NULL"), unique=True
    )
    # A standby authorisation. None if the payment already covers price_hkd.
    authorization_id: Mapped[UUID | None] = mapped_column(ForeignKey("authorizations.id"))
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]
    price_hkd: Mapped[int]

    reservation: Mapped[Reservation | None] = relationship(cascade="save-update, delete")
    authorization: Mapped[Authorization | None] = relationship()


class ProblemReason(StrEnum):
    NO_SHOW = "no_show"
    CUT_SHORT = "cut_short"
    NOT_AS_DESCRIBED = "not_as_described"
    UNSAFE = "unsafe"
    OTHER = "other"


class ProblemState(StrEnum):
    OPEN = "open"
    UPHELD = "upheld"
    DISMISSED = "dismissed"


class ProblemReport(Entity):
    __tablename__ = "problem_reports"
    __table_args__ = (Index(None, "state", "created_at"),)

    booking_id: Mapped[UUID] = mapped_column(ForeignKey("bookings.id"), unique=True)
    reason: Mapped[ProblemReason]
    # Only the client and admins read it.
    text: Mapped[str]
    state: Mapped[ProblemState] = mapped_column(default=ProblemState.OPEN)
    refund_hkd: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime]
    decided_at: Mapped[datetime | None]

    booking: Mapped[Booking] = relationship(back_populates="problem_report")
