from tests.factories import COOKED_LENTILS_ID

# Android's AsyncStorage cannot read a value of about 2 MB, and the app stores this response under one key.
MAX_COMMON_FOODS_BYTES = 1_500_000


async def test_search_returns_the_plain_food_in_the_top_three(client, member):
    response = await client.get("/foods", params={"q": "lentils", "limit": 3}, headers=member.headers)
    assert COOKED_LENTILS_ID in [food["id"] for food in response.json()]


async def test_search_rejects_a_nul_character(client, member):
    response = await client.get("/foods", params={"q": "a\x00"}, headers=member.headers)
    assert list(response.json()["fields"]) == ["q"]


async def test_common_foods_fit_one_storage_key(client, member):
    response = await client.get("/foods/common", headers=member.headers)
    assert len(response.json()) >= 600
    assert len(response.content) < MAX_COMMON_FOODS_BYTES


async def test_common_foods_are_compressed(client, member):
    response = await client.get("/foods/common", headers=member.headers)
    assert response.num_bytes_downloaded < len(response.content) / 3
