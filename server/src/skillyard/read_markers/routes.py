from fastapi import APIRouter

router = APIRouter(tags=["read_markers"])
