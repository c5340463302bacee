from datetime import timedelta

from harbour_jam.auth.policy import SendLimit

MAX_UPLOAD_BYTES = 10 * 1024 * 1024
MAX_PIXEL_COUNT = 4096 * 4096
UPLOAD_LIMIT = SendLimit(max_count=100, window=timedelta(hours=1))
# Long enough for an offline phone to send its message.
UNATTACHED_IMAGE_LIFETIME = timedelta(days=7)
