from collections.abc import Sequence

from sqlalchemy import ColumnElement, any_, func, or_, select
from sqlalchemy.orm import Session

from harbour_jam.core.pagination import PageRequest
from harbour_jam.core.text_folding import fold_text
from harbour_jam.providers.models import Provider
from harbour_jam.users.models import User, UserStatus


def list_users(session: Session, *, search: str, page: PageRequest) -> Sequence[User]:
    """Return the users that match search, or the suspended users if search is empty."""
    condition = _build_search_condition(search) if search else User.status == UserStatus.SUSPENDED
    return session.scalars(
        select(User)
        .where(condition)
        .order_by(User.handle != search, User.handle)
        .offset(page.offset)
        .limit(page.fetch_limit)
    ).all()


def _build_search_condition(search: str) -> ColumnElement[bool]:
    owner_ids = select(Provider.user_id).where(
        Provider.search_name.contains(fold_text(search), autoescape=True)
    )
    return (User.status != UserStatus.DELETED) & or_(
        User.handle.contains(search, autoescape=True),
        User.email.startswith(search, autoescape=True),
        User.display_name.icontains(search, autoescape=True),
        # With a join or IN here, PostgreSQL could not use ix_users_search for the other terms.
        User.id == any_(func.array(owner_ids.scalar_subquery())),
    )
