"""Queue the notifications of an event for a job, and keep a room that an event uses."""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.create_table(
        "event_outbox",
        sa.Column("id", sa.BigInteger(), sa.Identity(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("refund_hkd", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["event_id"], ["events.id"], name="fk_event_outbox_event_id"),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name="fk_event_outbox_user_id"),
        sa.PrimaryKeyConstraint("id", name="pk_event_outbox"),
    )
    _replace_room_key(ondelete=None)


def downgrade() -> None:
    _replace_room_key(ondelete="SET NULL")
    op.drop_table("event_outbox")


def _replace_room_key(*, ondelete: str | None) -> None:
    op.drop_constraint("fk_events_room_id", "events")
    op.create_foreign_key(
        "fk_events_room_id", "events", "offerings", ["room_id"], ["id"], ondelete=ondelete
    )
