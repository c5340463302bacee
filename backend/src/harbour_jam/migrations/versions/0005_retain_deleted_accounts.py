"""Keep the suspension and the flagged text of a deleted account."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "deletion_records",
        sa.Column("user_id", sa.Uuid(), sa.ForeignKey("users.id"), primary_key=True),
        sa.Column("email_digest", sa.Text(), nullable=False, index=True),
        sa.Column("is_suspended", sa.Boolean(), nullable=False),
        sa.Column("successor_id", sa.Uuid(), sa.ForeignKey("users.id")),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.add_column("flags", sa.Column("retained_text", sa.Text(), server_default="", nullable=False))
    op.add_column("flags", sa.Column("retained_until", sa.DateTime(timezone=True)))
    op.create_index(op.f("ix_flags_retained_until"), "flags", ["retained_until"])


def downgrade() -> None:
    op.drop_column("flags", "retained_until")
    op.drop_column("flags", "retained_text")
    op.drop_table("deletion_records")
