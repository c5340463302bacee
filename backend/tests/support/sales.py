"""Sales that belong to no booking or order, made through the real settlement code."""

from uuid import uuid4

from harbour_jam.payments.service import (
    create_payment,
    lock_payment,
    request_authorization,
    set_target,
)
from harbour_jam.payments.settlement import settle_payment
from harbour_jam.payments.sources import PaymentSource

BANK_ACCOUNT = {"holderName": "Leung Ka Man", "bankCode": "004", "accountNumber": "123456789001"}


class SalesRecorder:
    def __init__(self, session_factory, gateways, *, payer, provider):
        self._session_factory = session_factory
        self._gateways = gateways
        self._user_ids = {"payer_id": payer.id, "payee_id": provider.user_id}

    def capture_sale(self, amount_hkd, *, payable_at):
        now = self._gateways.get_current_time()
        source = PaymentSource(reference=f"wallet:visa:4242:{uuid4()}", is_reusable=False)
        with self._session_factory.begin() as session:
            payment = create_payment(session, title="Sale", now=now, **self._user_ids)
            payment.payable_at = payable_at
            request_authorization(
                session, payment=payment, source=source, amount_hkd=amount_hkd, now=now
            )
        self.settle_to_target(payment, target_hkd=amount_hkd)
        return payment

    def settle_to_target(self, payment, *, target_hkd):
        now = self._gateways.get_current_time()
        with self._session_factory.begin() as session:
            set_target(lock_payment(session, payment_id=payment.id), target_hkd=target_hkd, now=now)
        settle_payment(
            self._session_factory, self._gateways.payments, payment_id=payment.id, now=now
        )
