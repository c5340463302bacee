from datetime import datetime, timedelta
from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.orm import Session, sessionmaker

from harbour_jam.gateways.container import Gateways
from harbour_jam.payments.cards import add_card, exchange_token
from harbour_jam.users.models import User, UserRole

CLIENT_NAMES = {
    "jasonwong": "Jason Wong",
    "tiffanychan": "Tiffany Chan 陳芷晴",
    "kayiu": "阿耀",
    "natalie_ng": "Natalie Ng",
    "samuel_lo": "Samuel Lo 盧子謙",
    "wingsze": "詠詩",
    "oliver_b": "Oliver Brooks",
    "xiaoyu": "林小雨",
    "fiona_tse": "Fiona Tse",
    "homing": "浩銘",
}


def add_user(
    session: Session, *, handle: str, display_name: str, role: UserRole, now: datetime
) -> User:
    user = User(
        email=f"{handle}@example.com",
        handle=handle,
        display_name=display_name,
        role=role,
        created_at=now - timedelta(days=400),
    )
    session.add(user)
    session.flush()
    return user


def get_demo_user(session: Session, handle: str) -> User:
    return session.scalars(select(User).where(User.handle == handle)).one()


def add_demo_card(session: Session, gateways: Gateways, *, user: User, now: datetime) -> None:
    assert gateways.payments is not None
    token = f"card:visa:4242:{uuid4()}"
    processor_card = exchange_token(gateways.payments, user_id=user.id, token=token)
    add_card(session, user_id=user.id, processor_card=processor_card, now=now)


def seed_clients(session_factory: sessionmaker[Session], gateways: Gateways, now: datetime) -> None:
    with session_factory.begin() as session:
        add_user(session, handle="mandylau", display_name="Mandy Lau", role=UserRole.ADMIN, now=now)
        for handle, name in CLIENT_NAMES.items():
            user = add_user(
                session, handle=handle, display_name=name, role=UserRole.CLIENT, now=now
            )
            add_demo_card(session, gateways, user=user, now=now)
