"""Run with `uvicorn harbour_jam.entrypoints.api:app`."""

from harbour_jam.api.factory import create_api
from harbour_jam.core.settings import Settings
from harbour_jam.entrypoints.gateways import create_release_gateways
from harbour_jam.entrypoints.json_logging import configure_json_logging

configure_json_logging()
settings = Settings()
app = create_api(settings, create_release_gateways(settings))
