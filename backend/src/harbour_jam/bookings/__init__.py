"""Checkout, and the bookings that it creates."""
