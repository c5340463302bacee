"""Checks PostgreSQL and Redis, then creates, migrates and seeds the development database."""

import sys

import redis
from sqlalchemy import make_url, select
from sqlalchemy.exc import OperationalError

from dev.databases import create_migrated_database
from dev.demo.seed import seed_demo_data
from dev.gateways import create_dev_gateways
from dev.settings import DevSettings
from harbour_jam.core.database import create_session_factory
from harbour_jam.users.models import User


def main() -> None:
    settings = DevSettings()
    # Formatting a parsed URL hides its password.
    try:
        redis.Redis.from_url(settings.redis_url, socket_connect_timeout=5).ping()
    except redis.RedisError:
        sys.exit(f"Cannot connect to Redis at {make_url(settings.redis_url)} (REDIS_URL)")
    try:
        create_migrated_database(settings.database_url)
    except OperationalError as error:
        cause = str(error.orig).splitlines()[0].rpartition("failed: ")[2]
        address = make_url(settings.database_url)
        sys.exit(f"Cannot connect to PostgreSQL at {address} (DATABASE_URL): {cause}")

    settings.state_directory.mkdir(exist_ok=True)
    session_factory = create_session_factory(settings.database_url)
    with session_factory.begin() as session:
        has_users = session.scalar(select(User.id).limit(1)) is not None
    if not has_users:
        print("Adding demo data")
        seed_demo_data(session_factory, create_dev_gateways(settings))


if __name__ == "__main__":
    main()
