"""The graph that changes playback speed and keeps the pitch. It has no trained weights."""
