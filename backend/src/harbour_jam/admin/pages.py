from collections.abc import Sequence
from dataclasses import dataclass
from typing import Annotated, TypeVar
from uuid import UUID

from fastapi import Depends, Request
from fastapi.responses import HTMLResponse
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from harbour_jam.admin.rendering import render_template
from harbour_jam.admin.security import AuthenticatedAdmin
from harbour_jam.bookings.models import ProblemReport, ProblemState
from harbour_jam.bookings.weather.queries import OPEN_CLAIM_CONDITION, OPEN_ENDED_CONDITION
from harbour_jam.core.database import Entity
from harbour_jam.core.errors import NotFoundError
from harbour_jam.core.pagination import Pagination
from harbour_jam.moderation.models import Flag, FlagState
from harbour_jam.payouts.models import Payout, PayoutState
from harbour_jam.verification.models import Submission, SubmissionState

# Each is also a path under /admin, a template and an icon. The order is that of the sidebar.
SECTIONS = ("verifications", "flags", "users", "reports", "weather", "claims", "payouts", "audit")

_QUEUE_CONDITIONS = {
    "verifications": Submission.state == SubmissionState.PENDING,
    "flags": Flag.state == FlagState.OPEN,
    "reports": ProblemReport.state == ProblemState.OPEN,
    "weather": OPEN_ENDED_CONDITION,
    "claims": OPEN_CLAIM_CONDITION,
    "payouts": Payout.state == PayoutState.PENDING,
}
_QUEUE_LENGTHS_QUERY = select(
    *(
        select(func.count()).where(condition).label(section)
        for section, condition in _QUEUE_CONDITIONS.items()
    )
)

Row = TypeVar("Row", bound=Entity)


@dataclass
class SectionPage:
    """A request for one section: a page of its list, and the row whose detail is open."""

    request: Request
    admin: AuthenticatedAdmin
    pagination: Pagination
    selected: UUID | None = None

    def get_selected_row(
        self, session: Session, model: type[Row], rows: Sequence[Row]
    ) -> Row | None:
        """Default to the first row, so that each decision leads straight to the next."""
        if self.selected is None:
            return rows[0] if rows else None
        return get_row(session, model, self.selected)

    def render_section(
        self, session: Session, section: str, rows: Sequence[Entity], /, **context: object
    ) -> HTMLResponse:
        """rows were selected with self.pagination."""
        return render_template(
            self.request,
            f"{section}.html",
            {
                "admin": self.admin,
                "sections": SECTIONS,
                "section": section,
                "queue_lengths": session.execute(_QUEUE_LENGTHS_QUERY).mappings().one(),
                "pagination": self.pagination,
                "page": self.pagination.build_page(rows),
                **context,
            },
            account_locale=self.admin.locale,
        )


CurrentPage = Annotated[SectionPage, Depends()]


def get_row(session: Session, model: type[Row], row_id: UUID) -> Row:
    row = session.get(model, row_id)
    if row is None:
        raise NotFoundError(entity_name=model.__name__, entity_id=row_id)
    return row
