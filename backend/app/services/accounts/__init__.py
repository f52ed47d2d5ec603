"""Sign-in, profiles, and the export and deletion of an account."""
