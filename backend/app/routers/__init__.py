"""One module per resource. Each exports a `router`, which `create_app` includes."""
