import json
import sys
from pathlib import Path

import typer
from pydantic import BaseModel, ValidationError
from sqlalchemy.orm import Session

from harbour_jam.accounts.roles import grant_admin_role, revoke_admin_role
from harbour_jam.adapters.onnx_moderator import OnnxModerator
from harbour_jam.adapters.system_clock import get_system_time
from harbour_jam.api.factory import create_routed_app
from harbour_jam.core.database import create_session_factory
from harbour_jam.core.settings import DatabaseSettings
from harbour_jam.migrations.runner import upgrade_database
from harbour_jam.moderation.pipeline import screen_text
from harbour_jam.users.models import User
from harbour_jam.users.service import find_user_by_email

cli = typer.Typer(help="Harbour Jam server commands.", add_completion=False)


class TextLine(BaseModel):
    text: str


@cli.command()
def migrate_database() -> None:
    """Apply all pending migrations to DATABASE_URL."""
    upgrade_database(DatabaseSettings().database_url)


@cli.command()
def grant_admin(email: str) -> None:
    """Give the admin role to the existing account of EMAIL."""
    with create_session_factory(DatabaseSettings().database_url).begin() as session:
        user = _require_user(session, email=email)
        grant_admin_role(session, user, now=get_system_time())
    typer.echo(f"@{user.handle} is an admin")


@cli.command()
def revoke_admin(email: str) -> None:
    """Remove the admin role from the account of EMAIL."""
    with create_session_factory(DatabaseSettings().database_url).begin() as session:
        user = _require_user(session, email=email)
        revoke_admin_role(session, user, now=get_system_time())
    typer.echo(f"@{user.handle} is not an admin")


@cli.command()
def export_openapi(output_path: Path) -> None:
    """Write the OpenAPI description of the API."""
    description = json.dumps(create_routed_app().openapi(), indent=2, ensure_ascii=False)
    output_path.write_text(description + "\n", encoding="utf-8")


@cli.command()
def moderate_text() -> None:
    """Read JSON Lines with a `text` field on standard input, and write one verdict for each."""
    moderator = OnnxModerator()
    for line_number, line in enumerate(sys.stdin.buffer, start=1):
        if not line.strip():
            continue
        try:
            text = TextLine.model_validate_json(line.decode("utf-8-sig")).text
        except (UnicodeDecodeError, ValidationError):
            sys.exit(f"line {line_number} is not a UTF-8 JSON object with a string field `text`")
        reason = screen_text(moderator, text)
        typer.echo(json.dumps({"blocked": reason is not None, "reason": reason}))


def _require_user(session: Session, *, email: str) -> User:
    user = find_user_by_email(session, email=email.strip().lower())
    if user is None:
        sys.exit(f"no account has email={email}; accounts are created in the app")
    return user
