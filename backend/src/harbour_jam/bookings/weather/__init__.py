"""Severe weather: the periods that admins record, and their effect on in-person bookings."""
