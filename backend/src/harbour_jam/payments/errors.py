from http import HTTPStatus

from harbour_jam.core.errors import DomainError


class PaymentsUnavailableError(DomainError):
    code = "payments_unavailable"
    status_code = HTTPStatus.SERVICE_UNAVAILABLE
    title = "Payments unavailable"

    def __init__(self) -> None:
        super().__init__("PAYMENT_GATEWAY is not set")


class PaymentDeclinedError(DomainError):
    code = "payment_declined"
    status_code = HTTPStatus.PAYMENT_REQUIRED
    title = "Payment declined"

    def __init__(self) -> None:
        super().__init__("the card processor declined the payment method")


class PaymentPendingError(DomainError):
    code = "payment_pending"
    status_code = HTTPStatus.GATEWAY_TIMEOUT
    title = "Payment not confirmed yet"

    def __init__(self) -> None:
        super().__init__("the card processor timed out; repeating the request is safe")
