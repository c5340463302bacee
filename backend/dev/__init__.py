"""Development entry points, demo data and test logins. None of it is in the release package."""
