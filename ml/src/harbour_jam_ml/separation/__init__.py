"""Four-stem music separation: training data, network, export and evaluation."""
