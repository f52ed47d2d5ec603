from contextlib import asynccontextmanager


@asynccontextmanager
async def roll_back_changes(connection):
    """Unlike `begin_nested`, this releases the savepoint. Thousands of open ones fill the lock table."""
    await connection.exec_driver_sql("SAVEPOINT test_changes")
    try:
        yield
    finally:
        await connection.exec_driver_sql("ROLLBACK TO test_changes; RELEASE test_changes")
