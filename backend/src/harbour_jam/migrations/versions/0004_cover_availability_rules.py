"""Let a date search read opening hours from the index alone."""

from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_index(
        "ix_availability_rules_offering_id_weekday",
        "availability_rules",
        ["offering_id", "weekday"],
        postgresql_include=["start_time", "end_time", "slot_min"],
    )
    op.drop_index("ix_availability_rules_offering_id")


def downgrade() -> None:
    op.create_index("ix_availability_rules_offering_id", "availability_rules", ["offering_id"])
    op.drop_index("ix_availability_rules_offering_id_weekday")
