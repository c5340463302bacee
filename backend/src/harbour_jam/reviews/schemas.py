from datetime import datetime
from uuid import UUID

from harbour_jam.core.schemas import ApiModel
from harbour_jam.users.schemas import UserSummary


class ReviewResponse(ApiModel):
    id: UUID
    author: UserSummary
    stars: int
    text: str
    reply: str | None
    created_at: datetime
