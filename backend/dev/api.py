from dev.gateways import create_dev_gateways
from dev.logins import router as logins_router
from dev.settings import DevSettings
from harbour_jam.api.factory import create_api

settings = DevSettings()
app = create_api(settings, create_dev_gateways(settings))
app.include_router(logins_router)
