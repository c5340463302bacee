"""Sign-in codes, session tokens and the dependencies that identify a caller."""
