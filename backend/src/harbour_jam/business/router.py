from fastapi import APIRouter

from harbour_jam.business.bookings.router import router as bookings_router
from harbour_jam.business.calendar.router import router as calendar_router
from harbour_jam.business.earnings.router import router as earnings_router
from harbour_jam.business.price_rules import router as price_rules_router
from harbour_jam.business.profile.router import router as profile_router

router = APIRouter(tags=["business"])
for area_router in (
    bookings_router,
    calendar_router,
    earnings_router,
    price_rules_router,
    profile_router,
):
    router.include_router(area_router, prefix="/business")
