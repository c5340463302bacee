"""Screening of text and images that other users can see."""
