"""Release entry points. They read the environment and pass in the real adapters."""
