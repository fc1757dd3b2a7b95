from datetime import date, datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints, model_validator

from skillyard.core.schemas import RequestSchema, SyncedSchema
from skillyard.images.schemas import ImageIds, ImageSchema
from skillyard.models.news import PostType

MENU_DAY_COUNT = 5


def require_existing_week(week: str) -> str:
    date.fromisoformat(week)  # Raises for week 53 of a year with 52 weeks.
    return week


IsoWeek = Annotated[str, Field(pattern=r"^2[0-9]{3}-W[0-9]{2}$"), AfterValidator(require_existing_week)]
MenuDayText = Annotated[str, StringConstraints(strip_whitespace=True, max_length=500, pattern=r"^[^\x00]*$")]


class PostSchema(SyncedSchema):
    type: PostType
    title: str
    body: str
    image_ids: list[UUID]
    images: list[ImageSchema]
    menu_week: str | None
    menu_days: list[str]
    author_id: UUID | None
    published: bool
    published_at: datetime | None
    sequence: int
    revision: int
    updated_at: datetime
    previous_post_id: UUID | None = Field(
        description="The next older post of the news feed. A phone that lacks it loads the page before this post."
    )


class PostContent(RequestSchema):
    type: PostType
    title: Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=150)]
    body: Annotated[str, StringConstraints(strip_whitespace=True, max_length=10_000)] = ""
    image_ids: ImageIds = Field(default_factory=list)
    menu_week: IsoWeek | None = None
    menu_days: list[MenuDayText] = Field(default_factory=list, max_length=MENU_DAY_COUNT, description="From Monday.")
    published: bool = False

    @model_validator(mode="after")
    def require_menu_fields_to_match_type(self) -> Self:
        if self.type == PostType.MENU and self.menu_week is None:
            raise ValueError("menuWeek is required for type menu")
        if self.type == PostType.NEWS and (self.menu_week or self.menu_days):
            raise ValueError("menuWeek and menuDays are not allowed for type news")
        return self


class SavePostRequest(PostContent):
    base_revision: int | None = Field(
        default=None,
        ge=0,
        description="The `revision` that the editor changed, 0 for a new post, or null to overwrite.",
    )
    replace_menu: bool = Field(default=False, description="Allows unpublishing another menu of the same week.")
