from fastapi import APIRouter

from harbour_jam.core.dependencies import AppSettings
from harbour_jam.core.schemas import ApiModel
from harbour_jam.gateways.dependencies import AppGateways

router = APIRouter(tags=["configuration"])


class ConfigurationResponse(ApiModel):
    payments_available: bool
    support_email: str


@router.get("/configuration")
async def get_configuration(settings: AppSettings, gateways: AppGateways) -> ConfigurationResponse:
    return ConfigurationResponse(
        payments_available=gateways.payments is not None, support_email=settings.support_email
    )
