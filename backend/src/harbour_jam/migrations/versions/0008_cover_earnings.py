"""Sum a provider's ledger from the index alone, and find the payments that are not payable yet."""

from alembic import op

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    _replace_ledger_index(included_columns=["gross_hkd", "fee_hkd", "net_hkd"])
    op.create_index("ix_payments_payee_id_payable_at", "payments", ["payee_id", "payable_at"])
    op.drop_index("ix_payments_payee_id")


def downgrade() -> None:
    op.create_index("ix_payments_payee_id", "payments", ["payee_id"])
    op.drop_index("ix_payments_payee_id_payable_at")
    _replace_ledger_index(included_columns=[])


def _replace_ledger_index(*, included_columns: list[str]) -> None:
    name = "ix_ledger_entries_payee_id_created_at"
    op.drop_index(name)
    op.create_index(
        name, "ledger_entries", ["payee_id", "created_at"], postgresql_include=included_columns
    )
