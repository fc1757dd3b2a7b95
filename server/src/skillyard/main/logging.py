import logging
import traceback
from typing import TextIO

import structlog
from structlog.typing import ExcInfo, Processor


def configure_logging(*, level: int = logging.INFO, stream: TextIO | None = None) -> None:
    """Write one JSON object a line, for the server's own events and for those of its libraries."""
    processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.ExceptionRenderer(format_exception_without_message),
    ]
    renderer = structlog.processors.JSONRenderer()
    structlog.configure(
        processors=[*processors, renderer],
        wrapper_class=structlog.make_filtering_bound_logger(level),
        logger_factory=structlog.WriteLoggerFactory(stream),
    )
    handler = logging.StreamHandler(stream)
    handler.setFormatter(structlog.stdlib.ProcessorFormatter(renderer, foreign_pre_chain=processors))
    logging.basicConfig(level=logging.WARNING, handlers=[handler], force=True)
    logging.getLogger("apscheduler.scheduler").setLevel(logging.ERROR)  # It warns whenever a job outlasts its interval.


def format_exception_without_message(exc_info: ExcInfo) -> str:
    """Database and validation errors quote the values that they refused, and those can be users' text."""
    error_type, _error, error_traceback = exc_info
    return "".join([*traceback.format_tb(error_traceback), f"{error_type.__module__}.{error_type.__qualname__}"])
