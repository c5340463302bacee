from datetime import timedelta

from harbour_jam.auth.policy import SendLimit

DOCUMENT_RETENTION = timedelta(days=30)
SUBMISSION_LIMIT = SendLimit(max_count=5, window=timedelta(minutes=10))
