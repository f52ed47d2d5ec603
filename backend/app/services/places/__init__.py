"""Cities, venues and reviews."""
