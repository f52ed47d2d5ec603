import pytest
from sqlalchemy.ext.asyncio import async_sessionmaker
from sqlmodel.ext.asyncio.session import AsyncSession

from app.resources import Resources
from tests.conftest import create_client, create_test_integrations
from tests.system.savepoints import roll_back_changes
from tests.system.scenario import create_scenario


@pytest.fixture(scope="module")
async def connection(session_factory):
    """A connection whose transaction is rolled back after the module's last test."""
    async with session_factory() as session:
        yield await session.connection()


@pytest.fixture(scope="module")
async def module_scenario(app, settings, connection, tmp_path_factory):
    savepoint_factory = async_sessionmaker(
        connection, class_=AsyncSession, expire_on_commit=False, join_transaction_mode="create_savepoint"
    )
    integrations = create_test_integrations(tmp_path_factory.mktemp("media"))
    resources = Resources(settings, integrations, savepoint_factory)
    async with create_client(app, resources) as client:
        yield await create_scenario(client, resources)


@pytest.fixture
async def scenario(module_scenario, connection):
    """The module's scenario. The test's changes to the database are rolled back."""
    async with roll_back_changes(connection):
        yield module_scenario
