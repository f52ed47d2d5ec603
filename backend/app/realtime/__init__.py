"""Live chat over Socket.IO. docs/community.md lists the events."""
