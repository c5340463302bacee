from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from harbour_jam.bookings.models import Booking
from harbour_jam.chat import administration as chat
from harbour_jam.chat.models import Message, MessageKind
from harbour_jam.media.models import ImagePurpose, MediaImage
from harbour_jam.moderation.models import Flag, FlagTarget
from harbour_jam.payments.models import Payment
from harbour_jam.providers.service import find_user_provider
from harbour_jam.reviews.models import Review
from harbour_jam.users.models import User


@dataclass(frozen=True, kw_only=True)
class Evidence:
    """What an admin sees of a flag's target. It is empty if the target no longer exists."""

    flagged_message: Message | None = None
    # The other member of the thread that messages come from.
    peer: User | None = None
    messages: Sequence[Message] = ()
    image_ids: Sequence[UUID] = ()
    bio: str = ""
    review: Review | None = None
    booking: Booking | None = None
    payment: Payment | None = None
    can_release: bool = False
    can_remove: bool = False

    def contains_image(self, image_id: UUID) -> bool:
        return image_id in (*self.image_ids, *(message.image_id for message in self.messages))


def load_evidence(session: Session, flag: Flag) -> Evidence:
    match flag.target_type:
        case FlagTarget.MESSAGE:
            return _load_message_evidence(session, session.get_one(Message, flag.target_id))
        case FlagTarget.IMAGE:
            if message := chat.find_image_message(session, image_id=flag.target_id):
                return _load_message_evidence(session, message)
            image = session.get(MediaImage, flag.target_id)
            return Evidence(image_ids=[image.id], can_remove=True) if image else Evidence()
        case FlagTarget.PROFILE:
            return _load_profile_evidence(session, flag)
        case FlagTarget.REVIEW:
            review = session.get(Review, flag.target_id)
            return Evidence(review=review, can_remove=review is not None)
        case FlagTarget.BOOKING:
            return Evidence(booking=session.get(Booking, flag.target_id))
        case FlagTarget.PAYMENT:
            return Evidence(payment=session.get(Payment, flag.target_id))


def _load_message_evidence(session: Session, message: Message) -> Evidence:
    return Evidence(
        flagged_message=message,
        peer=session.get_one(User, message.recipient_id),
        messages=chat.list_nearby_messages(session, message_id=message.id),
        can_release=chat.can_release_message(session, message),
        can_remove=message.kind is not MessageKind.REMOVED,
    )


def _load_profile_evidence(session: Session, flag: Flag) -> Evidence:
    provider = find_user_provider(session, user_id=flag.subject_user_id)
    bio = provider.bio if provider else ""
    image_ids = session.scalars(
        select(MediaImage.id)
        .filter_by(owner_id=flag.subject_user_id, purpose=ImagePurpose.PUBLIC)
        .where(MediaImage.attachment_count > 0)
        .order_by(MediaImage.created_at.desc())
    ).all()
    return Evidence(
        peer=flag.reporter,
        messages=chat.list_profile_flag_messages(session, flag),
        image_ids=image_ids,
        bio=bio,
        can_remove=bool(bio or image_ids),
    )
