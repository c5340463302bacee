from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Identity, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship
from sqlalchemy.types import BigInteger

from harbour_jam.core.database import Entity


class AuthorizationState(StrEnum):
    PENDING = "pending"
    DECLINED = "declined"
    AUTHORIZED = "authorized"
    CAPTURED = "captured"
    VOIDED = "voided"


class AuthorizationRole(StrEnum):
    # Settlement captures from it. Once authorised, it supersedes the other active ones.
    ACTIVE = "active"
    # Secures a change that is not agreed yet. Settlement leaves it alone.
    STANDBY = "standby"
    # Settlement voids it.
    SUPERSEDED = "superseded"


class OperationKind(StrEnum):
    AUTHORIZE = "authorize"
    CAPTURE = "capture"
    VOID = "void"
    REFUND = "refund"


class OperationState(StrEnum):
    PENDING = "pending"
    SUCCEEDED = "succeeded"
    DECLINED = "declined"


class SavedCard(Entity):
    __tablename__ = "saved_cards"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    processor_card_id: Mapped[str] = mapped_column(unique=True)
    brand: Mapped[str]
    last4: Mapped[str]
    is_default: Mapped[bool]
    created_at: Mapped[datetime]


class Payment(Entity):
    """The money of one sale. Lock this row before changing it or its authorisations."""

    __tablename__ = "payments"
    __table_args__ = (
        Index(None, "payer_id", "created_at"),
        Index(None, "payee_id", "payable_at"),
        Index(None, "settle_at", postgresql_where=text("settle_at IS NOT NULL")),
    )

    payer_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    payee_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    title: Mapped[str]
    # The amount that the payer should end up paying. None while the money is only authorised.
    target_hkd: Mapped[int | None]
    # When the settlement job next has work here. None once the payment has reached its target.
    settle_at: Mapped[datetime | None]
    # Consecutive settlement attempts that failed, which sets the retry delay.
    failure_count: Mapped[int] = mapped_column(default=0)
    # The payment method in force. source_reference is None unless it can be authorised again.
    source_reference: Mapped[str | None]
    card_brand: Mapped[str | None]
    card_last4: Mapped[str | None]
    # Whether the last authorisation or capture was declined, or had no payment method to use.
    is_declined: Mapped[bool] = mapped_column(default=False)
    # When the payee's share may be paid out. None while it is not earned or is frozen.
    payable_at: Mapped[datetime | None]
    created_at: Mapped[datetime]

    authorizations: Mapped[list["Authorization"]] = relationship(
        back_populates="payment", order_by="Authorization.sequence_number"
    )
    operations: Mapped[list["GatewayOperation"]] = relationship(
        order_by="GatewayOperation.sequence_number", viewonly=True
    )

    @property
    def retained_hkd(self) -> int:
        return sum(authorization.retained_hkd for authorization in self.authorizations)

    @property
    def shortfall_hkd(self) -> int:
        """What is still to be captured. It is negative while a refund is due."""
        return 0 if self.target_hkd is None else self.target_hkd - self.retained_hkd

    @property
    def has_failed(self) -> bool:
        """Whether money that is still needed could not be authorised or captured."""
        return self.is_declined and (self.target_hkd is None or self.shortfall_hkd > 0)

    @property
    def was_authorized(self) -> bool:
        """Whether the payer's money has ever been held."""
        return any(authorization.processor_id for authorization in self.authorizations)

    @property
    def latest_authorization(self) -> "Authorization":
        return self.authorizations[-1]

    def find_active_authorization(self, state: AuthorizationState) -> "Authorization | None":
        for authorization in self.authorizations:
            if authorization.role is AuthorizationRole.ACTIVE and authorization.state is state:
                return authorization
        return None

    def find_live_authorization(self, now: datetime) -> "Authorization | None":
        """Return the authorisation that can be captured at now."""
        authorization = self.find_active_authorization(AuthorizationState.AUTHORIZED)
        return authorization if authorization and not authorization.is_expired(now) else None


class Authorization(Entity):
    __tablename__ = "authorizations"
    __table_args__ = (
        CheckConstraint(
            "0 <= refunded_hkd AND refunded_hkd <= captured_hkd AND captured_hkd <= amount_hkd",
            name="amounts",
        ),
    )

    payment_id: Mapped[UUID] = mapped_column(ForeignKey("payments.id"), index=True)
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    state: Mapped[AuthorizationState]
    role: Mapped[AuthorizationRole] = mapped_column(default=AuthorizationRole.ACTIVE)
    amount_hkd: Mapped[int]
    captured_hkd: Mapped[int] = mapped_column(default=0)
    refunded_hkd: Mapped[int] = mapped_column(default=0)
    # The fields of the PaymentSource that was charged.
    source_reference: Mapped[str]
    is_source_reusable: Mapped[bool]
    card_brand: Mapped[str | None]
    card_last4: Mapped[str | None]
    processor_id: Mapped[str | None]
    expires_at: Mapped[datetime | None]
    created_at: Mapped[datetime]

    payment: Mapped[Payment] = relationship(back_populates="authorizations")

    @property
    def retained_hkd(self) -> int:
        return self.captured_hkd - self.refunded_hkd

    def is_expired(self, now: datetime) -> bool:
        return self.expires_at is not None and self.expires_at <= now


class GatewayOperation(Entity):
    """One gateway call, stored before it is made. Its id is the idempotency key."""

    __tablename__ = "gateway_operations"

    payment_id: Mapped[UUID] = mapped_column(ForeignKey("payments.id"), index=True)
    authorization_id: Mapped[UUID] = mapped_column(ForeignKey("authorizations.id"))
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    kind: Mapped[OperationKind]
    amount_hkd: Mapped[int]
    state: Mapped[OperationState] = mapped_column(default=OperationState.PENDING)
    created_at: Mapped[datetime]
    finished_at: Mapped[datetime | None]

    authorization: Mapped[Authorization] = relationship()


class LedgerEntry(Entity):
    """Money that moved: positive for a capture, negative for a refund.

    A database trigger rejects updates and deletes.
    """

    __tablename__ = "ledger_entries"
    __table_args__ = (
        CheckConstraint("gross_hkd = fee_hkd + net_hkd", name="balanced"),
        Index(
            None, "payee_id", "created_at", postgresql_include=["gross_hkd", "fee_hkd", "net_hkd"]
        ),
    )

    payment_id: Mapped[UUID] = mapped_column(ForeignKey("payments.id"), index=True)
    operation_id: Mapped[UUID] = mapped_column(ForeignKey("gateway_operations.id"), unique=True)
    payee_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    gross_hkd: Mapped[int]
    fee_hkd: Mapped[int]
    net_hkd: Mapped[int]
    created_at: Mapped[datetime]

    operation: Mapped[GatewayOperation] = relationship()
