"""Weekly hours, blocked dates, time blocks and the day's schedule."""
