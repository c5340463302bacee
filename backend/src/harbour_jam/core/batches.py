from collections.abc import Callable, Iterable
from typing import TypeVar

from sqlalchemy.exc import OperationalError

Item = TypeVar("Item")


def process_items(items: Iterable[Item], process_item: Callable[[Item], object]) -> None:
    """Process every item, then raise the failures together.

    A job selects its oldest rows first, so stopping at a row that always fails would block all
    later ones. A database outage would fail every item, so it is raised at once.
    """
    errors = []
    for item in items:
        try:
            process_item(item)
        except OperationalError:
            raise
        except Exception as error:
            errors.append(error)
    if errors:
        raise ExceptionGroup(f"error_count={len(errors)} items failed", errors)
