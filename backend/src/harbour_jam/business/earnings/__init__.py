"""The ledger as its payee sees it: by period and by sale."""
