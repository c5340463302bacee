from harbour_jam.accounts.billing_router import router as billing_router
from harbour_jam.accounts.router import router as accounts_router
from harbour_jam.api.configuration import router as configuration_router
from harbour_jam.api.health import router as health_router
from harbour_jam.auth.router import router as auth_router
from harbour_jam.availability.router import router as availability_router
from harbour_jam.bookings.router import router as bookings_router
from harbour_jam.bookings.weather.router import router as weather_router
from harbour_jam.business.router import router as business_router
from harbour_jam.calendar_feed.router import router as calendar_feed_router
from harbour_jam.chat.router import router as chat_router
from harbour_jam.chat.safety_router import router as safety_router
from harbour_jam.discovery.router import router as discovery_router
from harbour_jam.media.router import router as media_router
from harbour_jam.notifications.router import router as notifications_router
from harbour_jam.payments.router import router as payments_router
from harbour_jam.payouts.router import router as payouts_router
from harbour_jam.reviews.router import router as reviews_router
from harbour_jam.ticketing.router import router as ticketing_router
from harbour_jam.verification.router import router as verification_router

ROUTERS = (
    accounts_router,
    auth_router,
    availability_router,
    billing_router,
    bookings_router,
    business_router,
    chat_router,
    calendar_feed_router,
    configuration_router,
    discovery_router,
    health_router,
    media_router,
    notifications_router,
    payments_router,
    payouts_router,
    reviews_router,
    safety_router,
    ticketing_router,
    verification_router,
    weather_router,
)
