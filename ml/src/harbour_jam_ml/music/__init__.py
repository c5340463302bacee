"""Trains, exports and evaluates the beat and chord model."""
