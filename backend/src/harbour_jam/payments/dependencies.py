from typing import Annotated

from fastapi import Depends

from harbour_jam.gateways.dependencies import AppGateways
from harbour_jam.gateways.payments import PaymentGateway
from harbour_jam.payments.errors import PaymentsUnavailableError


async def require_payment_gateway(gateways: AppGateways) -> PaymentGateway:
    if gateways.payments is None:
        raise PaymentsUnavailableError
    return gateways.payments


RequiredPaymentGateway = Annotated[PaymentGateway, Depends(require_payment_gateway)]
