"""Payments, their gateway operations, the ledger and saved cards.

Other domains call no gateway method that moves money. They record what they want with
`service.request_authorization` or `service.set_target`, commit, and then call
`settlement.settle_payment`. A job finishes whatever that call leaves undone.
"""
