"""Trains the text classifier and converts the nudity classifier that the server runs."""
