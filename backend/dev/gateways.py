from dev.payment_gateway import SharedFakePaymentGateway
from dev.settings import DevSettings
from harbour_jam.adapters.fsspec_storage import FsspecStorage
from harbour_jam.adapters.onnx_moderator import OnnxModerator
from harbour_jam.adapters.redis_realtime import RedisRealtime
from harbour_jam.adapters.smtp_mailer import SmtpMailer, SmtpSettings
from harbour_jam.adapters.system_clock import get_system_time
from harbour_jam.gateways.container import Gateways


def create_dev_gateways(settings: DevSettings) -> Gateways:
    """Return the real adapters, except for payments."""
    smtp_settings = SmtpSettings(
        host="127.0.0.1", port=settings.smtp_port, sender="no-reply@example.com", start_tls=False
    )
    return Gateways(
        get_current_time=get_system_time,
        mailer=SmtpMailer(smtp_settings),
        moderator=OnnxModerator(),
        realtime=RedisRealtime(settings),
        storage=FsspecStorage(str(settings.state_directory / "media")),
        payments=SharedFakePaymentGateway(settings.state_directory / "payments.sqlite"),
    )
