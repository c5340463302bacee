"""The record of what admins did."""
