from dataclasses import dataclass
from uuid import UUID

from sqlalchemy.orm import Session, sessionmaker

from harbour_jam.gateways.payments import PaymentGateway
from harbour_jam.payments.cards import exchange_token, get_card
from harbour_jam.payments.schemas import CardMethod, PaymentMethod


@dataclass(frozen=True, kw_only=True)
class PaymentSource:
    """What the gateway charges. The card fields are None for a wallet."""

    reference: str
    is_reusable: bool
    card_brand: str | None = None
    card_last4: str | None = None


def resolve_source(
    session_factory: sessionmaker[Session],
    gateway: PaymentGateway,
    *,
    user_id: UUID,
    method: PaymentMethod,
    must_be_reusable: bool,
) -> PaymentSource:
    if isinstance(method, CardMethod):
        with session_factory.begin() as session:
            card = get_card(session, card_id=method.card_id, user_id=user_id)
        return PaymentSource(
            reference=card.processor_card_id,
            is_reusable=True,
            card_brand=card.brand,
            card_last4=card.last4,
        )
    if must_be_reusable:
        wallet_card = exchange_token(gateway, user_id=user_id, token=method.token)
        return PaymentSource(reference=wallet_card.id, is_reusable=True)
    return PaymentSource(reference=method.token, is_reusable=False)
