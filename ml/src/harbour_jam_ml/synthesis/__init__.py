"""Generates arrangements with exact beat and chord labels, and renders them to audio."""
