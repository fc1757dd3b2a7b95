from importlib.metadata import version

from fastapi import APIRouter, FastAPI
from starlette.types import Lifespan

from skillyard.appointments.routes import router as appointments_router
from skillyard.auth.routes import router as auth_router
from skillyard.chat.routes import router as chat_router
from skillyard.core.schemas import ErrorSchema
from skillyard.groups.routes import router as groups_router
from skillyard.images.routes import router as images_router
from skillyard.main.error_handlers import add_error_handlers
from skillyard.main.health import router as health_router
from skillyard.meetings.routes import router as meetings_router
from skillyard.news.routes import router as news_router
from skillyard.notifications.routes import router as notifications_router
from skillyard.privacy.routes import router as privacy_router
from skillyard.read_markers.routes import router as read_markers_router
from skillyard.sync.routes import router as sync_router
from skillyard.users.routes import router as users_router

# Routes are matched in this order, so the busiest come first.
ROUTERS: list[APIRouter] = [
    sync_router,
    health_router,
    notifications_router,
    read_markers_router,
    chat_router,
    images_router,
    appointments_router,
    groups_router,
    news_router,
    meetings_router,
    auth_router,
    privacy_router,
    users_router,
]


def create_api(*, lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    """Create the HTTP routes alone, which is enough to generate the OpenAPI file."""
    api = FastAPI(
        title="Skillyard",
        version=version("skillyard"),
        lifespan=lifespan,
        docs=None,  # The documentation page loads its scripts from a CDN.
        generate_unique_id_function=lambda route: route.name,
        responses={
            "4XX": {"model": ErrorSchema, "description": "The request is refused."},
            "5XX": {"model": ErrorSchema, "description": "The server cannot answer now."},
        },
    )
    add_error_handlers(api)
    for router in ROUTERS:
        api.include_router(router)
    return api
