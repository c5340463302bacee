"""The provider's profile, services and rooms."""
