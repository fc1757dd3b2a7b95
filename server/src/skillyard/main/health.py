from fastapi import APIRouter
from sqlalchemy import select

from skillyard.core.runtime import CurrentRuntime
from skillyard.core.schemas import Schema
from skillyard.core.transaction import begin_read

router = APIRouter(tags=["health"])


class HealthSchema(Schema):
    status: str


@router.get("/health")
async def check_health(runtime: CurrentRuntime) -> HealthSchema:
    async with begin_read(runtime) as transaction:
        await transaction.session.execute(select(1))
    return HealthSchema(status="ok")
