"""Weekly series: ordinary bookings that share a checkout, a request and a series_id."""
