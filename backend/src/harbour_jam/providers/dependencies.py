from typing import Annotated

from fastapi import Depends

from harbour_jam.auth.dependencies import AuthenticatedUser
from harbour_jam.core.dependencies import SessionFactory
from harbour_jam.providers.errors import ProviderRequiredError
from harbour_jam.providers.models import Provider
from harbour_jam.providers.service import find_user_provider


def get_caller_provider(user: AuthenticatedUser, session_factory: SessionFactory) -> Provider:
    with session_factory.begin() as session:
        provider = find_user_provider(session, user_id=user.id)
    if provider is None:
        raise ProviderRequiredError(user_id=user.id)
    return provider


# The provider is detached from its session: call lock_provider to change it.
AuthenticatedProvider = Annotated[Provider, Depends(get_caller_provider)]
