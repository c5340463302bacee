"""A booking's money, in order: what the gateway has done, then what is still to happen."""

from collections.abc import Iterator
from datetime import datetime

from harbour_jam.bookings.charges import get_total_hkd
from harbour_jam.bookings.models import Booking
from harbour_jam.bookings.schemas import BookingPaymentState, PaymentStep, PaymentStepKind
from harbour_jam.payments.models import AuthorizationState, OperationKind, OperationState, Payment

_STEP_KINDS = {
    OperationKind.AUTHORIZE: PaymentStepKind.AUTHORIZE,
    OperationKind.CAPTURE: PaymentStepKind.CAPTURE,
    OperationKind.VOID: PaymentStepKind.RELEASE,
    OperationKind.REFUND: PaymentStepKind.REFUND,
}


def build_payment_steps(booking: Booking) -> list[PaymentStep]:
    planned_steps = [
        PaymentStep(kind=kind, amount_hkd=amount_hkd, at=due_at, is_done=False)
        for kind, amount_hkd, due_at in _generate_planned_steps(booking)
    ]
    return [*_generate_finished_steps(booking.payment), *planned_steps]


def get_payment_state(booking: Booking) -> BookingPaymentState:
    payment = booking.payment
    if any(authorization.refunded_hkd for authorization in payment.authorizations):
        return BookingPaymentState.REFUNDED
    if payment.retained_hkd > 0:
        return BookingPaymentState.CAPTURED
    if get_total_hkd(booking) == 0 and payment.settle_at is None:
        return BookingPaymentState.VOIDED
    if payment.was_authorized:
        return BookingPaymentState.AUTHORIZED
    return BookingPaymentState.SCHEDULED


def _generate_finished_steps(payment: Payment) -> Iterator[PaymentStep]:
    for operation in payment.operations:
        # Voiding an expired authorisation releases nothing.
        is_redundant = operation.kind is OperationKind.VOID and operation.authorization.is_expired(
            operation.created_at
        )
        if operation.state is OperationState.SUCCEEDED and not is_redundant:
            yield PaymentStep(
                kind=_STEP_KINDS[operation.kind],
                amount_hkd=operation.amount_hkd,
                at=operation.finished_at,
                is_done=True,
            )


def _generate_planned_steps(
    booking: Booking,
) -> Iterator[tuple[PaymentStepKind, int, datetime | None]]:
    payment = booking.payment
    if booking.renew_authorization_at:
        yield PaymentStepKind.AUTHORIZE, booking.price_hkd, booking.renew_authorization_at
    if payment.target_hkd is None:
        yield PaymentStepKind.CAPTURE, booking.price_hkd, booking.capture_at
    elif payment.shortfall_hkd > 0:
        yield PaymentStepKind.CAPTURE, payment.shortfall_hkd, None
    elif payment.shortfall_hkd < 0:
        yield PaymentStepKind.REFUND, -payment.shortfall_hkd, None
    elif authorization := payment.find_active_authorization(AuthorizationState.AUTHORIZED):
        yield PaymentStepKind.RELEASE, authorization.amount_hkd, None
