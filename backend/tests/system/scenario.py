"""A member who has used every feature, and the accounts and content around them."""

import io
import json
import re
from dataclasses import dataclass
from string import Template
from uuid import uuid4

import httpx

from app.models.accounts import Role
from app.resources import Resources
from app.schemas.chat import MessageCreate
from app.services.community import message_service
from tests import learn_factories
from tests.community_factories import THREAD, build_event
from tests.factories import Account, build_log_entry, create_account
from tests.plan_factories import PREMIUM_PLAN_ID
from tests.recipe_requests import LIBRARY_RECIPE_ID, build_recipe_body, encode_picture
from tests.system import request_bodies as bodies
from tests.venue_factories import BERLIN_ID, build_venue

CLIENT_CHOSEN_ID_NAMES = ["custom_food", "supplement", "draft_plan", "guide", "draft_guide"]
CONSTANT_IDS = {
    "city": BERLIN_ID,
    "library_recipe": LIBRARY_RECIPE_ID,
    "plan": PREMIUM_PLAN_ID,
    "learn_cover": "knife-skills",
    "size": "list",
    "meal_index": 0,
    "post_type": "thread",
}


@dataclass
class Scenario:
    client: httpx.AsyncClient
    resources: Resources
    accounts: dict[str, Account]
    ids: dict[str, object]

    def substitute_ids(self, template):
        """Replace each `$name` in a path or a JSON value. A callable `template` receives `ids` instead."""
        if callable(template):
            return template(self.ids)
        return json.loads(Template(json.dumps(template)).substitute(self.ids))

    def get_headers(self, caller):
        return {} if caller == "anonymous" else self.accounts[caller].headers

    async def send_request(self, caller, request_line, body=None):
        """Send a `request_line` such as "PUT /threads/$thread". A `body` of bytes is an uploaded file."""
        method, path = self.substitute_ids(request_line).split()
        content = (
            {"files": {"file": body}} if isinstance(body, bytes) else {"json": self.substitute_ids(body)}
        )
        return await self.client.request(method, path, headers=self.get_headers(caller), **content)

    async def require_success(self, caller, request_line, body=None):
        response = await self.send_request(caller, request_line, body)
        assert response.is_success, f"{request_line} as {caller}: {response.text}"
        return response

    async def create_item(self, id_name, caller, request_line, body=None):
        item = (await self.require_success(caller, request_line, body)).json()
        self.ids[id_name] = item["id"]
        return item

    async def upload_image(self, id_name):
        url = (await self.require_success("member", "POST /images", encode_picture())).json()["url"]
        self.ids[id_name] = url.split("/")[2]
        return url

    async def create_message(self, id_name, caller, **fields):
        request = MessageCreate(**self.substitute_ids(fields))
        async with self.resources.session_factory.begin() as session:
            await message_service.create_message(session, self.accounts[caller].user, request)
        self.ids[id_name] = request.id


async def create_scenario(client, resources):
    """`member` owns every item whose id has no other owner in its name. Their subscription has lapsed."""
    settings = resources.settings
    async with resources.session_factory() as session:
        member = await create_account(
            session,
            settings,
            display_name=bodies.PERSONAL_MARKER,
            profile=bodies.MEMBER_PROFILE,
            is_subscriber=True,
        )
        accounts = {
            "member": member,
            "other_member": await create_account(session, settings),
            "subscriber": await create_account(session, settings, is_subscriber=True),
            "moderator": await create_account(session, settings, role=Role.MODERATOR),
            "peer": await create_account(session, settings),
            "blocked_member": await create_account(session, settings),
        }
        ids = {**CONSTANT_IDS, **{name: uuid4() for name in CLIENT_CHOSEN_ID_NAMES}}
        ids |= {name: account.user.id for name, account in accounts.items()}
        scenario = Scenario(client, resources, accounts, ids)
        for add_data in (
            add_account_data,
            add_tracking_data,
            add_recipes,
            add_plans,
            add_lessons,
            add_forum_posts,
            add_events_and_messages,
            add_venue_data,
            add_moderation_data,
        ):
            await add_data(scenario)
        member.user.subscription_expires_at = None
        await session.commit()
    return scenario


async def add_account_data(scenario):
    email = scenario.accounts["member"].user.email
    await scenario.require_success("member", "POST /auth/email-confirmation/request")
    await scenario.require_success("anonymous", "POST /auth/password-reset/request", {"email": email})
    await scenario.send_request("anonymous", "POST /auth/login", {"email": email, "password": "incorrect"})
    await scenario.require_success("member", "PUT /me/city", {"cityId": BERLIN_ID})


async def add_tracking_data(scenario):
    weight_entry = {"id": str(uuid4()), "date": "2026-12-01", "kg": bodies.MEMBER_PROFILE["weightKg"]}
    await scenario.create_item("weight_entry", "member", "POST /me/weight-entries", weight_entry)
    await scenario.require_success("member", "PUT /custom-foods/$custom_food", bodies.CUSTOM_FOOD)
    await scenario.require_success("member", "PUT /me/supplements/$supplement", bodies.SUPPLEMENT)
    await scenario.require_success("member", "POST /me/imports", bodies.LOG_CSV)
    log_entry = build_log_entry(foodId="$custom_food")
    entry = await scenario.create_item("log_entry", "member", "POST /log-entries", log_entry)
    headers = {**scenario.get_headers("member"), "Idempotency-Key": str(uuid4())}
    await scenario.client.patch(f"/log-entries/{entry['id']}", json={"meal": "dinner"}, headers=headers)


def parse_cover_version(recipe):
    return re.fullmatch(r"/covers/\w+/[\w-]+/(\w+)/\w+\.webp", recipe["photoUrl"])[1]


async def add_recipes(scenario):
    for id_name in ("recipe", "pending_recipe"):
        body = {**bodies.RECIPE, "imageUrl": await scenario.upload_image(f"{id_name}_image")}
        await scenario.create_item(id_name, "member", "POST /recipes", body)
    await scenario.upload_image("unattached_image")
    await scenario.create_item("peer_recipe", "peer", "POST /recipes", build_recipe_body())
    for recipe_id, reader in [("$recipe", "peer"), ("$peer_recipe", "member")]:
        approval_line = f"POST /moderation/recipes/{recipe_id}/approve"
        await scenario.require_success("moderator", approval_line, {"version": 1})
        await scenario.require_success(reader, f"PUT /me/favourite-recipes/{recipe_id}")

    draft_body = {**bodies.RECIPE, "isDraft": True}
    draft = await scenario.create_item("draft_recipe", "member", "POST /recipes", draft_body)
    library_recipe = (await scenario.require_success("member", "GET /recipes/$library_recipe")).json()
    scenario.ids["draft_cover"] = parse_cover_version(draft)
    scenario.ids["library_cover"] = parse_cover_version(library_recipe)
    await scenario.require_success("member", "GET /covers/community/$draft_recipe/$draft_cover/$size.webp")


async def add_plans(scenario):
    for id_name, owner in [("personal_plan", "member"), ("subscriber_plan", "subscriber")]:
        await scenario.create_item(id_name, owner, "POST /personal-plans", {"dayCount": 1})
    alternatives_line = "GET /personal-plans/$subscriber_plan/meals/$meal_index/alternatives"
    alternatives = (await scenario.require_success("subscriber", alternatives_line)).json()
    scenario.ids["alternative_recipe"] = alternatives[0]["meal"]["recipeId"]
    await scenario.require_success("member", "POST /me/plan-enrolment", {"planId": "$personal_plan"})
    await scenario.require_success("moderator", "PUT /plans/$draft_plan", bodies.PLAN)


async def add_lessons(scenario):
    storage = scenario.resources.integrations.media_storage
    storage.save_file(scenario.substitute_ids("learn-covers/$learn_cover.webp"), io.BytesIO(b"cover"))
    async with scenario.resources.session_factory() as session:
        lesson, premium_lesson = await learn_factories.create_lessons(session, storage)
    scenario.ids |= {"course": lesson.course_id, "lesson": lesson.id, "premium_lesson": premium_lesson.id}
    playable_lesson = (await scenario.require_success("member", "GET /lessons/$lesson")).json()
    scenario.ids["signed_query"] = playable_lesson["videoUrl"].split("?")[1]
    await scenario.require_success("member", "PUT /lessons/$lesson/progress", bodies.LESSON_PROGRESS)
    for guide_id, is_published in [("$guide", True), ("$draft_guide", False)]:
        guide = learn_factories.build_guide(isPublished=is_published)
        await scenario.require_success("moderator", f"PUT /moderation/guides/{guide_id}", guide)
    for list_name in ("courses", "guides"):
        items = (await scenario.require_success("moderator", f"GET /moderation/{list_name}")).json()
        scenario.ids[list_name] = [item["id"] for item in items]


async def add_forum_posts(scenario):
    for id_name in ("thread", "hidden_thread"):
        body = {**bodies.FORUM_THREAD, "imageUrl": await scenario.upload_image(f"{id_name}_image")}
        await scenario.create_item(id_name, "member", "POST /threads", body)
    await scenario.create_item("peer_thread", "peer", "POST /threads", THREAD)
    await scenario.create_item("reply", "member", "POST /threads/$peer_thread/replies", bodies.REPLY)
    await scenario.create_item("peer_reply", "peer", "POST /threads/$thread/replies", {"body": "Yes"})


async def add_events_and_messages(scenario):
    event = await scenario.create_item("event", "member", "POST /events", bodies.EVENT)
    scenario.ids["event_channel"] = event["chatChannelId"]
    await scenario.create_item("peer_event", "peer", "POST /events", build_event())
    await scenario.require_success("member", "PUT /events/$peer_event/rsvp")
    await scenario.require_success("peer", "PUT /events/$event/rsvp")
    for caller in scenario.accounts:
        await scenario.create_item("city_channel", caller, "PUT /cities/$city/channel-membership")
    await scenario.create_message("peer_message", "peer", channelId="$city_channel", text="Hello")
    for id_name, channel_id in [("message", "$city_channel"), ("event_message", "$event_channel")]:
        image_url = await scenario.upload_image(f"{id_name}_image")
        await scenario.create_message(
            id_name, "member", channelId=channel_id, text=bodies.PERSONAL_TEXT, imageUrl=image_url
        )


async def add_venue_data(scenario):
    await scenario.create_item("venue", "moderator", "POST /venues", build_venue())
    await scenario.create_item("review", "member", "PUT /venues/$venue/review", bodies.REVIEW)
    peer_review = {"stars": 4, "text": "Lovely turnip soup."}
    await scenario.require_success("peer", "PUT /venues/$venue/review", peer_review)
    await scenario.require_success("member", "POST /venue-suggestions", bodies.VENUE_SUGGESTION)
    suggestions = (await scenario.require_success("moderator", "GET /venue-suggestions")).json()
    scenario.ids["suggestion"] = suggestions["items"][0]["id"]
    await scenario.require_success(
        "member", "PUT /venues/$venue/closure-report", {"note": bodies.PERSONAL_TEXT}
    )


async def add_moderation_data(scenario):
    for post_type in ("thread", "reply", "message", "review"):
        report = {"targetType": post_type, "targetId": f"${post_type}", "reason": "spam"}
        await scenario.require_success("peer", "POST /reports", {**report, "details": bodies.PERSONAL_TEXT})
    cases = (await scenario.require_success("moderator", "GET /moderation/cases")).json()
    scenario.ids["case"] = cases["items"][0]["id"]
    await scenario.require_success("member", "POST /reports", bodies.REPORT)
    hiding_line = "PUT /moderation/posts/thread/$hidden_thread/visibility"
    await scenario.require_success("moderator", hiding_line, bodies.HIDDEN)
    await scenario.require_success("moderator", "PUT /moderation/suspensions/$member", bodies.SUSPENSION)
    await scenario.require_success("moderator", "DELETE /moderation/suspensions/$member")
    peer_suspension = {"dayCount": 1, "reason": "Advertising"}
    await scenario.require_success("moderator", "PUT /moderation/suspensions/$peer", peer_suspension)
    await scenario.require_success("member", "PUT /me/blocks/$blocked_member")
