"""Assembles the HTTP API from the domain routers."""
