import os
from dataclasses import dataclass
from pathlib import Path
from typing import Protocol

from varanda.core.runtime import run_in_thread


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
        with (self.directory / key).open("wb") as file:
            file.write(content)
            file.flush()
            # The row that names the file is committed next, and must not outlive it.
            run_in_thread(lambda: os.fsync(file.fileno()))

    def read(self, key: str) -> bytes:
        return (self.directory / key).read_bytes()

    def delete(self, key: str) -> None:
        (self.directory / key).unlink(missing_ok=True)
