import re

from rennbuch.errors import DomainError

# SVG is left out because it can carry scripts.
FILE_SIGNATURES = {
    "image/jpeg": re.compile(rb"\xff\xd8\xff"),
    "image/png": re.compile(rb"\x89PNG\r\n\x1a\n"),
    "image/webp": re.compile(rb"RIFF....WEBP", re.DOTALL),
    "image/heic": re.compile(rb"....ftyp(heic|heix|mif1)", re.DOTALL),
    "application/pdf": re.compile(rb"(\xef\xbb\xbf)?\s{0,1024}%PDF-"),
}


class UnsupportedAttachmentTypeError(DomainError):
    status_code = 415
    code = "unsupported_attachment_type"


def detect_content_type(content: bytes) -> str:
    for content_type, signature in FILE_SIGNATURES.items():
        if signature.match(content):
            return content_type
    raise UnsupportedAttachmentTypeError(f"content is none of {', '.join(FILE_SIGNATURES)}")
