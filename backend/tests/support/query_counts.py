from contextlib import contextmanager

from sqlalchemy import Engine, event


@contextmanager
def record_statements():
    """Yield a list that receives each SQL statement executed inside the block."""
    statements = []

    def record_statement(statement, **arguments):
        statements.append(statement)

    event.listen(Engine, "before_cursor_execute", record_statement, named=True)
    try:
        yield statements
    finally:
        event.remove(Engine, "before_cursor_execute", record_statement)
