from collections.abc import Mapping
from uuid import UUID

from jinja2 import Environment, PackageLoader, StrictUndefined
from sqlalchemy.ext.asyncio import AsyncSession

from rennbuch.config import get_settings
from rennbuch.formatting import FORMAT_FILTERS
from rennbuch.outbox.service import enqueue_job
from rennbuch.schemas import Locale

SEND_MAIL_JOB = "mail.send"

# Mail is plain text, so nothing is escaped and users' text cannot become markup.
environment = Environment(
    loader=PackageLoader("rennbuch", "."),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
environment.filters.update(FORMAT_FILTERS)


def enqueue_mail(
    session: AsyncSession,
    *,
    recipient: str,
    template: str,
    locale: Locale,
    context: Mapping[str, object],
    user_id: UUID | None = None,
) -> None:
    """Renders a mail and writes it to the outbox; it is sent only if the transaction commits.

    `template="orders/mail/refund"` names `orders/mail/refund.<locale>.txt`, whose first line is
    the subject. Pass `user_id` for mail to a customer, so that erasing their data drops it.
    """
    text = environment.get_template(f"{template}.{locale}.txt").render(
        context, locale=locale, public_url=get_settings().public_url
    )
    subject, _, body = text.partition("\n")
    payload = {"recipient": recipient, "subject": " ".join(subject.split()), "body": body.strip()}
    enqueue_job(session, SEND_MAIL_JOB, payload, user_id=user_id)
