"""Ready-made and personal plans, enrolments and shopping lists."""
