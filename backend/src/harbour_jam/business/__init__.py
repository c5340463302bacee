"""What providers manage: their profile, offerings, calendar, bookings and earnings.

No route takes a provider id. Each acts on the caller's own provider.
"""
