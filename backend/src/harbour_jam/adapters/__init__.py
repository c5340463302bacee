"""Release implementations of the gateway protocols."""
