from harbour_jam.chat.models import Message
from harbour_jam.chat.schemas import MessageImage, MessageResponse, Peer
from harbour_jam.media.models import MediaImage
from harbour_jam.media.schemas import build_photo
from harbour_jam.providers.models import Provider
from harbour_jam.providers.schemas import build_provider_summary
from harbour_jam.users.models import User


def build_message_response(message: Message) -> MessageResponse:
    return MessageResponse(
        id=message.id,
        client_id=message.client_id,
        thread_id=message.thread_id,
        sender_id=message.sender_id,
        recipient_id=message.recipient_id,
        kind=message.kind,
        text=message.text,
        image=_build_message_image(message.image) if message.image else None,
        offer=message.offer,
        state=message.state,
        reason=message.reason,
        is_review_requested=message.is_review_requested,
        sequence=message.sequence,
        at=message.posted_at,
    )


def build_peer(user: User, provider: Provider | None) -> Peer:
    if provider is None:
        return Peer(id=user.id, name=user.display_name, provider=None)
    return Peer(id=user.id, name=provider.name, provider=build_provider_summary(provider))


def _build_message_image(image: MediaImage) -> MessageImage:
    photo = build_photo(image.id, is_private=True)
    return MessageImage(**dict(photo), width=image.width, height=image.height)
