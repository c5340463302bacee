"""Events, ticket orders, transfers and check-in.

Every change to an event, its orders or its tickets first locks the event row, which is what
prevents overselling. Check-in is the exception: it is one conditional update of a ticket.
"""
