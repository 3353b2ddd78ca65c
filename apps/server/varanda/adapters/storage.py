from dataclasses import dataclass
from pathlib import Path
from typing import Protocol


class FileStorage(Protocol):
    """Stores immutable blobs under keys that the server generates."""

    def write(self, key: str, content: bytes) -> None: ...

    def read(self, key: str) -> bytes:
        """Return the blob, or raise `FileNotFoundError`."""

    def delete(self, key: str) -> None:
        """Delete the blob. An unknown key is not an error."""


@dataclass(frozen=True)
class DirectoryStorage:
    directory: Path

    def write(self, key: str, content: bytes) -> None:
        self.directory.mkdir(parents=True, exist_ok=True)
        (self.directory / key).write_bytes(content)

    def read(self, key: str) -> bytes:
        return (self.directory / key).read_bytes()

    def delete(self, key: str) -> None:
        (self.directory / key).unlink(missing_ok=True)
