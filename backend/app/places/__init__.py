"""Pure rules for venues: geometry, opening hours and the OpenStreetMap formats."""
