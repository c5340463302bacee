"""Find a provider's open bookings without reading their history."""

from alembic import op

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    op.create_index("ix_bookings_provider_id_status", "bookings", ["provider_id", "status"])


def downgrade() -> None:
    op.drop_index("ix_bookings_provider_id_status")
