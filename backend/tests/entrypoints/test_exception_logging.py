import logging

import pytest
from aiosmtplib import SMTPDataError, SMTPRecipientRefused, SMTPRecipientsRefused
from pydantic import TypeAdapter, ValidationError
from sqlalchemy import text
from sqlalchemy.exc import DataError, IntegrityError

from harbour_jam.entrypoints.json_logging import create_json_formatter

PRIVATE_TEXT = "quillon"


def format_error(error):
    record = logging.makeLogRecord({"exc_info": (type(error), error, error.__traceback__)})
    return create_json_formatter().format(record)


@pytest.fixture
def integrity_error(factory):
    factory.create_user(handle=PRIVATE_TEXT)
    with pytest.raises(IntegrityError, match=PRIVATE_TEXT) as raised:
        factory.create_user(handle=PRIVATE_TEXT)
    return raised.value


def test_database_error_omits_the_values_of_the_row(integrity_error):
    assert PRIVATE_TEXT not in format_error(integrity_error)


def test_database_error_names_the_constraint_and_the_caller(integrity_error):
    line = format_error(ExceptionGroup("Batch failed", [integrity_error]))

    assert "uq_users_handle" in line
    assert "in create_user" in line


def test_conversion_error_omits_the_value(session_factory):
    with pytest.raises(DataError) as raised, session_factory.begin() as session:
        session.execute(text("SELECT CAST(:value AS integer)"), {"value": PRIVATE_TEXT})

    assert PRIVATE_TEXT not in format_error(raised.value)


def test_validation_error_omits_the_input():
    with pytest.raises(ValidationError) as raised:
        TypeAdapter(int).validate_python(PRIVATE_TEXT)

    assert PRIVATE_TEXT not in format_error(raised.value)


@pytest.mark.parametrize(
    "error",
    [
        SMTPDataError(550, PRIVATE_TEXT),
        SMTPRecipientsRefused([SMTPRecipientRefused(550, "Unknown user", PRIVATE_TEXT)]),
    ],
)
def test_smtp_error_keeps_only_the_reply_code(error):
    assert '"message": "code=550"' in format_error(error)


def test_cyclic_chain_is_described_once():
    error = ValueError("Member")
    error.__context__ = ExceptionGroup("Group", [error])

    assert format_error(error).count("Member") == 1
