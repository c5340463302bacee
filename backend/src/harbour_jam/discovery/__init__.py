"""Read-only search and public profiles."""
