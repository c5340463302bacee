"""Opening hours, the slots that they produce, and the reservations that occupy them."""
