from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from harbour_jam.availability.models import AvailabilityRule
from harbour_jam.business.profile.schemas import (
    BusinessResponse,
    ChecklistItem,
    OfferingSettings,
    OwnRoom,
    OwnService,
    SetupStep,
)
from harbour_jam.media.schemas import build_photo
from harbour_jam.payments.policy import FEE_PERCENT
from harbour_jam.payouts.models import PayoutAccount
from harbour_jam.providers.codes import LocationType
from harbour_jam.providers.models import Offering, Provider, Room
from harbour_jam.providers.schemas import (
    ServiceResponse,
    build_provider_summary,
    build_room_response,
)


def build_business_response(session: Session, provider: Provider) -> BusinessResponse:
    offering_ids_with_hours = set(
        session.scalars(
            select(AvailabilityRule.offering_id)
            .join(Offering)
            .where(Offering.provider_id == provider.id)
        )
    )
    services, rooms = [], []
    for offering in provider.offerings:
        settings = dict(_build_settings(offering, has_hours=offering.id in offering_ids_with_hours))
        if isinstance(offering, Room):
            rooms.append(OwnRoom(**dict(build_room_response(offering)), **settings))
        else:
            services.append(
                OwnService(**dict(ServiceResponse.model_validate(offering)), **settings)
            )

    payout_account = session.get(PayoutAccount, provider.id)
    is_bookable = any(
        offering.active and offering.id in offering_ids_with_hours
        for offering in provider.offerings
    )
    return BusinessResponse(
        **dict(build_provider_summary(provider)),
        bio=provider.bio,
        address=provider.address,
        photos=[build_photo(photo_id) for photo_id in provider.photo_ids],
        services=services,
        rooms=rooms,
        payout_account=payout_account,
        fee_percent=FEE_PERCENT,
        is_bookable=is_bookable,
        checklist=_build_checklist(
            provider,
            offering_ids_with_hours=offering_ids_with_hours,
            has_payout_account=payout_account is not None,
        ),
    )


def _build_settings(offering: Offering, *, has_hours: bool) -> OfferingSettings:
    return OfferingSettings(
        buffer_min=offering.buffer_min,
        access_instructions=offering.access_instructions,
        active=offering.active,
        is_archived=offering.is_archived,
        has_hours=has_hours,
    )


def _build_checklist(
    provider: Provider, *, offering_ids_with_hours: set[UUID], has_payout_account: bool
) -> list[ChecklistItem]:
    active_offerings = [offering for offering in provider.offerings if offering.active]
    unarchived_offerings = [offering for offering in provider.offerings if not offering.is_archived]
    # While every offering is hidden, showing one may be all that is left to do.
    has_hours = any(
        offering.id in offering_ids_with_hours
        for offering in active_offerings or unarchived_offerings
    )
    is_done_by_step = {SetupStep.OFFERING: bool(active_offerings), SetupStep.HOURS: has_hours}
    if not provider.address and any(
        offering.location_type is LocationType.PROVIDER for offering in active_offerings
    ):
        is_done_by_step[SetupStep.ADDRESS] = False
    is_done_by_step |= {
        SetupStep.PHOTO: bool(provider.photo_ids),
        SetupStep.PAYOUT_ACCOUNT: has_payout_account,
        SetupStep.VERIFICATION: provider.verified,
    }
    return [ChecklistItem(step=step, is_done=is_done) for step, is_done in is_done_by_step.items()]
