"""Interfaces to everything outside the process. Entry points choose the implementations."""
