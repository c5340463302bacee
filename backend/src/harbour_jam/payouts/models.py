from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from harbour_jam.core.database import Base, Entity
from harbour_jam.providers.models import Provider
from harbour_jam.users.models import UserStatus


class BankDetails:
    """The columns that identify a Hong Kong bank account."""

    holder_name: Mapped[str]
    bank_code: Mapped[str]
    # Includes the branch code.
    account_number: Mapped[str]

    @property
    def account_last4(self) -> str:
        return self.account_number[-4:]


class PayoutAccount(BankDetails, Base):
    __tablename__ = "payout_accounts"

    provider_id: Mapped[UUID] = mapped_column(ForeignKey("providers.id"), primary_key=True)


class PayoutState(StrEnum):
    PENDING = "pending"
    PAID = "paid"
    FAILED = "failed"


class Payout(BankDetails, Entity):
    """One bank transfer. Its bank details are a copy, so editing the account cannot redirect it."""

    __tablename__ = "payouts"
    __table_args__ = (
        UniqueConstraint("provider_id", "payout_date"),
        CheckConstraint("amount_hkd > 0", name="positive_amount"),
        Index(None, "state", "payout_date"),
    )

    provider_id: Mapped[UUID] = mapped_column(ForeignKey("providers.id"))
    # The Monday of the week in which the payout was created.
    payout_date: Mapped[date]
    amount_hkd: Mapped[int]
    state: Mapped[PayoutState] = mapped_column(default=PayoutState.PENDING)
    # Shown to the provider.
    failure_reason: Mapped[str] = mapped_column(default="")
    created_at: Mapped[datetime]
    recorded_at: Mapped[datetime | None]

    provider: Mapped[Provider] = relationship()

    @property
    def is_frozen(self) -> bool:
        is_active = self.provider.user.status is UserStatus.ACTIVE
        return self.state is PayoutState.PENDING and not is_active
