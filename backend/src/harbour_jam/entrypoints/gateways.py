from collections.abc import Callable

from pydantic import ImportString
from pydantic_settings import BaseSettings

from harbour_jam.adapters.fsspec_storage import FsspecStorage
from harbour_jam.adapters.onnx_moderator import OnnxModerator
from harbour_jam.adapters.redis_realtime import RedisRealtime
from harbour_jam.adapters.smtp_mailer import SmtpMailer, SmtpSettings
from harbour_jam.adapters.system_clock import get_system_time
from harbour_jam.core.settings import Settings
from harbour_jam.gateways.container import Gateways
from harbour_jam.gateways.payments import PaymentGateway


class AdapterSettings(BaseSettings):
    media_storage_url: str
    # The import path of a function or class that returns the gateway, as `package.module:name`.
    payment_gateway: ImportString[Callable[[], PaymentGateway]] | None = None


def create_release_gateways(settings: Settings) -> Gateways:
    adapter_settings = AdapterSettings()
    return Gateways(
        get_current_time=get_system_time,
        mailer=SmtpMailer(SmtpSettings()),
        moderator=OnnxModerator(),
        realtime=RedisRealtime(settings),
        storage=FsspecStorage(adapter_settings.media_storage_url),
        payments=adapter_settings.payment_gateway() if adapter_settings.payment_gateway else None,
    )
