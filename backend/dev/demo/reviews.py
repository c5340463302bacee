"""Past clients, and reviews in the language of each."""

import tomllib
from collections.abc import Sequence
from datetime import datetime, timedelta
from pathlib import Path
from random import Random

from sqlalchemy.orm import Session

from dev.demo.users import add_user
from harbour_jam.bookings.models import Booking
from harbour_jam.core.locale import Locale
from harbour_jam.providers.codes import MusicianCategory, ProviderKind
from harbour_jam.providers.models import Provider
from harbour_jam.reviews.models import Review
from harbour_jam.users.models import User, UserRole

REVIEW_DATA = tomllib.loads(Path(__file__).with_suffix(".toml").read_text(encoding="utf-8"))


def add_review_authors(session: Session, *, now: datetime) -> list[User]:
    authors = []
    for locale in Locale:
        for handle, name in REVIEW_DATA["authors"][locale].items():
            author = add_user(
                session, handle=handle, display_name=name, role=UserRole.CLIENT, now=now
            )
            author.locale = locale
            authors.append(author)
    return authors


def add_reviews(
    session: Session,
    *,
    provider: Provider,
    bookings: Sequence[Booking],
    four_star_interval: int,
    random: Random,
) -> None:
    """Review each booking. No text is used twice, so the last bookings may get only stars."""
    unused_texts = {
        locale: random.sample(texts, len(texts))
        for locale, texts in REVIEW_DATA["texts"][_get_review_topic(provider)].items()
    }
    for number, booking in enumerate(bookings, start=1):
        locale = booking.client.locale
        has_four_stars = number % four_star_interval == 0
        booking.reviewed_at = booking.ends_at + timedelta(hours=3)
        session.add(
            Review(
                booking=booking,
                author=booking.client,
                provider_id=provider.id,
                stars=4 if has_four_stars else 5,
                text=unused_texts[locale].pop() if unused_texts[locale] else "",
                reply=REVIEW_DATA["replies"][locale] if has_four_stars else None,
                created_at=booking.reviewed_at,
            )
        )


def _get_review_topic(provider: Provider) -> str:
    if provider.kind is ProviderKind.VENUE:
        return "room"
    return "lesson" if provider.categories[0] == MusicianCategory.TEACHER else "session"
