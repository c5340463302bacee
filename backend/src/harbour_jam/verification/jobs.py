from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session, sessionmaker

from harbour_jam.gateways.container import Gateways
from harbour_jam.verification.models import Submission


def delete_expired_documents(
    session_factory: sessionmaker[Session], gateways: Gateways, now: datetime
) -> None:
    with session_factory.begin() as session:
        for submission in session.scalars(
            select(Submission)
            .where(Submission.delete_document_at <= now)
            .with_for_update(skip_locked=True)
        ):
            assert submission.document_key is not None
            gateways.storage.delete_file(submission.document_key)
            submission.document_key = None
            submission.delete_document_at = None
