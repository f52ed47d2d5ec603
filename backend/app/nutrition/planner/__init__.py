"""The personal meal planner. It has no database access. docs/plans.md describes the method."""
