from datetime import datetime
from uuid import UUID, uuid4

from pydantic import SecretStr
from sqlalchemy import ColumnElement, delete, func, select, update
from sqlalchemy.orm import Session

from harbour_jam.accounts.deletion_records import record_deletion
from harbour_jam.accounts.errors import DeletionBlockedError
from harbour_jam.accounts.evidence import erase_flag_notes, retain_flag_evidence
from harbour_jam.accounts.schemas import BlockerKind, DeletionBlocker
from harbour_jam.audit.models import AuditEntry
from harbour_jam.auth.models import AuthSession, SignInCode
from harbour_jam.bookings.erasure import erase_user_bookings
from harbour_jam.bookings.models import OPEN_STATUSES, Booking
from harbour_jam.bookings.offers.service import close_user_offers
from harbour_jam.business.erasure import erase_provider_data
from harbour_jam.calendar_feed.tokens import delete_feed_token
from harbour_jam.chat.administration import erase_user_messages
from harbour_jam.gateways.storage import FileStorage
from harbour_jam.media.deletion import erase_user_images
from harbour_jam.notifications.inbox import erase_user_notifications
from harbour_jam.payments.models import Payment, SavedCard
from harbour_jam.payments.service import erase_payment_methods
from harbour_jam.payouts.balances import calculate_unpaid_earnings_hkd
from harbour_jam.providers.models import Provider
from harbour_jam.providers.service import find_user_provider
from harbour_jam.reviews.models import Review
from harbour_jam.reviews.service import erase_user_reviews
from harbour_jam.ticketing.administration import (
    count_events_with_sales,
    count_valid_tickets,
    erase_ticketing_data,
)
from harbour_jam.users.blocks import erase_user_blocks
from harbour_jam.users.models import User, UserRole, UserStatus
from harbour_jam.verification.submissions import erase_user_submissions

# Other users see both in every locale. 匿名 is the same in both Chinese scripts.
ERASED_NAME = "Anonymous 匿名"
ERASED_TITLE = "—"


def list_deletion_blockers(session: Session, user: User, *, now: datetime) -> list[DeletionBlocker]:
    provider_id = select(Provider.id).filter_by(user_id=user.id).scalar_subquery()
    # A suspended user can neither show nor transfer a ticket.
    can_use_tickets = user.status is UserStatus.ACTIVE
    ticket_count = count_valid_tickets(session, user_id=user.id, now=now) if can_use_tickets else 0
    quantities = {
        BlockerKind.CLIENT_BOOKINGS: _count_open_bookings(session, Booking.client_id == user.id),
        BlockerKind.PROVIDER_BOOKINGS: _count_open_bookings(
            session, Booking.provider_id == provider_id
        ),
        BlockerKind.TICKETS: ticket_count,
        BlockerKind.EVENTS: count_events_with_sales(session, user_id=user.id, now=now),
        BlockerKind.EARNINGS: calculate_unpaid_earnings_hkd(session, user_id=user.id),
    }
    return [
        DeletionBlocker(kind=kind, quantity=quantity)
        for kind, quantity in quantities.items()
        if quantity
    ]


def delete_user(
    session: Session, storage: FileStorage, *, user_id: UUID, token_secret: SecretStr, now: datetime
) -> None:
    """Erase everything personal and revoke every token. Financial rows stay, anonymised."""
    user = session.get_one(User, user_id, with_for_update={"key_share": True})
    if user.status is UserStatus.DELETED:
        return
    if blockers := list_deletion_blockers(session, user, now=now):
        raise DeletionBlockedError(blocker_kinds=[blocker.kind for blocker in blockers])
    open_flag_count = retain_flag_evidence(session, user, now=now)
    if open_flag_count or user.status is UserStatus.SUSPENDED:
        record_deletion(session, user, token_secret=token_secret, now=now)
    close_user_offers(session, user_id=user_id, now=now)
    erase_user_bookings(session, user_id=user_id, now=now)
    erase_ticketing_data(session, user_id=user_id, erased_title=ERASED_TITLE, now=now)
    erase_user_reviews(session, user_id=user_id)
    erase_payment_methods(session, payer_id=user_id)
    session.execute(delete(SavedCard).filter_by(user_id=user_id))
    erase_provider_data(session, user_id=user_id)
    _anonymize_sales(session, user_id=user_id)
    erase_user_messages(session, user_id=user_id)
    delete_feed_token(session, user_id=user_id)
    erase_user_blocks(session, user_id=user_id)
    erase_user_notifications(session, user_id=user_id)
    erase_flag_notes(session, user)
    session.execute(update(AuditEntry).filter_by(subject_user_id=user_id).values(note=""))
    _erase_identity(session, user)
    erase_user_submissions(session, storage, user_id=user_id)
    erase_user_images(session, storage, user_id=user_id)


def _count_open_bookings(session: Session, condition: ColumnElement[bool]) -> int:
    # With IN, PostgreSQL reads a provider's whole history instead of seeking to each status.
    count_columns = [
        select(func.count()).where(condition, Booking.status == status).scalar_subquery()
        for status in OPEN_STATUSES
    ]
    return sum(session.execute(select(*count_columns)).one())


def _anonymize_sales(session: Session, *, user_id: UUID) -> None:
    """Erase the titles and reviews in clients' records, which can contain the provider's name."""
    if provider := find_user_provider(session, user_id=user_id):
        provider.name = ERASED_NAME
        session.execute(
            update(Booking).filter_by(provider_id=provider.id).values(title=ERASED_TITLE)
        )
        session.execute(update(Payment).filter_by(payee_id=user_id).values(title=ERASED_TITLE))
        session.execute(update(Review).filter_by(provider_id=provider.id).values(text=""))


def _erase_identity(session: Session, user: User) -> None:
    session.execute(delete(AuthSession).filter_by(email=user.email))
    session.execute(delete(SignInCode).filter_by(email=user.email))
    # The colon makes the value invalid as an address and as a handle, so nobody can enter it.
    user.email = user.handle = f"deleted:{user.id}"
    user.auth_id = uuid4()
    user.display_name = ERASED_NAME
    user.role = UserRole.CLIENT
    user.suspension_reason = ""
    user.status = UserStatus.DELETED
