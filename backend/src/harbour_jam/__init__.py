"""The Harbour Jam server."""
