"""The forum, chat and events, and their moderation."""
