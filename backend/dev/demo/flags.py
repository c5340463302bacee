"""Flags of each kind, opened through the real screening and reports, and one suspension."""

from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.orm import Session, sessionmaker

from dev.demo.users import add_user, get_demo_user
from harbour_jam.accounts.suspension import suspend_user
from harbour_jam.chat.messages import request_review, send_message
from harbour_jam.chat.models import Message
from harbour_jam.chat.reports import ContentReport, file_report
from harbour_jam.chat.schemas import SendMessageRequest
from harbour_jam.gateways.container import Gateways
from harbour_jam.moderation.models import FlagReason, FlagTarget
from harbour_jam.providers.models import Provider
from harbour_jam.reviews.models import Review
from harbour_jam.users.models import UserRole

USER_NAMES = {"ricky_k": "Ricky K", "dealhunter": "Derek Yau", "promo_hk": "Promo HK"}

# Each entry is (sender, recipient, text).
THREAT_MESSAGES = (
    ("ricky_k", "yukicheng", "Can you fit me in tonight?"),
    ("yukicheng", "ricky_k", "Sorry, I'm fully booked until Tuesday."),
    ("ricky_k", "yukicheng", "I know where you live and I will hurt you."),
)
EVASION_MESSAGES = (
    ("dealhunter", "calvinso", "Hi, how much for four lessons?"),
    ("dealhunter", "calvinso", "WhatsApp me on 9123 4567"),
    ("dealhunter", "calvinso", "可唔可以轉數快俾你，唔經平台？"),
    ("dealhunter", "calvinso", "九一二三四五六七"),
)
WRONGLY_BLOCKED_MESSAGES = (
    ("homing", "westwind", "I think I left my pedal in your room last night."),
    ("westwind", "homing", "We found two. Do you know its serial number?"),
    ("homing", "westwind", "It should say 6204 8817 underneath."),
)


def seed_flags(session_factory: sessionmaker[Session], gateways: Gateways, now: datetime) -> None:
    with session_factory.begin() as session:
        for handle, name in USER_NAMES.items():
            add_user(session, handle=handle, display_name=name, role=UserRole.CLIENT, now=now)
        _send_messages(session, gateways, THREAT_MESSAGES, now=now - timedelta(minutes=40))
        _send_messages(session, gateways, EVASION_MESSAGES, now=now - timedelta(hours=11))
        message = _send_messages(
            session, gateways, WRONGLY_BLOCKED_MESSAGES, now=now - timedelta(hours=14)
        )
        request_review(
            session, message_id=message.id, sender_id=message.sender_id, now=message.posted_at
        )
        _report_profile(session, now=now - timedelta(hours=20))
        _report_review(session, owner_id=get_demo_user(session, "marcusho").id, now=now)
        suspend_user(
            session,
            get_demo_user(session, "promo_hk"),
            admin_id=get_demo_user(session, "mandylau").id,
            reason="Sent false refund links to several venues.",
            now=now - timedelta(days=2),
        )


def _send_messages(
    session: Session,
    gateways: Gateways,
    entries: tuple[tuple[str, str, str], ...],
    *,
    now: datetime,
) -> Message:
    """Return the last message."""
    for index, (sender, recipient, text) in enumerate(entries):
        message = send_message(
            session,
            gateways.moderator,
            sender_id=get_demo_user(session, sender).id,
            request=SendMessageRequest(
                client_id=uuid4(), recipient_id=get_demo_user(session, recipient).id, text=text
            ),
            now=now + timedelta(minutes=2 * index),
        )
    return message


def _report_profile(session: Session, *, now: datetime) -> None:
    report = ContentReport(
        target_type=FlagTarget.PROFILE,
        target_id=get_demo_user(session, "mikeoconnor").id,
        reason=FlagReason.IMPERSONATION,
        note="The first photo is from another band's show. He has never played with them.",
    )
    file_report(session, reporter_id=get_demo_user(session, "oliver_b").id, report=report, now=now)


def _report_review(session: Session, *, owner_id: UUID, now: datetime) -> None:
    review = session.scalars(
        select(Review)
        .join(Provider)
        .where(Provider.user_id == owner_id)
        .order_by(Review.created_at)
        .limit(1)
    ).one()
    review.text = "Fine, but my cousin's music school is half the price. Go there instead!"
    report = ContentReport(
        target_type=FlagTarget.REVIEW, target_id=review.id, reason=FlagReason.SPAM
    )
    file_report(session, reporter_id=owner_id, report=report, now=now - timedelta(hours=3))
