from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from harbour_jam.core.database import Entity
from harbour_jam.gateways.moderator import BlockReason


class ImagePurpose(StrEnum):
    PUBLIC = "public"
    CHAT = "chat"


class ImageState(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REFUSED = "refused"


class MediaImage(Entity):
    __tablename__ = "media_images"

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    # The one other user who may read a chat image, set when its message is delivered.
    recipient_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    purpose: Mapped[ImagePurpose]
    width: Mapped[int]
    height: Mapped[int]
    state: Mapped[ImageState]
    reason: Mapped[BlockReason | None]
    screening_failure_count: Mapped[int] = mapped_column(default=0)
    retry_at: Mapped[datetime | None] = mapped_column(index=True)
    # The number of profiles, rooms, events and messages that show the image.
    attachment_count: Mapped[int] = mapped_column(default=0)
    # Set while attachment_count is 0.
    delete_at: Mapped[datetime | None] = mapped_column(index=True)
    created_at: Mapped[datetime]
