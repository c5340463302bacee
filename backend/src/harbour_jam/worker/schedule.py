from collections.abc import Callable
from datetime import datetime, timedelta

from sqlalchemy.orm import Session, sessionmaker

from harbour_jam.accounts.jobs import erase_retained_data
from harbour_jam.admin.jobs import flag_stalled_refunds
from harbour_jam.auth.jobs import delete_expired_credentials
from harbour_jam.bookings.jobs import apply_booking_deadlines, release_expired_holds
from harbour_jam.bookings.weather.jobs import apply_weather_periods
from harbour_jam.chat.jobs import notify_unread_messages, retry_pending_messages
from harbour_jam.gateways.container import Gateways
from harbour_jam.media.jobs import delete_unattached_images, screen_pending_images
from harbour_jam.notifications.jobs import EMAIL_JOB_INTERVAL, send_notification_emails
from harbour_jam.payments.jobs import settle_due_payments
from harbour_jam.payouts.jobs import create_weekly_payouts
from harbour_jam.ticketing.jobs import release_expired_orders, send_event_notifications
from harbour_jam.verification.jobs import delete_expired_documents

Job = Callable[[sessionmaker[Session], Gateways, datetime], None]

# Each job is idempotent and finds its work in deadline columns, so a lost run is only a delay.
JOB_INTERVALS: dict[Job, timedelta] = {
    apply_booking_deadlines: timedelta(minutes=1),
    apply_weather_periods: timedelta(seconds=30),
    create_weekly_payouts: timedelta(hours=1),
    delete_expired_credentials: timedelta(minutes=10),
    delete_expired_documents: timedelta(minutes=10),
    delete_unattached_images: timedelta(hours=1),
    erase_retained_data: timedelta(hours=1),
    flag_stalled_refunds: timedelta(minutes=5),
    notify_unread_messages: timedelta(minutes=1),
    screen_pending_images: timedelta(seconds=5),
    retry_pending_messages: timedelta(seconds=5),
    release_expired_holds: timedelta(minutes=1),
    release_expired_orders: timedelta(minutes=1),
    send_event_notifications: timedelta(seconds=5),
    settle_due_payments: timedelta(seconds=30),
    send_notification_emails: EMAIL_JOB_INTERVAL,
}
