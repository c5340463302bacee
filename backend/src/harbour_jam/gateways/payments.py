from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Protocol


class GatewayDeclinedError(Exception):
    """The processor refused the operation, and no money moved."""


class GatewayTimeoutError(Exception):
    """The outcome is unknown. Repeat the call with the same idempotency_key to learn it."""


@dataclass(frozen=True, kw_only=True)
class ProcessorAuthorization:
    id: str
    expires_at: datetime


@dataclass(frozen=True, kw_only=True)
class ProcessorCard:
    id: str
    brand: str
    last4: str


class PaymentGateway(Protocol):
    """A card processor. A repeated idempotency_key returns the outcome of its first call."""

    @property
    def authorization_lifetime(self) -> timedelta:
        """The shortest time for which an authorisation lasts. Checkout quotes dates from it."""

    def authorize(
        self, *, source: str, amount_hkd: int, idempotency_key: str
    ) -> ProcessorAuthorization:
        """Reserve amount_hkd on source: a ProcessorCard.id or a single-use wallet token."""

    def capture(self, *, authorization_id: str, amount_hkd: int, idempotency_key: str) -> None:
        """Charge amount_hkd, once per authorisation, and release the remainder."""

    def void(self, *, authorization_id: str, idempotency_key: str) -> None:
        """Release an authorisation. Voiding an expired one succeeds."""

    def refund(self, *, authorization_id: str, amount_hkd: int, idempotency_key: str) -> None: ...

    def save_card(self, *, token: str, idempotency_key: str) -> ProcessorCard:
        """Exchange a single-use card or wallet token for a reusable payment method."""
