"""Formats log records without the parts that can hold tokens, coordinates or users' text."""

import logging
import re
import traceback

QUERY_STRING_PATTERN = re.compile(r"\?\S*=\S*")
# Libraries append an exception's value to their message after one of these characters.
DETAIL_SEPARATOR_PATTERN = re.compile(r"[:(\n]")


class RedactingFormatter(logging.Formatter):
    """Omits query strings and the values of exceptions: a database error quotes whole rows."""

    def format(self, record: logging.LogRecord) -> str:
        message = QUERY_STRING_PATTERN.sub("", record.getMessage())
        error = record.exc_info[1] if record.exc_info else None
        if error is not None:
            # django.request appends only the path.
            if record.name != "django.request":
                message = DETAIL_SEPARATOR_PATTERN.split(message, maxsplit=1)[0]
            message += "\n" + _format_traceback(error)
        return f"{self.formatTime(record)} {record.levelname} {record.name} {message}"


def _format_traceback(error: BaseException) -> str:
    """Returns the frames and the type of `error`, after those of its causes."""
    chain: list[BaseException] = []
    cause: BaseException | None = error
    while cause is not None and cause not in chain:
        chain.append(cause)
        cause = cause.__cause__ or cause.__context__
    return "\n".join(
        f"Traceback:\n{''.join(traceback.format_tb(link.__traceback__))}"
        f"{type(link).__module__}.{type(link).__qualname__}"
        for link in reversed(chain)
    )
