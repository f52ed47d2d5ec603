"""Who may call each route and socket event. test_access.py fails when one of them has no row here.

`$name` is an id from scenario.py. `member` owns that item, unless its name says otherwise.
"""

import re
from typing import NamedTuple

from tests.factories import PASSWORD, PROFILE, build_log_entry
from tests.learn_factories import build_course, build_guide, build_lesson, encode_video
from tests.recipe_requests import build_recipe_body, encode_picture
from tests.system import request_bodies as bodies
from tests.venue_factories import BERLIN_ID

# Any 2xx status, or a successful acknowledgement.
OK = "ok"


class Access(NamedTuple):
    """The expected outcome for each caller. `member` and `other_member` have no subscription."""

    anonymous: int | str
    other_member: int | str
    member: int | str
    subscriber: int | str
    moderator: int | str


class Rule(NamedTuple):
    access: Access
    request: str
    body: object = None


def normalize_request_line(request_line):
    """Convert both "GET /threads/$thread?limit=1" and "GET /threads/{thread_id}" to "GET /threads/{}"."""
    return re.sub(r"\$\w+|\{\w+\}", "{}", request_line.split("?")[0])


PUBLIC = Access(OK, OK, OK, OK, OK)
SIGNED_IN = Access(401, OK, OK, OK, OK)
SUBSCRIBER = Access(401, 403, 403, OK, 403)
PREMIUM_CONTENT = Access(401, 403, 403, OK, OK)
MODERATOR = Access(401, 403, 403, 403, OK)
UNPUBLISHED = Access(401, 404, 404, 404, OK)
AUTHOR = Access(401, 403, OK, 403, 403)
AUTHOR_OR_MODERATOR = Access(401, 403, OK, 403, OK)
OWNER = Access(401, 404, OK, 404, 404)
UNDER_REVIEW = Access(401, 404, OK, 404, OK)
LAPSED_OWNER = Access(401, 403, 403, 404, 403)
WRONG_CODE = Access(400, 400, 400, 400, 400)

UNKNOWN_EMAIL = {"email": "new@example.com"}
RESET_CODE = {**UNKNOWN_EMAIL, "code": "000000"}

ROUTE_RULES = [
    # Service
    Rule(PUBLIC, "GET /health"),
    Rule(PUBLIC, "GET /openapi.json"),
    Rule(PUBLIC, "GET /docs"),
    Rule(PUBLIC, "GET /docs/oauth2-redirect"),
    Rule(PUBLIC, "GET /redoc"),
    # Authentication
    Rule(PUBLIC, "POST /auth/register", {**UNKNOWN_EMAIL, "password": PASSWORD, "displayName": "New"}),
    Rule(Access(401, 401, 401, 401, 401), "POST /auth/login", {**UNKNOWN_EMAIL, "password": PASSWORD}),
    Rule(PUBLIC, "POST /auth/google", {"idToken": "sandbox:new@example.com:New"}),
    Rule(SIGNED_IN, "POST /auth/refresh"),
    Rule(SIGNED_IN, "POST /auth/logout"),
    Rule(SIGNED_IN, "POST /auth/email-confirmation/request"),
    Rule(Access(401, 400, 400, 400, 400), "POST /auth/email-confirmation/confirm", {"code": "000000"}),
    Rule(PUBLIC, "POST /auth/password-reset/request", UNKNOWN_EMAIL),
    Rule(WRONG_CODE, "POST /auth/password-reset/verify", RESET_CODE),
    Rule(WRONG_CODE, "POST /auth/password-reset/confirm", {**RESET_CODE, "password": PASSWORD}),
    # Account
    Rule(SIGNED_IN, "GET /me"),
    Rule(SIGNED_IN, "PATCH /me", {"displayName": "Renamed"}),
    Rule(SIGNED_IN, "DELETE /me"),
    Rule(SIGNED_IN, "PUT /me/password", {"currentPassword": PASSWORD, "newPassword": f"new {PASSWORD}"}),
    Rule(SIGNED_IN, "PUT /me/profile", PROFILE),
    Rule(SIGNED_IN, "POST /me/subscription", {"receipt": "sandbox:monthly"}),
    Rule(SIGNED_IN, "GET /me/targets"),
    Rule(SIGNED_IN, "GET /me/targets/history"),
    Rule(SIGNED_IN, "GET /me/targets/editable"),
    Rule(SIGNED_IN, "PUT /me/targets/settings", {"overrides": {}, "hasIronFactor": True}),
    Rule(SIGNED_IN, "GET /me/export/log.csv"),
    Rule(SIGNED_IN, "GET /me/export/weights.csv"),
    Rule(SIGNED_IN, "GET /me/export/all.json"),
    Rule(SIGNED_IN, "POST /me/imports/preview", bodies.LOG_CSV),
    Rule(SIGNED_IN, "POST /me/imports", bodies.LOG_CSV),
    # Tracking. The ids of weight entries and supplements are scoped to the caller's account.
    Rule(SIGNED_IN, "GET /me/weight-entries"),
    Rule(SIGNED_IN, "POST /me/weight-entries", {"id": "$weight_entry", "date": "2026-12-02", "kg": 70}),
    Rule(SIGNED_IN, "DELETE /me/weight-entries/$weight_entry"),
    Rule(SIGNED_IN, "GET /me/supplements"),
    Rule(SIGNED_IN, "PUT /me/supplements/$supplement", {**bodies.SUPPLEMENT, "name": "Renamed"}),
    Rule(SIGNED_IN, "DELETE /me/supplements/$supplement"),
    Rule(SIGNED_IN, "GET /foods?q=lentils"),
    Rule(SIGNED_IN, "GET /foods/similar?q=tesco+hummus"),
    Rule(SIGNED_IN, "GET /foods/common"),
    Rule(SUBSCRIBER, "POST /food-suggestions", {"deficits": {"iron": 5}, "allowances": {"kcal": 700}}),
    Rule(SIGNED_IN, "GET /custom-foods"),
    Rule(OWNER, "PUT /custom-foods/$custom_food", bodies.CUSTOM_FOOD),
    Rule(OWNER, "DELETE /custom-foods/$custom_food"),
    Rule(SIGNED_IN, "GET /log-entries?startDate=2026-11-01&endDate=2026-12-31"),
    Rule(SIGNED_IN, "POST /log-entries", build_log_entry(id="$log_entry")),
    Rule(OWNER, "POST /log-entries", build_log_entry(foodId="$custom_food")),
    Rule(OWNER, "POST /log-entries", build_log_entry(foodId="$draft_recipe")),
    Rule(OWNER, "PATCH /log-entries/$log_entry", {"grams": 10}),
    Rule(OWNER, "DELETE /log-entries/$log_entry"),
    Rule(OWNER, "POST /log-entries/$log_entry/restore"),
    # Images
    Rule(SIGNED_IN, "POST /images", encode_picture()),
    Rule(SIGNED_IN, "GET /images/$thread_image/$size.webp"),
    Rule(OWNER, "GET /images/$unattached_image/$size.webp"),
    Rule(UNDER_REVIEW, "GET /images/$pending_recipe_image/$size.webp"),
    Rule(UNDER_REVIEW, "GET /images/$hidden_thread_image/$size.webp"),
    Rule(PUBLIC, "GET /covers/library/$library_recipe/$library_cover/$size.webp"),
    Rule(OWNER, "GET /covers/community/$draft_recipe/$draft_cover/$size.webp"),
    Rule(Access(404, 404, 404, 404, 404), "GET /covers/library/$draft_recipe/$draft_cover/$size.webp"),
    Rule(PUBLIC, "GET /learn-covers/$learn_cover.webp"),
    # Recipes
    Rule(SIGNED_IN, "GET /recipes?origin=community"),
    Rule(SIGNED_IN, "GET /recipe-foods?origin=community"),
    Rule(SIGNED_IN, "GET /me/recipes"),
    Rule(SIGNED_IN, "GET /me/recipe-foods"),
    Rule(SIGNED_IN, "GET /me/logged-recipe-changes"),
    Rule(SIGNED_IN, "GET /recipes/$recipe"),
    Rule(UNDER_REVIEW, "GET /recipes/$pending_recipe"),
    Rule(OWNER, "GET /recipes/$draft_recipe"),
    Rule(SIGNED_IN, "POST /recipes", build_recipe_body()),
    Rule(MODERATOR, "POST /recipes", build_recipe_body(origin="library")),
    Rule(OWNER, "POST /recipes", build_recipe_body(imageUrl="/images/$unattached_image/full.webp")),
    Rule(AUTHOR, "PUT /recipes/$recipe", build_recipe_body()),
    Rule(MODERATOR, "PUT /recipes/$library_recipe", build_recipe_body()),
    Rule(AUTHOR, "DELETE /recipes/$recipe"),
    Rule(SIGNED_IN, "GET /me/favourite-recipes"),
    Rule(SIGNED_IN, "PUT /me/favourite-recipes/$recipe"),
    Rule(SIGNED_IN, "DELETE /me/favourite-recipes/$peer_recipe"),
    Rule(MODERATOR, "GET /moderation/recipes/summary"),
    Rule(MODERATOR, "GET /moderation/recipes/pending"),
    Rule(MODERATOR, "GET /moderation/recipes/unpublished"),
    Rule(MODERATOR, "POST /moderation/recipes/$pending_recipe/approve", {"version": 1}),
    Rule(MODERATOR, "POST /moderation/recipes/$pending_recipe/reject", {"version": 1, "reason": "Too salty"}),
    Rule(MODERATOR, "POST /moderation/recipes/$library_recipe/publish"),
    Rule(MODERATOR, "POST /moderation/recipes/$library_recipe/unpublish"),
    # Plans
    Rule(SIGNED_IN, "GET /plans"),
    Rule(SIGNED_IN, "GET /plans/$plan"),
    Rule(OWNER, "GET /plans/$personal_plan"),
    Rule(UNPUBLISHED, "GET /plans/$draft_plan"),
    Rule(MODERATOR, "GET /moderation/plans"),
    Rule(MODERATOR, "PUT /plans/$draft_plan", bodies.PLAN),
    Rule(MODERATOR, "DELETE /plans/$draft_plan"),
    Rule(Access(401, 403, 403, 403, 404), "PUT /plans/$personal_plan", bodies.PLAN),
    Rule(Access(401, 403, 403, 403, 404), "DELETE /plans/$personal_plan"),
    Rule(SUBSCRIBER, "POST /personal-plans", {"dayCount": 1}),
    Rule(SUBSCRIBER, "GET /personal-plans/$subscriber_plan/meals/$meal_index/alternatives"),
    Rule(LAPSED_OWNER, "GET /personal-plans/$personal_plan/meals/$meal_index/alternatives"),
    Rule(SUBSCRIBER, "PUT /personal-plans/$subscriber_plan/meals/$meal_index", bodies.MEAL_SWAP),
    Rule(LAPSED_OWNER, "PUT /personal-plans/$personal_plan/meals/$meal_index", bodies.MEAL_SWAP),
    Rule(SIGNED_IN, "GET /me/plan-enrolment"),
    Rule(SUBSCRIBER, "POST /me/plan-enrolment", {"planId": "$plan"}),
    Rule(LAPSED_OWNER, "POST /me/plan-enrolment", {"planId": "$personal_plan"}),
    Rule(SIGNED_IN, "DELETE /me/plan-enrolment"),
    # Learn
    Rule(SIGNED_IN, "GET /courses"),
    Rule(SIGNED_IN, "GET /courses/$course"),
    Rule(SIGNED_IN, "GET /guides"),
    Rule(SIGNED_IN, "GET /guides/$guide"),
    Rule(Access(401, 404, 404, 404, 404), "GET /guides/$draft_guide"),
    Rule(SIGNED_IN, "GET /lessons/$lesson"),
    Rule(PREMIUM_CONTENT, "GET /lessons/$premium_lesson"),
    Rule(PUBLIC, "GET /lessons/$lesson/video.mp4?$signed_query"),
    Rule(Access(403, 403, 403, 403, 403), "GET /lessons/$premium_lesson/video.mp4?$signed_query"),
    Rule(SIGNED_IN, "GET /me/lesson-progress"),
    Rule(SIGNED_IN, "PUT /lessons/$lesson/progress", bodies.LESSON_PROGRESS),
    Rule(PREMIUM_CONTENT, "PUT /lessons/$premium_lesson/progress", bodies.LESSON_PROGRESS),
    Rule(MODERATOR, "GET /moderation/courses"),
    Rule(MODERATOR, "PUT /moderation/course-order", lambda ids: {"ids": ids["courses"]}),
    Rule(MODERATOR, "GET /moderation/courses/$course"),
    Rule(MODERATOR, "PUT /moderation/courses/$course", build_course()),
    Rule(MODERATOR, "DELETE /moderation/courses/$course"),
    Rule(MODERATOR, "GET /moderation/courses/$course/lessons"),
    Rule(MODERATOR, "PUT /moderation/courses/$course/lesson-order", {"ids": ["$premium_lesson", "$lesson"]}),
    Rule(MODERATOR, "PUT /moderation/courses/$course/lessons/$lesson", build_lesson()),
    Rule(MODERATOR, "GET /moderation/lessons/$lesson"),
    Rule(MODERATOR, "DELETE /moderation/lessons/$lesson"),
    Rule(MODERATOR, "PUT /moderation/lessons/$lesson/video", encode_video()),
    Rule(MODERATOR, "GET /moderation/guides"),
    Rule(MODERATOR, "PUT /moderation/guide-order", lambda ids: {"ids": ids["guides"]}),
    Rule(MODERATOR, "GET /moderation/guides/$guide"),
    Rule(MODERATOR, "PUT /moderation/guides/$guide", build_guide()),
    Rule(MODERATOR, "DELETE /moderation/guides/$guide"),
    # Forum
    Rule(SIGNED_IN, "GET /threads"),
    Rule(SIGNED_IN, "POST /threads", bodies.FORUM_THREAD),
    Rule(SIGNED_IN, "GET /threads/$thread"),
    Rule(UNDER_REVIEW, "GET /threads/$hidden_thread"),
    Rule(OWNER, "PUT /threads/$thread", bodies.FORUM_THREAD),
    Rule(OWNER, "DELETE /threads/$thread"),
    Rule(SIGNED_IN, "GET /threads/$peer_thread/replies"),
    Rule(UNDER_REVIEW, "GET /threads/$hidden_thread/replies"),
    Rule(SIGNED_IN, "POST /threads/$peer_thread/replies", bodies.REPLY),
    Rule(SIGNED_IN, "GET /me/replies"),
    Rule(OWNER, "PUT /replies/$reply", bodies.REPLY),
    Rule(OWNER, "DELETE /replies/$reply"),
    # Chat
    Rule(SIGNED_IN, "GET /channels"),
    Rule(SIGNED_IN, "GET /channels/$city_channel"),
    Rule(SIGNED_IN, "PUT /cities/$city/channel-membership"),
    Rule(SIGNED_IN, "DELETE /channels/$city_channel/membership"),
    Rule(OWNER, "DELETE /messages/$message"),
    # Events
    Rule(SIGNED_IN, "GET /events"),
    Rule(SIGNED_IN, "POST /events", bodies.EVENT),
    Rule(SIGNED_IN, "GET /events/$event"),
    Rule(AUTHOR, "PUT /events/$event", bodies.EVENT),
    Rule(AUTHOR_OR_MODERATOR, "POST /events/$event/cancel"),
    Rule(SIGNED_IN, "PUT /events/$peer_event/rsvp"),
    Rule(SIGNED_IN, "DELETE /events/$peer_event/rsvp"),
    # Safety and moderation
    Rule(SIGNED_IN, "POST /reports", bodies.REPORT),
    Rule(SIGNED_IN, "GET /me/blocks"),
    Rule(SIGNED_IN, "PUT /me/blocks/$peer"),
    Rule(SIGNED_IN, "DELETE /me/blocks/$blocked_member"),
    Rule(SIGNED_IN, "GET /me/suspension"),
    Rule(MODERATOR, "GET /moderation/audit-entries"),
    Rule(MODERATOR, "GET /moderation/cases"),
    Rule(MODERATOR, "GET /moderation/cases/$case"),
    Rule(MODERATOR, "GET /moderation/open-case-count"),
    Rule(MODERATOR, "PUT /moderation/posts/$post_type/$thread/visibility", bodies.HIDDEN),
    Rule(MODERATOR, "PUT /moderation/channels/$city_channel/visibility", bodies.HIDDEN),
    Rule(MODERATOR, "GET /moderation/suspensions"),
    Rule(MODERATOR, "PUT /moderation/suspensions/$member", bodies.SUSPENSION),
    Rule(MODERATOR, "DELETE /moderation/suspensions/$peer"),
    # Places
    Rule(SIGNED_IN, "GET /cities?q=Berlin"),
    Rule(SIGNED_IN, "GET /me/city"),
    Rule(SIGNED_IN, "PUT /me/city", {"cityId": BERLIN_ID}),
    Rule(SIGNED_IN, "GET /venues?cityId=$city"),
    Rule(SIGNED_IN, "GET /venues/markers?lat=52.5&lng=13.4&latSpan=1&lngSpan=1"),
    Rule(SIGNED_IN, "GET /venues/$venue"),
    Rule(SIGNED_IN, "GET /venues/$venue/reviews"),
    Rule(SIGNED_IN, "PUT /venues/$venue/review", {**bodies.REVIEW, "stars": 3}),
    Rule(SIGNED_IN, "DELETE /venues/$venue/review"),
    Rule(SIGNED_IN, "PUT /venues/$venue/closure-report", {}),
    Rule(SIGNED_IN, "POST /venue-suggestions", bodies.VENUE_SUGGESTION),
    Rule(MODERATOR, "GET /venues/closed"),
    Rule(MODERATOR, "POST /venues", bodies.NEW_VENUE),
    Rule(MODERATOR, "PUT /venues/$venue", bodies.NEW_VENUE),
    Rule(MODERATOR, "PUT /venues/$venue/closure", {"isClosed": True}),
    Rule(MODERATOR, "GET /venue-suggestions"),
    Rule(MODERATOR, "GET /venue-suggestions/count"),
    Rule(MODERATOR, "POST /venue-suggestions/$suggestion/approval", bodies.NEW_VENUE),
    Rule(MODERATOR, "DELETE /venue-suggestions/$suggestion"),
]

# The first rule of a route holds its ordinary request.
RULES_BY_ROUTE = {normalize_request_line(rule.request): rule for rule in reversed(ROUTE_RULES)}

# A socket without a valid token is not connected, so it can send no event.
REFUSED = "connection_refused"
NOT_JOINED = "not_channel_member"
CONNECTED = Access(REFUSED, OK, OK, OK, OK)
CHANNEL_MEMBER = Access(REFUSED, NOT_JOINED, OK, NOT_JOINED, NOT_JOINED)

EVENT_RULES = [
    Rule(CONNECTED, "join", {"channelId": "$city_channel"}),
    Rule(Access(REFUSED, NOT_JOINED, OK, NOT_JOINED, OK), "join", {"channelId": "$event_channel"}),
    Rule(CONNECTED, "message", {"channelId": "$city_channel", "text": "Hello"}),
    Rule(CHANNEL_MEMBER, "message", {"channelId": "$event_channel", "text": "Hello"}),
    Rule(CONNECTED, "history", {"channelId": "$city_channel"}),
    Rule(CHANNEL_MEMBER, "history", {"channelId": "$event_channel"}),
    Rule(CONNECTED, "read", {"channelId": "$city_channel", "sequence": 1}),
    Rule(CHANNEL_MEMBER, "read", {"channelId": "$event_channel", "sequence": 1}),
    Rule(CONNECTED, "report", {"targetType": "message", "targetId": "$peer_message", "reason": "spam"}),
]
