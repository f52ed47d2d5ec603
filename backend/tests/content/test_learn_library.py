import re

from app.content.covers import render_piece
from app.content.learn import LEARN_DIRECTORY, picture_layouts
from app.content.learn.library import load_courses, load_guides
from app.content.learn.video import draw_scene
from app.models.learn import LearnCategory
from app.services.learn.guide_service import list_broken_links
from app.services.learn.learn_catalogue_service import list_linked_recipes

COURSES = load_courses()
GUIDES = load_guides()
SCRIPTS = [course.build_script(lesson) for course in COURSES for lesson in course.lessons]


def list_art_names(kind):
    references = [
        *(scene.art for script in SCRIPTS for scene in script.scenes if hasattr(scene, "art")),
        *(reference for record in [*COURSES, *GUIDES] for reference in record.cover.art),
    ]
    return {
        name
        for reference in references
        if reference.startswith(f"{kind}/")
        for name in reference.removeprefix(f"{kind}/").split("+")
    }


def test_library_has_more_than_twenty_courses_of_three_lessons():
    assert sum(len(course.lessons) >= 3 for course in COURSES) > 20


def test_library_has_twenty_guides():
    assert len(GUIDES) >= 20


def test_every_category_has_a_free_course():
    assert {course.category for course in COURSES if not course.premium} == set(LearnCategory)


def test_every_lesson_lasts_one_to_three_minutes():
    assert [script.scenes[0].heading for script in SCRIPTS if not 60 <= script.seconds <= 180] == []


def test_health_content_cites_sources():
    health_records = [
        record for record in [*COURSES, *GUIDES] if record.category in ("nutrition", "alternative")
    ]

    assert [record.slug for record in health_records if not record.sources] == []


def test_guides_link_only_to_recipes_and_nutrients():
    schemes = {scheme for guide in GUIDES for scheme in re.findall(r"\]\(([^:)]*)", guide.body)}

    assert schemes == {"recipe", "nutrient"}


async def test_every_guide_link_resolves(session):
    assert await list_broken_links(session, "\n".join(guide.body for guide in GUIDES)) == []


async def test_every_dish_is_a_library_recipe(session):
    slugs = list_art_names("dish") | {slug for script in SCRIPTS for slug in script.list_recipe_slugs()}

    assert {recipe.slug for recipe in await list_linked_recipes(session, list(slugs))} == slugs


def test_icon_files_are_exactly_those_in_use():
    assert {path.stem for path in LEARN_DIRECTORY.glob("icons/*.webp")} == list_art_names("icon")


def test_every_plated_food_has_a_shape():
    assert all(render_piece(food_key, 16).getbbox() for food_key in list_art_names("food"))


def test_text_fits_every_scene(monkeypatch):
    monkeypatch.setattr(picture_layouts, "draw_artwork", lambda *_arguments: None)

    # A layout raises ValueError when its text overflows.
    assert all(draw_scene(script, scene) for script in SCRIPTS for scene in script.scenes[1:-1])
