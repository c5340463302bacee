from uuid import UUID

from sqlalchemy.orm import Session

from harbour_jam.business.calendar.time_blocks import delete_time_blocks
from harbour_jam.payouts.service import erase_bank_details
from harbour_jam.providers.search_index import update_search_index
from harbour_jam.providers.service import find_user_provider


def erase_provider_data(session: Session, *, user_id: UUID) -> None:
    """Erase everything that user_id entered as a provider. Rows remain for bookings and payouts."""
    provider = find_user_provider(session, user_id=user_id)
    if provider is None:
        return
    provider.name = provider.bio = provider.address = ""
    provider.photo_ids = []
    provider.experience_years = None
    provider.is_listed = provider.verified = False
    for offering in provider.offerings:
        offering.name = offering.access_instructions = ""
        offering.photo_ids = []
        offering.active = False
        offering.is_archived = True
    update_search_index(provider)
    delete_time_blocks(session, resource_ids=provider.resource_ids)
    erase_bank_details(session, provider_id=provider.id)
