"""Foods, the log, supplements, weights and targets."""
