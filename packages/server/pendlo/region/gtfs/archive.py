"""Access to the files of a GTFS zip, within size limits."""

import zipfile
import zlib
from pathlib import Path, PurePosixPath

from pendlo.region.errors import RegionImportError

MEBIBYTE = 2**20
MAX_UNCOMPRESSED_BYTES = 4096 * MEBIBYTE
# Real timetables compress about 5 to 25 times. Small files are exempt from the ratio.
MAX_COMPRESSION_RATIO = 100
MIN_RATIO_CHECKED_BYTES = 16 * MEBIBYTE

# zipfile raises RuntimeError for an encrypted member or an unsupported compression method.
ZIP_ERRORS = (zipfile.BadZipFile, zlib.error, OSError, EOFError, RuntimeError, ValueError)


class FeedError(RegionImportError):
    """A fault in a feed that stops the import."""

    def __init__(
        self, archive_path: Path, cause: str, file_name: str | None = None, row: int | None = None
    ) -> None:
        super().__init__(_format_message(archive_path, cause, file_name, row))


class FeedArchive:
    """The files of one feed, and the warnings that arise while they are read."""

    def __init__(self, path: Path) -> None:
        self.path = path
        self.warnings: list[str] = []
        try:
            with zipfile.ZipFile(path) as zip_file:
                self._members = self._find_members(zip_file.infolist())
        except ZIP_ERRORS as error:
            raise FeedError(path, f"cannot be read as a zip archive ({error}).") from error
        self._check_sizes()

    def add_warning(self, cause: str, file_name: str | None = None, row: int | None = None) -> None:
        self.warnings.append(_format_message(self.path, cause, file_name, row))

    def read_bytes(self, file_name: str) -> bytes:
        """Returns the content of `file_name`, or no bytes if the archive lacks it."""
        member = self._members.get(file_name)
        if member is None:
            self._warn_of_misnamed_file(file_name)
            return b""
        try:
            with zipfile.ZipFile(self.path) as zip_file, zip_file.open(member) as stream:
                # The size argument bounds memory if the archive understates the member's size.
                return stream.read(member.file_size)
        except ZIP_ERRORS as error:
            raise FeedError(self.path, f"cannot be extracted ({error}).", file_name) from error

    def _find_members(self, members: list[zipfile.ZipInfo]) -> dict[str, zipfile.ZipInfo]:
        """Returns the files of the one directory that holds stop_times.txt."""
        paths = {PurePosixPath(member.filename.replace("\\", "/")): member for member in members}
        directories = [path.parent for path in paths if path.name.lower() == "stop_times.txt"]
        if not directories:
            raise FeedError(self.path, "the file is missing or empty.", "stop_times.txt")
        if len(directories) > 1:
            names = ", ".join(f"{directory}/" for directory in directories)
            raise FeedError(self.path, f"holds several feeds ({names}); use one zip for each.")
        return {
            path.name.lower(): member
            for path, member in paths.items()
            if path.parent == directories[0]
        }

    def _warn_of_misnamed_file(self, file_name: str) -> None:
        """Spreadsheets save "shapes.csv", and Windows can add a second extension or " (1)"."""
        stem = file_name.removesuffix(".txt")
        for name in self._members:
            if name.startswith((f"{stem}.", f"{stem} ")):
                self.add_warning(f"the file is ignored; expected the name {file_name}.", name)

    def _check_sizes(self) -> None:
        members = {name: member for name, member in self._members.items() if name.endswith(".txt")}
        total_bytes = sum(member.file_size for member in members.values())
        if total_bytes > MAX_UNCOMPRESSED_BYTES:
            raise FeedError(
                self.path,
                f"extracts to {total_bytes // MEBIBYTE} MiB; "
                f"the limit is {MAX_UNCOMPRESSED_BYTES // MEBIBYTE} MiB.",
            )
        for file_name, member in members.items():
            max_bytes = max(MIN_RATIO_CHECKED_BYTES, member.compress_size * MAX_COMPRESSION_RATIO)
            if member.file_size > max_bytes:
                cause = f"the compression ratio exceeds the limit of {MAX_COMPRESSION_RATIO}."
                raise FeedError(self.path, cause, file_name)


def _format_message(archive_path: Path, cause: str, file_name: str | None, row: int | None) -> str:
    """Rows count as in a spreadsheet: the header is row 1."""
    location = [archive_path.name, file_name, f"row {row}" if row else None]
    return f"{', '.join(filter(None, location))}: {cause}"
