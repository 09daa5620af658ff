from fastapi import APIRouter

router = APIRouter(tags=["quick_replies"])
