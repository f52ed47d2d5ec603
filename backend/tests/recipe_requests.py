import io

from PIL import Image

from app.content.food_table import load_food_table
from app.services.recipes.recipe_seed_service import get_library_recipe_id
from app.services.tracking.food_seed_service import get_bundled_food_id
from tests.factories import COOKED_LENTILS_ID

LIBRARY_RECIPE_TITLE = "Pasta alla Norma"
LIBRARY_RECIPE_ID = str(get_library_recipe_id("pasta-alla-norma"))


def find_food_id(**fields):
    """Return the id of the first bundled food that has these field values."""
    record = next(
        food
        for food in load_food_table()
        if all(getattr(food, name) == value for name, value in fields.items())
    )
    return str(get_bundled_food_id(record.external_id))


def build_ingredient(*, grams=100, **food_fields):
    return {"foodId": find_food_id(**food_fields), "grams": grams}


def build_recipe_body(**fields):
    """A serving weighs 250 g and has 232 kcal."""
    return {
        "title": "Weekday lentils",
        "servings": 2,
        "minutes": 15,
        "mealType": "lunch",
        "dietType": "vegan",
        "ingredients": [{"foodId": COOKED_LENTILS_ID, "grams": 400}, build_ingredient(key="water")],
        "steps": ["Heat the water.", "Add the lentils.", "Simmer for 5 minutes."],
        **fields,
    }


async def post_recipe(client, account, **fields):
    return await client.post("/recipes", json=build_recipe_body(**fields), headers=account.headers)


async def put_recipe(client, account, recipe_id, **fields):
    return await client.put(
        f"/recipes/{recipe_id}", json=build_recipe_body(**fields), headers=account.headers
    )


async def get_recipe(client, account, recipe_id):
    return await client.get(f"/recipes/{recipe_id}", headers=account.headers)


async def post_decision(client, account, recipe_id, decision, **body):
    return await client.post(
        f"/moderation/recipes/{recipe_id}/{decision}", json={"version": 1, **body}, headers=account.headers
    )


async def create_recipe(client, account, **fields):
    return (await post_recipe(client, account, **fields)).raise_for_status().json()


async def create_approved_recipe(client, author, moderator, **fields):
    recipe = await create_recipe(client, author, **fields)
    return (await post_decision(client, moderator, recipe["id"], "approve")).raise_for_status().json()


async def list_items(client, account, path="/recipes", **params):
    return (await client.get(path, params=params, headers=account.headers)).json()["items"]


def encode_picture(size=(60, 40), image_format="JPEG", mode="RGB", **options):
    output = io.BytesIO()
    Image.new(mode, size).save(output, image_format, **options)
    return output.getvalue()


def decode_picture(response):
    return Image.open(io.BytesIO(response.content))


async def post_image(client, account, content):
    return await client.post("/images", files={"file": content}, headers=account.headers)


async def upload_picture(client, account, *args, **kwargs):
    return (await post_image(client, account, encode_picture(*args, **kwargs))).json()["url"]


def list_stored_files(integrations):
    return list(integrations.media_storage.root_directory.rglob("*.webp"))
