from datetime import datetime
from functools import partial
from uuid import UUID

from sqlalchemy.orm import Session

from harbour_jam.chat.permissions import can_exchange_messages
from harbour_jam.chat.responses import build_peer
from harbour_jam.core.locale import LocalizedText
from harbour_jam.notifications.kinds import (
    NotificationCategory,
    NotificationKind,
    NotificationTone,
    SubjectType,
)
from harbour_jam.notifications.service import TemplateValue, notify_user
from harbour_jam.providers.service import find_user_provider
from harbour_jam.users.models import User

_create_thread_kind = partial(
    NotificationKind,
    category=NotificationCategory.MESSAGES,
    subject_type=SubjectType.THREAD,
    tone=NotificationTone.INFO,
    sends_email=False,
)

MESSAGE_UNREAD = _create_thread_kind(
    code="message_unread",
    title=LocalizedText(
        en="{name} sent you a message",
        zh_hant="{name} 傳送了訊息給你",
        zh_hans="{name} 给你发了消息",
    ),
    body=LocalizedText(
        en="Read it and reply in Messages.",
        zh_hant="請到「訊息」查看及回覆。",
        zh_hans="请在“消息”中查看并回复。",
    ),
    sends_email=True,
)
MESSAGE_RELEASED = _create_thread_kind(
    code="message_released",
    tone=NotificationTone.SUCCESS,
    title=LocalizedText(
        en="Your message was delivered", zh_hant="你的訊息已送出", zh_hans="你的消息已送达"
    ),
    body=LocalizedText(
        en="We blocked your message to {name} by mistake. Sorry about that.",
        zh_hant="我們錯誤攔截了你傳送給 {name} 的訊息，十分抱歉。",
        zh_hans="我们误拦截了你发给 {name} 的消息，非常抱歉。",
    ),
)
BLOCK_UPHELD = _create_thread_kind(
    code="block_upheld",
    tone=NotificationTone.WARNING,
    title=LocalizedText(
        en="Your message stays blocked", zh_hant="你的訊息仍不能傳送", zh_hans="你的消息仍无法发送"
    ),
    body=LocalizedText(
        en="A moderator reviewed your message to {name}. It isn’t allowed under our rules.",
        zh_hant="審核員已覆核你傳送給 {name} 的訊息，內容不符合守則。",
        zh_hans="审核员已复核你发给 {name} 的消息，内容不符合规则。",
    ),
)
_OFFER_SUMMARY = LocalizedText(
    en="{title}, {starts_at}, {price_hkd}",
    zh_hant="{title}，{starts_at}，{price_hkd}",
    zh_hans="{title}，{starts_at}，{price_hkd}",
)
OFFER_DECLINED = _create_thread_kind(
    code="offer_declined",
    title=LocalizedText(
        en="{name} declined your offer",
        zh_hant="{name} 拒絕了你的報價",
        zh_hans="{name} 拒绝了你的报价",
    ),
    body=_OFFER_SUMMARY,
)
OFFER_WITHDRAWN = _create_thread_kind(
    code="offer_withdrawn",
    title=LocalizedText(
        en="{name} withdrew an offer", zh_hant="{name} 撤回了報價", zh_hans="{name} 撤回了报价"
    ),
    body=_OFFER_SUMMARY,
)


def notify_member(
    session: Session,
    kind: NotificationKind,
    *,
    user_id: UUID,
    peer_id: UUID,
    now: datetime,
    **values: TemplateValue,
) -> None:
    """Notify user_id about the thread with peer_id, unless the two can no longer write."""
    if not can_exchange_messages(session, user_id=user_id, peer_id=peer_id):
        return
    peer = build_peer(session.get_one(User, peer_id), find_user_provider(session, user_id=peer_id))
    notify_user(
        session,
        kind,
        user_id=user_id,
        named_user_id=peer_id,
        subject_id=peer_id,
        values={"name": peer.name, **values},
        now=now,
    )
