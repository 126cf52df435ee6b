from datetime import timedelta
from typing import Any

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from rennbuch.accounts.models import LoginSession
from rennbuch.accounts.password_reset import PREPARE_RESET_MAIL_JOB, create_password_reset_url
from rennbuch.accounts.schemas import PasswordResetRequest
from rennbuch.accounts.service import find_user_by_email
from rennbuch.clock import get_current_time
from rennbuch.mail.service import enqueue_mail
from rennbuch.outbox.service import register_job_handler
from rennbuch.worker import register_periodic_task


@register_job_handler(PREPARE_RESET_MAIL_JOB)
async def prepare_password_reset_mail(session: AsyncSession, payload: dict[str, Any]) -> None:
    request = PasswordResetRequest.model_validate(payload)
    user = await find_user_by_email(session, request.email)
    if user is None:
        return
    locale = request.locale or user.locale
    enqueue_mail(
        session,
        recipient=user.email,
        template="accounts/mail/password_reset",
        locale=locale,
        context={"reset_url": create_password_reset_url(user, locale)},
        user_id=user.id,
    )


@register_periodic_task(timedelta(hours=1))
async def delete_expired_login_sessions(session: AsyncSession) -> None:
    await session.execute(delete(LoginSession).where(LoginSession.expires_at < get_current_time()))
