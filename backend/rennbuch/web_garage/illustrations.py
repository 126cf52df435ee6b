import re
from functools import cache
from pathlib import Path

from rennbuch.sync.records import BodyStyle

ILLUSTRATION_DIRECTORY = Path(__file__).parent / "svg"


@cache
def load_illustration(body_style: BodyStyle) -> str:
    return (ILLUSTRATION_DIRECTORY / f"{body_style}.svg").read_text(encoding="utf-8")


def render_illustration(body_style: BodyStyle, paint_color: str) -> str:
    """Returns the SVG with the root element's `color`, which the bodywork inherits, replaced."""
    return re.sub(
        r' color="#\w+"', f' color="{paint_color}"', load_illustration(body_style), count=1
    )
