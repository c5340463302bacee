import logging

import structlog


def create_json_formatter() -> logging.Formatter:
    return structlog.stdlib.ProcessorFormatter(
        foreign_pre_chain=[
            structlog.contextvars.merge_contextvars,
            structlog.stdlib.add_log_level,
            structlog.stdlib.add_logger_name,
            structlog.stdlib.ExtraAdder(),
            structlog.processors.TimeStamper(fmt="iso"),
            structlog.processors.format_exc_info,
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
