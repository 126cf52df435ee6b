"""An SMTP server on loopback that prints each mail and delivers none."""

import argparse
import asyncio
import contextlib
from collections.abc import Callable
from dataclasses import dataclass
from email import message_from_bytes, policy

from aiosmtpd.smtp import SMTP, Envelope, Session


def format_mail(content: bytes) -> str:
    message = message_from_bytes(content, policy=policy.default)
    body = message.get_body(("plain",))
    text = body.get_content() if body else ""
    return f"To: {message['To']}\nSubject: {message['Subject']}\n\n{text}\n"


@dataclass
class MailHandler:
    on_mail: Callable[[str], None]

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        self.on_mail(format_mail(envelope.original_content or b""))
        return "250 OK"


async def start_mail_sink(port: int, on_mail: Callable[[str], None]) -> asyncio.Server:
    return await asyncio.get_running_loop().create_server(
        lambda: SMTP(MailHandler(on_mail), hostname="localhost", enable_SMTPUTF8=True),
        "127.0.0.1",
        port,
    )


async def serve_mail(port: int) -> None:
    server = await start_mail_sink(port, lambda text: print(text, flush=True))
    await server.serve_forever()


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--port", type=int, default=1025)
    with contextlib.suppress(KeyboardInterrupt):
        asyncio.run(serve_mail(parser.parse_args().port))
