"""A private iCalendar address with a user's bookings and tickets."""
