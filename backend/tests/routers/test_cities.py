import pytest

VIENNA_ID = 2761369


async def search_cities(client, account, query):
    return (await client.get("/cities", params={"q": query}, headers=account.headers)).json()


@pytest.mark.parametrize(
    ("query", "expected_name", "expected_country_code"),
    [
        ("Vienna", "Vienna", "AT"),
        ("wien", "Vienna", "AT"),
        ("Londres", "London", "GB"),
        ("lond", "London", "GB"),
        ("s", "Shanghai", "CN"),
        ("Nueva York", "New York City", "US"),
        ("York", "York", "GB"),
        ("臺北", "Taipei", "TW"),
        ("MÜNCHEN", "Munich", "DE"),
        ("sao paulo", "São Paulo", "BR"),
        ("lodz", "Łódź", "PL"),
        ("Москва", "Moscow", "RU"),
        ("मुंबई", "Mumbai", "IN"),
    ],
)
async def test_search_cities_ranks_expected_city_first(
    client, member, query, expected_name, expected_country_code
):
    first_city = (await search_cities(client, member, query))[0]

    assert (first_city["name"], first_city["countryCode"]) == (expected_name, expected_country_code)


@pytest.mark.parametrize("query", ["%", "_", "|", "\\"])
async def test_search_cities_does_not_interpret_wildcards(client, member, query):
    assert await search_cities(client, member, query) == []


async def test_set_member_city_stores_city(client, member):
    await client.put("/me/city", json={"cityId": VIENNA_ID}, headers=member.headers)

    response = await client.get("/me/city", headers=member.headers)

    assert response.json()["city"]["timeZone"] == "Europe/Vienna"


async def test_set_member_city_clears_city_with_null(client, member):
    await client.put("/me/city", json={"cityId": VIENNA_ID}, headers=member.headers)
    await client.put("/me/city", json={"cityId": None}, headers=member.headers)

    assert (await client.get("/me/city", headers=member.headers)).json() == {"city": None}


async def test_set_member_city_rejects_unknown_city(client, member):
    response = await client.put("/me/city", json={"cityId": 1}, headers=member.headers)

    assert response.json()["code"] == "city_not_found"
