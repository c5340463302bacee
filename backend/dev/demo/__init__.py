"""Demo data, dated relative to today. Every person, business and address is invented."""
