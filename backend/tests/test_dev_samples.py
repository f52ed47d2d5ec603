import pytest

from app.errors import ConflictError
from dev import sample_accounts
from dev.samples import seed_samples
from tests.account_requests import post_credentials


@pytest.mark.usefixtures("member")
async def test_seed_refuses_database_with_other_accounts(session):
    with pytest.raises(ConflictError, match="accounts that the dev seed did not create"):
        await seed_samples(session)


async def test_repeated_seed_leaves_working_test_login(client, session):
    await seed_samples(session)
    await seed_samples(session)
    await session.commit()

    response = await post_credentials(client, sample_accounts.MODERATOR_EMAIL, sample_accounts.PASSWORD)

    assert response.json()["user"]["role"] == "moderator"
