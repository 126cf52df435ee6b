from typing import Any

from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from sqlalchemy.ext.asyncio import AsyncSession

from rennbuch.config import get_settings
from rennbuch.mail.service import SEND_MAIL_JOB
from rennbuch.outbox.service import register_job_handler

SMTP_TIMEOUT_SECONDS = 20


def create_connection_config() -> ConnectionConfig:
    settings = get_settings()
    return ConnectionConfig(
        MAIL_SERVER=settings.smtp_host,
        MAIL_PORT=settings.smtp_port,
        MAIL_STARTTLS=settings.smtp_security == "starttls",
        MAIL_SSL_TLS=settings.smtp_security == "tls",
        USE_CREDENTIALS=bool(settings.smtp_username),
        MAIL_USERNAME=settings.smtp_username,
        MAIL_PASSWORD=settings.smtp_password,
        MAIL_FROM=settings.mail_from,
        MAIL_FROM_NAME="Rennbuch",
        TIMEOUT=SMTP_TIMEOUT_SECONDS,
    )


@register_job_handler(SEND_MAIL_JOB)
async def send_mail(session: AsyncSession, payload: dict[str, Any]) -> None:
    message = MessageSchema(
        recipients=[payload["recipient"]],
        subject=payload["subject"],
        body=payload["body"],
        subtype=MessageType.plain,
    )
    await FastMail(create_connection_config()).send_message(message)
