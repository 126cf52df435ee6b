from collections.abc import Iterable, Sequence
from dataclasses import dataclass

from rennbuch.catalog.service import FittingPart


@dataclass(frozen=True)
class Answer:
    # Each paragraph is a sequence of sentences. Empty ones are left out of the text.
    paragraphs: Sequence[Iterable[str]]
    parts: Sequence[FittingPart] = ()

    def format_text(self) -> str:
        texts = (" ".join(filter(None, sentences)) for sentences in self.paragraphs)
        return "\n\n".join(filter(None, texts))
