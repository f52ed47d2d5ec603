from datetime import UTC, datetime

import httpx
import pytest
from sqlalchemy.ext.asyncio import async_sessionmaker
from sqlmodel import delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from app import clock
from app.application import create_app
from app.database import connect_database
from app.integrations import Integrations
from app.integrations.media_storage import FileSystemMediaStorage
from app.models.accounts import Role, User
from app.models.audit import AuditEntry
from app.models.images import ObsoleteFile
from app.models.rate_limits import RateLimitCounter
from app.models.safety import ModerationCase
from app.resources import Resources
from app.services.accounts.account_deletion_service import delete_account
from app.services.seed_service import seed_content
from dev.databases import add_database_suffix, recreate_database
from dev.settings import DevSettings
from dev.stand_ins import SandboxGoogleVerifier, SandboxReceiptVerifier
from tests.doubles import FixedClock, RecordingMailer, RecordingTaskQueue
from tests.factories import create_account


def create_test_integrations(media_directory):
    return Integrations(
        google_verifier=SandboxGoogleVerifier(),
        mailer=RecordingMailer(),
        media_storage=FileSystemMediaStorage(media_directory),
        receipt_verifier=SandboxReceiptVerifier(),
        task_queue=RecordingTaskQueue(),
    )


def create_client(app, resources):
    app.state.resources = resources
    return httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url="http://test")


@pytest.fixture(scope="session")
def settings():
    database_url = add_database_suffix(DevSettings().database_url, "test")
    return DevSettings(database_url=database_url, redis_url=None, venues_file=None)


@pytest.fixture(scope="session")
async def session_factory(settings):
    """Sessions on a newly migrated and seeded database. They really commit."""
    recreate_database(settings.database_url)
    async with connect_database(settings) as session_factory:
        async with session_factory.begin() as session:
            await seed_content(session, settings)
        yield session_factory


@pytest.fixture(scope="session")
def app(settings, tmp_path_factory):
    return create_app(settings, create_test_integrations(tmp_path_factory.mktemp("media")))


@pytest.fixture
def integrations(tmp_path):
    return create_test_integrations(tmp_path / "media")


@pytest.fixture
async def resources(settings, integrations, session_factory):
    """Resources whose sessions share one transaction, which is rolled back after the test."""
    async with session_factory() as outer_session:
        savepoint_factory = async_sessionmaker(
            await outer_session.connection(),
            class_=AsyncSession,
            expire_on_commit=False,
            join_transaction_mode="create_savepoint",
        )
        yield Resources(settings, integrations, savepoint_factory)


@pytest.fixture
async def session(resources):
    async with resources.session_factory() as session:
        yield session


@pytest.fixture
async def client(app, resources):
    async with create_client(app, resources) as client:
        yield client


@pytest.fixture
async def concurrent_client(app, settings, integrations, session_factory):
    """A client whose requests use separate connections and commit. Arrange data with `session_factory`."""
    async with create_client(app, Resources(settings, integrations, session_factory)) as client:
        yield client
    async with session_factory.begin() as session:
        for user in (await session.exec(select(User))).all():
            await delete_account(session, user)
        for model in (AuditEntry, ModerationCase, ObsoleteFile, RateLimitCounter):
            await session.exec(delete(model))


@pytest.fixture
def fixed_clock(monkeypatch):
    """Fix the application's clock at noon UTC on 2027-01-08. PyJWT keeps the real time."""
    fixed_clock = FixedClock(datetime(2027, 1, 8, 12, tzinfo=UTC))
    monkeypatch.setattr(clock, "get_now", fixed_clock.get_now)
    return fixed_clock


@pytest.fixture
async def member(session, settings):
    return await create_account(session, settings)


@pytest.fixture
async def committed_member(concurrent_client, session_factory, settings):
    async with session_factory() as session:
        return await create_account(session, settings)


@pytest.fixture
async def other_member(session, settings):
    return await create_account(session, settings, display_name="Ben")


@pytest.fixture
async def subscriber(session, settings):
    return await create_account(session, settings, display_name="Sol", is_subscriber=True)


@pytest.fixture
async def moderator(session, settings):
    return await create_account(session, settings, display_name="Mo", role=Role.MODERATOR)
