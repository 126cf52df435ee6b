"""The back-office logins of partner garages."""

import secrets
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from rennbuch.accounts.login_sessions import revoke_all_login_sessions
from rennbuch.accounts.models import User
from rennbuch.accounts.password_reset import create_password_reset_url
from rennbuch.accounts.service import EmailTakenError, create_user, find_user_by_email
from rennbuch.bookings.models import GarageLogin, PartnerGarage
from rennbuch.mail.service import enqueue_mail


async def list_partners(session: AsyncSession, garage: PartnerGarage) -> Sequence[User]:
    statement = select(User).join(GarageLogin).where(GarageLogin.garage_id == garage.id)
    return (await session.scalars(statement.order_by(User.email))).all()


async def find_partner_garage(session: AsyncSession, partner: User) -> PartnerGarage | None:
    return await session.scalar(
        select(PartnerGarage).join(GarageLogin).where(GarageLogin.user_id == partner.id)
    )


async def invite_partner(session: AsyncSession, garage: PartnerGarage, email: str) -> None:
    """Gives `email` a login and mails it a link to choose a password. Can be repeated."""
    partner = await find_user_by_email(session, email) or await create_user(
        session, email, secrets.token_urlsafe(), role="partner", locale=garage.locale
    )
    # An existing account is never promoted: anyone can register an address that they do not own.
    if partner.role != "partner":
        raise EmailTakenError(f"email belongs to an account with role={partner.role}")
    await session.execute(
        insert(GarageLogin).values(user_id=partner.id, garage_id=garage.id).on_conflict_do_nothing()
    )
    if await find_partner_garage(session, partner) is not garage:
        raise EmailTakenError("email belongs to another garage's login")

    enqueue_mail(
        session,
        recipient=partner.email,
        template="bookings/mail/invitation",
        locale=garage.locale,
        context={"garage": garage, "reset_url": create_password_reset_url(partner, garage.locale)},
    )


async def remove_partner(session: AsyncSession, garage: PartnerGarage, user_id: UUID) -> None:
    removed_user_id = await session.scalar(
        delete(GarageLogin)
        .filter_by(garage_id=garage.id, user_id=user_id)
        .returning(GarageLogin.user_id)
    )
    if removed_user_id:
        await revoke_all_login_sessions(session, removed_user_id)
