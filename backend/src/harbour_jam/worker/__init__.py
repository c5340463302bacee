"""Assembles the Celery worker and its beat schedule from the domain jobs."""
