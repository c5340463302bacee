"""The inbox, its socket event and its e-mails.

A domain declares each of its notifications as a `NotificationKind`, and calls `notify_user` in the
transaction that makes the change.
"""
