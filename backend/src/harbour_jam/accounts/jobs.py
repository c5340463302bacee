from datetime import datetime

from sqlalchemy import delete
from sqlalchemy.orm import Session, sessionmaker

from harbour_jam.accounts.evidence import erase_expired_evidence
from harbour_jam.accounts.models import DeletionRecord
from harbour_jam.gateways.container import Gateways


def erase_retained_data(
    session_factory: sessionmaker[Session], gateways: Gateways, now: datetime
) -> None:
    """Erase what was kept of deleted accounts, once its retention has ended."""
    with session_factory.begin() as session:
        erase_expired_evidence(session, now=now)
        session.execute(delete(DeletionRecord).where(DeletionRecord.expires_at <= now))
