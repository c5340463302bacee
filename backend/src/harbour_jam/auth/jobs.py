from datetime import datetime

from sqlalchemy import delete
from sqlalchemy.orm import Session, sessionmaker

from harbour_jam.auth.models import AuthSession, SignInCode
from harbour_jam.auth.policy import LONGEST_LIMIT_WINDOW
from harbour_jam.gateways.container import Gateways


def delete_expired_credentials(
    session_factory: sessionmaker[Session], gateways: Gateways, now: datetime
) -> None:
    with session_factory.begin() as session:
        session.execute(
            delete(SignInCode).where(SignInCode.created_at <= now - LONGEST_LIMIT_WINDOW)
        )
        session.execute(delete(AuthSession).where(AuthSession.expires_at <= now))
