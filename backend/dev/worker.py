from dev.gateways import create_dev_gateways
from dev.settings import DevSettings
from harbour_jam.worker.factory import create_worker

settings = DevSettings()
app = create_worker(settings, create_dev_gateways(settings))
