"""The bookings that a provider has received. The bookings package changes them."""
