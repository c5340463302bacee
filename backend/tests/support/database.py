from sqlalchemy import text

from harbour_jam.core.database import Base


def delete_all_rows(session_factory):
    """Empty every table. On tables this small, DELETE is much faster than TRUNCATE."""
    deletions = [f"DELETE FROM {table.name}" for table in reversed(Base.metadata.sorted_tables)]
    statements = [
        "ALTER TABLE ledger_entries DISABLE TRIGGER USER",
        *deletions,
        "ALTER TABLE ledger_entries ENABLE TRIGGER USER",
    ]
    with session_factory.begin() as session:
        session.execute(text(";".join(statements)))
