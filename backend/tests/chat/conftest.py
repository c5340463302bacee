import pytest
from sqlalchemy import select

from harbour_jam.moderation.models import Flag
from harbour_jam.users.models import UserRole
from tests.support.chat import ChatUser


@pytest.fixture
def create_chat_user(factory, create_client, session_factory, gateways):
    def build_chat_user(user=None):
        user = user or factory.create_user()
        return ChatUser(user, create_client(user), session_factory, gateways)

    return build_chat_user


@pytest.fixture
def create_teacher(factory, create_chat_user):
    def build_teacher():
        user = factory.create_user(role=UserRole.MUSICIAN)
        factory.create_provider(user=user)
        return create_chat_user(user)

    return build_teacher


@pytest.fixture
def service(factory):
    return factory.create_service()


@pytest.fixture
def teacher(create_chat_user, factory, service):
    return create_chat_user(factory.get_owner(service))


@pytest.fixture
def student(create_chat_user):
    return create_chat_user()


@pytest.fixture
def list_flags(session_factory):
    def select_flags():
        with session_factory.begin() as session:
            query = select(Flag.target_type, Flag.reason, Flag.subject_user_id)
            return session.execute(query).all()

    return select_flags
