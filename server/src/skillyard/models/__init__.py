"""Importing any model registers all tables, so that foreign keys between modules resolve."""

from skillyard.models import (  # noqa: F401
    appointments,
    auth,
    change_log,
    chat,
    groups,
    images,
    mail,
    meetings,
    news,
    notifications,
    privacy,
    read_markers,
    users,
)
