import logging

import structlog

from harbour_jam.entrypoints.exception_logging import describe_exceptions


def create_json_formatter() -> logging.Formatter:
    return structlog.stdlib.ProcessorFormatter(
        foreign_pre_chain=[
            structlog.contextvars.merge_contextvars,
            structlog.stdlib.add_log_level,
            structlog.stdlib.add_logger_name,
            structlog.stdlib.ExtraAdder(),
            structlog.processors.TimeStamper(fmt="iso"),
            structlog.processors.ExceptionRenderer(describe_exceptions),
        ],
        processor=structlog.processors.JSONRenderer(),
    )


def configure_json_logging() -> None:
    """Write every record, those of uvicorn included, to standard error as one line of JSON."""
    handler = logging.StreamHandler()
    handler.setFormatter(create_json_formatter())
    logging.basicConfig(level=logging.INFO, handlers=[handler], force=True)
    logging.getLogger("uvicorn").handlers = [handler]
    # RequestLoggingMiddleware replaces this log, which would include paths and query strings.
    logging.getLogger("uvicorn.access").disabled = True
    # Unless its level is set, each of these adds a handler that prints raw tracebacks.
    for logger_name in ("engineio.server", "socketio.server"):
        logging.getLogger(logger_name).setLevel(logging.ERROR)
