"""Threads between two users, their screened messages, and reporting and blocking."""
