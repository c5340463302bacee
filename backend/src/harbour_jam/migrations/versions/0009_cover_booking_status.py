"""Count a provider's open bookings from the index alone."""

from alembic import op

revision = "0009"
down_revision = "0008"

INDEX_NAME = "ix_bookings_provider_id_starts_at"


def upgrade() -> None:
    op.drop_index(INDEX_NAME)
    op.create_index(
        INDEX_NAME, "bookings", ["provider_id", "starts_at"], postgresql_include=["status"]
    )


def downgrade() -> None:
    op.drop_index(INDEX_NAME)
    op.create_index(INDEX_NAME, "bookings", ["provider_id", "starts_at"])
