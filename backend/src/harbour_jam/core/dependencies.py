"""Dependencies that do no I/O are async, because FastAPI runs a sync one on another thread."""

from typing import Annotated, cast

from fastapi import Depends, Request
from sqlalchemy.orm import Session, sessionmaker

from harbour_jam.core.settings import Settings


async def get_session_factory(request: Request) -> sessionmaker[Session]:
    return cast("sessionmaker[Session]", request.app.state.session_factory)


async def get_settings(request: Request) -> Settings:
    return cast("Settings", request.app.state.settings)


SessionFactory = Annotated[sessionmaker[Session], Depends(get_session_factory)]
AppSettings = Annotated[Settings, Depends(get_settings)]
