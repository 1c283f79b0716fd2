"""The JSON request parser."""

from io import BytesIO
from typing import IO, Any

from djangorestframework_camel_case.parser import CamelCaseJSONParser
from rest_framework.exceptions import ParseError

from pendlo.common.errors import PayloadTooLargeError

MAX_JSON_BYTES = 64 * 1024


class BoundedJSONParser(CamelCaseJSONParser):  # type: ignore[misc]
    """Limits size and nesting, which DATA_UPLOAD_MAX_MEMORY_SIZE does not do for a stream."""

    def parse(self, stream: IO[bytes], media_type: Any = None, parser_context: Any = None) -> Any:
        body = stream.read(MAX_JSON_BYTES + 1)
        if len(body) > MAX_JSON_BYTES:
            raise PayloadTooLargeError(
                "payload_too_large", f"The JSON body exceeds {MAX_JSON_BYTES} bytes."
            )
        try:
            # JSON is always UTF-8, so the request's charset parameter is not passed on.
            return super().parse(BytesIO(body))
        except RecursionError as error:
            raise ParseError("The JSON body is nested too deeply.") from error
