"""Reviews of completed bookings, and the ratings derived from them."""
