from harbour_jam.adapters.fsspec_storage import FsspecStorage
from harbour_jam.gateways.container import Gateways
from tests.fakes.mailer import FakeMailer
from tests.fakes.moderator import FakeModerator
from tests.fakes.payment_gateway import FakePaymentGateway
from tests.fakes.realtime import FakeRealtime


def create_fake_gateways(clock, media_directory):
    return Gateways(
        get_current_time=clock.get_current_time,
        mailer=FakeMailer(),
        moderator=FakeModerator(),
        realtime=FakeRealtime(),
        storage=FsspecStorage(str(media_directory)),
        payments=FakePaymentGateway(clock.get_current_time),
    )
