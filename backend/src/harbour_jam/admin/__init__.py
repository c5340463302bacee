"""The moderators' web pages, rendered on the server and mounted at /admin."""
