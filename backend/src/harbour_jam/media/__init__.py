"""Stored images and their screening state."""
