"""A provider's own terms for one booking. The chat package delivers them as a message."""
