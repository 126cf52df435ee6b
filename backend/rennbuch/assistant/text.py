import re
import unicodedata

LIGATURES = str.maketrans({"œ": "oe", "æ": "ae"})
COMBINING_MARK_PATTERN = re.compile(r"[\u0300-\u036f]")
WORD_PATTERN = re.compile(r"[a-z0-9]+")


def fold_text(text: str) -> str:
    """Returns `text` in lower case, without accents and with ordinary spaces."""
    decomposed = unicodedata.normalize("NFKD", text.casefold().translate(LIGATURES))
    return COMBINING_MARK_PATTERN.sub("", decomposed)


def normalize_text(text: str) -> str:
    """Returns the folded words of `text`, separated by single spaces."""
    return " ".join(WORD_PATTERN.findall(fold_text(text)))
