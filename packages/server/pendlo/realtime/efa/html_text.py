"""Converts an alert's HTML to plain text."""

from html.parser import HTMLParser

BLOCK_TAGS = {"br", "p", "div", "li", "tr", "h1", "h2", "h3", "h4", "h5", "h6"}
HIDDEN_TAGS = {"script", "style"}


class _TextCollector(HTMLParser):
    def __init__(self) -> None:
        super().__init__()
        self.lines = [""]
        self._is_hidden = False

    def handle_starttag(self, tag: str, attrs: list[tuple[str, str | None]]) -> None:
        self._is_hidden = tag in HIDDEN_TAGS
        if tag in BLOCK_TAGS:
            self.lines.append("")

    def handle_endtag(self, tag: str) -> None:
        self._is_hidden = False
        if tag in BLOCK_TAGS:
            self.lines.append("")

    def handle_data(self, data: str) -> None:
        if not self._is_hidden:
            self.lines[-1] += data


def convert_html_to_text(html: str) -> str:
    """Returns one line per block element, with entities decoded and white space collapsed."""
    collector = _TextCollector()
    # HTMLParser raises on a malformed marked section, but reads "<!" as the start of a comment.
    collector.feed(html.replace("<![", "<! ["))
    collector.close()
    return "\n".join(" ".join(line.split()) for line in collector.lines if line.strip())
