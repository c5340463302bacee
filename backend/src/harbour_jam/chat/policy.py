from datetime import timedelta

from harbour_jam.auth.policy import SendLimit
from harbour_jam.gateways.moderator import BlockReason

MAX_TEXT_LENGTH = 2000

MESSAGE_LIMIT = SendLimit(max_count=60, window=timedelta(minutes=1))
NEW_THREAD_LIMIT = SendLimit(max_count=30, window=timedelta(hours=1))
# Counts reports and review requests together.
REPORT_LIMIT = SendLimit(max_count=20, window=timedelta(hours=1))

# A closed app receives nothing, so a message that stays unread this long is announced by e-mail.
UNREAD_NOTIFICATION_DELAY = timedelta(minutes=10)

# A phone number is joined from the sender's messages within both bounds.
CONTEXT_MESSAGE_COUNT = 24
CONTEXT_WINDOW = timedelta(minutes=30)

# Nudity is absent because the upload has already flagged the image.
IMMEDIATE_FLAG_REASONS = (BlockReason.THREAT, BlockReason.SCAM)
REPEATED_BLOCK_COUNT = 3
REPEATED_BLOCK_WINDOW = timedelta(hours=24)
