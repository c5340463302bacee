"""Identity documents, and the decisions that set the verified badge."""
