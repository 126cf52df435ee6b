from typing import Annotated

import typer
from pydantic import ValidationError

from rennbuch.accounts.schemas import RegisterRequest
from rennbuch.accounts.service import EmailTakenError, create_user, revoke_staff_role
from rennbuch.database import run_with_session

app = typer.Typer()


@app.command("create-staff")
def create_staff(
    email: str,
    password: Annotated[str, typer.Option(prompt=True, hide_input=True, confirmation_prompt=True)],
) -> None:
    """Create a back-office login that can manage parts, orders, garages and bookings."""
    try:
        request = RegisterRequest(email=email, password=password)
    except ValidationError as error:
        field_error = error.errors()[0]
        raise typer.BadParameter(f"{field_error['loc'][0]}: {field_error['msg']}") from None
    # An existing account is never promoted: anyone can register an address that they do not own.
    try:
        run_with_session(
            lambda session: create_user(session, request.email, request.password, role="staff")
        )
    except EmailTakenError as error:
        raise typer.BadParameter(error.message) from None
    typer.echo(f"Created staff login {request.email}")


@app.command("remove-staff")
def remove_staff(email: str) -> None:
    """End a staff login's access to the back office. It remains a customer account."""
    if not run_with_session(lambda session: revoke_staff_role(session, email)):
        raise typer.BadParameter("no staff login has this email")
    typer.echo(f"Removed staff access of {email}")
