import fsspec


class FsspecStorage:
    """Stores files under storage_url: a directory, or an address such as s3://bucket/media."""

    def __init__(self, storage_url: str) -> None:
        self._files = fsspec.get_mapper(storage_url)

    def write_file(self, key: str, content: bytes) -> None:
        self._files[key] = content

    def read_file(self, key: str) -> bytes:
        return bytes(self._files[key])

    def delete_file(self, key: str) -> None:
        if key in self._files:
            del self._files[key]
