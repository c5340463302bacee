"""Payout accounts, balances and the weekly payouts.

A balance is never stored: it is the net of the ledger minus the payouts that have not failed.
A failed payout and a refund after a payout therefore need no correcting entry.
"""
