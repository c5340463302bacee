"""Building blocks that every domain uses: settings, database, errors and validated types."""
