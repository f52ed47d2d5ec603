import pytest

from tests.venue_factories import BERLIN, TAIPEI, create_venue, get_venue, list_venue_names, save_review


async def get_markers(client, account, **parameters):
    parameters = {**BERLIN, "latSpan": 0.1, "lngSpan": 0.1, **parameters}
    return (await client.get("/venues/markers", params=parameters, headers=account.headers)).json()


@pytest.mark.parametrize("area", [{}, BERLIN], ids=["city", "position"])
async def test_list_venues_sorts_every_page_by_distance(client, session, member, area):
    distances_km = [9, -0.4, 5, 0.2, -12, 1.4, -1.6, 0.9, 7]
    for km_north in distances_km:
        await create_venue(session, name=str(km_north), km_north=km_north)

    names = await list_venue_names(client, member, limit=2, **area)

    assert names == [str(distance) for distance in sorted(distances_km, key=abs)]


async def test_list_venues_sorts_by_ground_distance_not_by_degrees(client, session, member):
    for km_north in (1, 1.1, 1.2):
        await create_venue(session, name="north", km_north=km_north)
    await create_venue(session, name="0.9 km east", lng=BERLIN["lng"] + 0.0133)

    assert (await list_venue_names(client, member, limit=1))[0] == "0.9 km east"


async def test_list_venues_omits_nearby_venues_of_other_city(client, session, member):
    await create_venue(session, name="Berlin")
    for _ in range(2):
        await create_venue(session, name="other city", km_north=35)

    assert await list_venue_names(client, member, limit=1) == ["Berlin"]


async def test_list_venues_pages_through_equal_positions(client, session, member):
    for name in "abcde":
        await create_venue(session, name=name, km_north=0.3)

    assert sorted(await list_venue_names(client, member, limit=2)) == list("abcde")


async def test_list_venues_sorts_by_rating_then_review_count_then_distance(
    client, session, member, other_member
):
    venues = [
        ("unrated near", 0, []),
        ("unrated", 1, []),
        ("3", 0.5, [3]),
        ("5", 3, [5]),
        ("5 twice", 9, [5, 5]),
    ]
    for name, km_north, ratings in venues:
        venue_id = await create_venue(session, name=name, km_north=km_north)
        for account, stars in zip([member, other_member], ratings, strict=False):
            await save_review(client, account, venue_id, stars=stars)

    names = await list_venue_names(client, member, sort="rating", limit=1)

    assert names == ["5 twice", "5", "3", "unrated near", "unrated"]


async def test_list_venues_limits_position_search_to_50_km(client, session, member):
    await create_venue(session, name="inside", km_north=49)
    await create_venue(session, name="outside", km_north=51)

    assert await list_venue_names(client, member, **BERLIN) == ["inside"]


async def test_list_venues_crosses_antimeridian(client, session, member):
    await create_venue(session, lat=-16.8, lng=-179.99)

    assert await list_venue_names(client, member, lat=-16.8, lng=179.99) == ["Turnip House"]


@pytest.mark.parametrize(
    ("filters", "expected_names"),
    [
        ({}, ["Café Rübe", "Paneer Stop", "Bean Shop"]),
        ({"veganOnly": True}, ["Café Rübe", "Bean Shop"]),
        ({"includeVeganOptions": True}, ["Café Rübe", "Paneer Stop", "Bean Shop", "Grill"]),
        ({"kind": "shop"}, ["Bean Shop"]),
        ({"cuisine": "indian"}, ["Paneer Stop"]),
        ({"q": "RUBE cafe"}, ["Café Rübe"]),
        ({"q": "%"}, []),
    ],
)
async def test_list_venues_applies_filter(client, session, member, filters, expected_names):
    await create_venue(session, name="Café Rübe")
    await create_venue(
        session, name="Paneer Stop", diet="vegetarian", cuisines=["curry", "indian"], km_north=1
    )
    await create_venue(session, name="Bean Shop", category="grocery", km_north=8)
    await create_venue(session, name="Grill", diet="vegan_options", km_north=9)

    assert await list_venue_names(client, member, limit=1, **filters) == expected_names


async def test_list_venues_finds_open_venue_beyond_first_page(client, session, member, fixed_clock):
    for hours in ["", "Mo-Su 18:00-22:00", "Mo-Th 10:00-22:00"]:
        await create_venue(session, hours=hours)
    await create_venue(session, name="open", hours="Fr 12:30-13:30", km_north=10)

    assert await list_venue_names(client, member, openNow=True, limit=1) == ["open"]


async def test_list_venues_evaluates_hours_in_venue_time_zone(client, session, member, fixed_clock):
    await create_venue(session, name="lunch", hours="11:00-14:00", **TAIPEI)
    await create_venue(session, name="dinner", hours="19:00-21:00", **TAIPEI)

    assert await list_venue_names(client, member, openNow=True, **TAIPEI) == ["dinner"]


@pytest.mark.parametrize(
    "query", ["", "lat=1", "lat=91&lng=0", "lat=nan&lng=0", "cityId=99999999999", "lat=1&lng=1&cursor=x"]
)
async def test_list_venues_rejects_invalid_query(client, member, query):
    assert (await client.get(f"/venues?{query}", headers=member.headers)).status_code == 422


@pytest.mark.parametrize("position", [{"lat": 90, "lng": 180}, {"lat": 1e-300, "lng": 0}])
async def test_list_venues_accepts_extreme_position(client, session, member, position):
    await create_venue(session, lat=round(position["lat"]), lng=0)

    assert await list_venue_names(client, member, **position) == ["Turnip House"]


async def test_get_venue_returns_week_from_local_today(client, session, member, fixed_clock):
    fixed_clock.advance_time(hours=6)
    venue_id = await create_venue(session, hours="Sa 10:00-14:00", **TAIPEI)

    week_hours = (await get_venue(client, member, venue_id))["weekHours"]

    assert week_hours[0] == {"date": "2027-01-09", "periods": [{"opens": "10:00", "closes": "14:00"}]}
    assert [day["periods"] for day in week_hours[1:]] == [[]] * 6


async def test_get_markers_clusters_adjacent_venues_of_region(client, session, member):
    for name, km_north in [("a", 0), ("b", 0.01), ("c", 0.9), ("separate", 4), ("outside", 7)]:
        await create_venue(session, name=name, km_north=km_north)

    markers = await get_markers(client, member)

    assert [cluster["venueCount"] for cluster in markers["clusters"]] == [3]
    assert [venue["name"] for venue in markers["venues"]] == ["separate"]


async def test_get_markers_separates_venues_at_street_level(client, session, member):
    await create_venue(session)
    await create_venue(session)

    assert len((await get_markers(client, member, latSpan=0.001, lngSpan=0.001))["venues"]) == 2


async def test_get_markers_filters_before_clustering(client, session, member):
    await create_venue(session, name="open", hours="24/7")
    await create_venue(session, name="unknown")

    markers = await get_markers(client, member, openNow=True)

    assert [venue["name"] for venue in markers["venues"]] == ["open"]


async def test_get_markers_rejects_oversized_region(client, member):
    assert list((await get_markers(client, member, latSpan=90))["fields"]) == ["latSpan"]
