from collections.abc import Callable
from functools import cache
from typing import Literal
from uuid import UUID, uuid4

from dev.seed.illustrations import campus, workshop
from dev.seed.illustrations.canvas import Canvas
from skillyard.core.transaction import Transaction
from skillyard.images.processing import ProcessedImage, process_image
from skillyard.images.uploads import store_image

Illustration = Literal["bicycle", "circuit", "garden", "job_fair", "library", "lunch", "robot_arm", "waveform"]

DRAWING_FUNCTIONS: dict[Illustration, Callable[[], Canvas]] = {
    "bicycle": campus.draw_bicycle,
    "circuit": workshop.draw_circuit,
    "garden": campus.draw_garden,
    "job_fair": campus.draw_job_fair,
    "library": campus.draw_library,
    "lunch": campus.draw_lunch,
    "robot_arm": workshop.draw_robot_arm,
    "waveform": workshop.draw_waveform,
}


async def create_seed_image(transaction: Transaction, *, owner_id: UUID, illustration: Illustration) -> UUID:
    """Store `illustration` as an unattached upload of `owner_id` and return its id."""
    image = await store_image(transaction, image_id=uuid4(), owner_id=owner_id, processed=_render(illustration))
    return image.id


@cache
def _render(illustration: Illustration) -> ProcessedImage:
    return process_image(DRAWING_FUNCTIONS[illustration]().encode_jpeg())
