from collections.abc import Sequence
from dataclasses import dataclass
from typing import Annotated, Generic, TypeVar

from fastapi import Depends, Query

from harbour_jam.core.schemas import ApiModel

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 50
MAX_OFFSET = 100_000

Item = TypeVar("Item")


class Page(ApiModel, Generic[Item]):
    items: list[Item]
    next_offset: int | None


@dataclass(frozen=True)
class PageRequest:
    offset: int = 0
    limit: int = DEFAULT_PAGE_SIZE

    @property
    def fetch_limit(self) -> int:
        """One row more than the page holds, whose presence shows that a next page exists."""
        return self.limit + 1

    def build_page(self, items: Sequence[Item]) -> Page[Item]:
        """Return the page for items that were selected with offset and fetch_limit."""
        has_next_page = len(items) > self.limit
        return Page(
            items=list(items[: self.limit]),
            next_offset=self.offset + self.limit if has_next_page else None,
        )


async def get_page_request(
    offset: Annotated[int, Query(ge=0, le=MAX_OFFSET)] = 0,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> PageRequest:
    return PageRequest(offset=offset, limit=limit)


Pagination = Annotated[PageRequest, Depends(get_page_request)]
