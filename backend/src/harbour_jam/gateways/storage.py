from typing import Protocol


class FileStorage(Protocol):
    """Private files by key. Routes decide who may read each one."""

    def write_file(self, key: str, content: bytes) -> None: ...

    def read_file(self, key: str) -> bytes: ...

    def delete_file(self, key: str) -> None:
        """Delete the file. A missing key is not an error."""
