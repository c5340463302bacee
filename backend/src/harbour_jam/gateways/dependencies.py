from datetime import datetime
from typing import Annotated, cast

from fastapi import Depends, Request

from harbour_jam.gateways.container import Gateways


async def get_gateways(request: Request) -> Gateways:
    return cast("Gateways", request.app.state.gateways)


AppGateways = Annotated[Gateways, Depends(get_gateways)]


async def get_request_time(gateways: AppGateways) -> datetime:
    return gateways.get_current_time()


RequestTime = Annotated[datetime, Depends(get_request_time)]
