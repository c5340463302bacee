"""Index the admins' search for a user, and schedule notifications about unread messages."""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.execute(
        "CREATE INDEX ix_users_search ON users USING gin "
        "(handle gin_trgm_ops, email gin_trgm_ops, display_name gin_trgm_ops)"
    )
    op.add_column("thread_members", sa.Column("notify_at", sa.DateTime(timezone=True)))
    op.create_index(
        op.f("ix_thread_members_notify_at"),
        "thread_members",
        ["notify_at"],
        postgresql_where=sa.text("notify_at IS NOT NULL"),
    )


def downgrade() -> None:
    op.drop_column("thread_members", "notify_at")
    op.drop_index("ix_users_search")
    op.execute("DROP EXTENSION pg_trgm")
