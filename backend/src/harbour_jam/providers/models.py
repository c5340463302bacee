from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import Computed, ForeignKey, Index, desc
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from harbour_jam.core.database import Entity
from harbour_jam.providers.codes import District, LocationType, ProviderKind, RoomType
from harbour_jam.users.models import User


class Provider(Entity):
    __tablename__ = "providers"
    __table_args__ = (
        Index(None, "kind", "district"),
        Index("ix_providers_ranking", "kind", desc("ranking_score"), "id"),
        Index(None, "search_concepts", postgresql_using="gin"),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), unique=True)
    kind: Mapped[ProviderKind]
    name: Mapped[str]
    bio: Mapped[str] = mapped_column(default="")
    # MusicianCategory values for a musician, RoomType values for a venue.
    categories: Mapped[list[str]]
    instruments: Mapped[list[str]] = mapped_column(default=list)
    experience_years: Mapped[int | None]
    district: Mapped[District]
    # Public for a venue. A musician's address appears only on confirmed bookings.
    address: Mapped[str] = mapped_column(default="")
    # Approved images only. The first is the avatar and the second the cover.
    photo_ids: Mapped[list[UUID]] = mapped_column(default=list)
    verified: Mapped[bool] = mapped_column(default=False)
    # False hides the profile and refuses new bookings.
    is_listed: Mapped[bool] = mapped_column(default=True)
    rating_avg: Mapped[float] = mapped_column(default=0)
    rating_count: Mapped[int] = mapped_column(default=0)
    # Adds five imaginary 4-star reviews, so that one 5-star review does not outrank fifty at 4.9.
    ranking_score: Mapped[float] = mapped_column(
        Computed("(rating_avg * rating_count + 4 * 5) / (rating_count + 5)", persisted=True)
    )
    created_at: Mapped[datetime]
    # Derived by search_index.update_search_index.
    search_name: Mapped[str] = mapped_column(default="", deferred=True)
    search_text: Mapped[str] = mapped_column(default="", deferred=True)
    search_concepts: Mapped[list[str]] = mapped_column(default=list, deferred=True)

    user: Mapped[User] = relationship()
    offerings: Mapped[list["Offering"]] = relationship(
        back_populates="provider", order_by="Offering.created_at, Offering.name"
    )

    @property
    def resource_ids(self) -> list[UUID]:
        """See Offering.resource_id."""
        if self.kind is ProviderKind.MUSICIAN:
            return [self.id]
        return [room.id for room in self.offerings]


class OfferingKind(StrEnum):
    SERVICE = "service"
    ROOM = "room"


class Offering(Entity):
    """Something bookable: a Service or a Room."""

    __tablename__ = "offerings"
    __mapper_args__: Any = {"polymorphic_on": "kind", "with_polymorphic": "*"}

    provider_id: Mapped[UUID] = mapped_column(ForeignKey("providers.id"), index=True)
    kind: Mapped[OfferingKind]
    name: Mapped[str]
    # Per session for a service, per hour for a room.
    price_hkd: Mapped[int]
    # A room's PriceRule objects as JSON. They are always read and replaced together.
    price_rules: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)
    location_type: Mapped[LocationType] = mapped_column(default=LocationType.PROVIDER)
    access_instructions: Mapped[str] = mapped_column(default="")
    photo_ids: Mapped[list[UUID]] = mapped_column(default=list)
    instant_booking: Mapped[bool] = mapped_column(default=True)
    buffer_min: Mapped[int] = mapped_column(default=0)
    active: Mapped[bool] = mapped_column(default=True)
    # Removed by the provider, but kept for its bookings. An archived offering is never active.
    is_archived: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]

    provider: Mapped[Provider] = relationship(back_populates="offerings")

    @property
    def resource_id(self) -> UUID:
        """What a booking occupies: the room, or the musician across all of their services."""
        return self.id if self.kind is OfferingKind.ROOM else self.provider_id


class Service(Offering):
    __mapper_args__: Any = {"polymorphic_identity": OfferingKind.SERVICE}

    duration_min: Mapped[int] = mapped_column(nullable=True)


class Room(Offering):
    __mapper_args__: Any = {"polymorphic_identity": OfferingKind.ROOM}

    room_type: Mapped[RoomType] = mapped_column(nullable=True)
    capacity: Mapped[int] = mapped_column(nullable=True)
    amenities: Mapped[list[str]] = mapped_column(nullable=True)
    min_hours: Mapped[int] = mapped_column(nullable=True)
    max_hours: Mapped[int] = mapped_column(nullable=True)
