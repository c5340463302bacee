"""Provider profiles and what they offer: a musician's services and a venue's rooms."""
