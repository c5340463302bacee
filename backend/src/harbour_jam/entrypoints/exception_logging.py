"""Describes exceptions for the log, without the users' data that libraries put in messages."""

from traceback import extract_tb

import psycopg
from aiosmtplib import SMTPRecipientsRefused, SMTPResponseException
from fastapi.exceptions import ValidationException
from pydantic import ValidationError
from sqlalchemy.exc import StatementError
from structlog.typing import ExcInfo


def describe_exceptions(exc_info: ExcInfo) -> list[dict[str, object]]:
    """Describe an exception, then its causes and the members of any exception group."""
    errors = [exc_info[1]]
    # The list grows during the loop. The membership check ends a cyclic chain.
    for error in errors:
        errors.extend(cause for cause in _list_causes(error) if cause not in errors)
    return [
        {
            "type": f"{type(error).__module__}.{type(error).__qualname__}",
            "message": _build_safe_message(error),
            "stack": [
                f"{frame.filename}:{frame.lineno} in {frame.name}"
                for frame in extract_tb(error.__traceback__)
            ],
        }
        for error in errors
    ]


def _list_causes(error: BaseException) -> list[BaseException]:
    members = error.exceptions if isinstance(error, BaseExceptionGroup) else ()
    cause = error.__cause__ or error.__context__
    return [*members, cause] if cause else [*members]


def _build_safe_message(error: BaseException) -> str:
    match error:
        case StatementError():
            # Its own message repeats that of the driver's error, which is its cause.
            return str(error.statement)
        case psycopg.DataError():
            return f"sqlstate={error.sqlstate}"
        case psycopg.Error() if error.diag.message_primary:
            # The detail, which is left out, lists the values of the failing row.
            return error.diag.message_primary
        case ValidationError() | ValidationException():
            return ", ".join(f"{item['type']} at {item['loc']}" for item in error.errors())
        case SMTPResponseException():
            # A mail server's reply can quote the recipient and the subject.
            return f"code={error.code}"
        case SMTPRecipientsRefused():
            return ", ".join(map(_build_safe_message, error.recipients))
        case _:
            return str(error)
