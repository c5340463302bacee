from typing import Annotated

from fastapi import Depends

from harbour_jam.bookings.deadlines import apply_due_deadlines
from harbour_jam.bookings.models import Booking
from harbour_jam.core.dependencies import SessionFactory
from harbour_jam.gateways.dependencies import RequestTime
from harbour_jam.providers.dependencies import AuthenticatedProvider
from harbour_jam.providers.models import Provider


def apply_provider_deadlines(
    provider: AuthenticatedProvider, session_factory: SessionFactory, now: RequestTime
) -> Provider:
    apply_due_deadlines(session_factory, Booking.provider_id == provider.id, now=now)
    return provider


# The statuses of this provider's bookings are current even if no worker is running.
ProviderWithCurrentBookings = Annotated[Provider, Depends(apply_provider_deadlines)]
