"""Users, and who has blocked whom."""
