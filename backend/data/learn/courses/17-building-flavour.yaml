title: Deep flavour without meat
summary: Brown things properly, keep a shelf of savoury ingredients, and learn to taste a dull dish and know what it is missing.
category: cooking
premium: true
cover:
  palette: rose
  art: [dish/miso-mushroom-and-barley-bowl, icon/garlic]
sources: [food-table]
lessons:
  - title: Brown it properly
    summary: Colour is flavour, and water is its enemy.
    art: dish/balsamic-mushroom-and-lentil-tray-bake
    scenes:
      - kind: point
        heading: Why pale food tastes flat
        text: Roasted, savoury flavours form quickly only above the boiling point of water. While a surface is wet, it can’t get there.
        art: icon/fire
      - kind: step
        heading: Give mushrooms room
        text: Lay them in one layer in a wide, hot pan. Let their water boil off, and keep going until the sizzle sharpens and they brown.
        art: food/chestnut-mushrooms
      - kind: step
        heading: Fry the tomato purée
        text: Stir it in the oil for two minutes before any liquid goes in. It darkens to brick red and loses its tinny edge.
        art: icon/can
      - kind: step
        heading: Scrape up the brown bits
        text: Add a splash of stock or wine and loosen whatever has stuck. Brown is the start of your sauce. Black means start again.
        art: icon/spoon
      - kind: dish
        heading: Pressed oyster mushrooms with pea puree
        text: Weighing mushrooms down puts more of them against the hot metal.
    recap:
      - Dry food, hot pan, one layer
      - Cook tomato purée until it darkens
      - Turn what sticks into sauce

  - title: Stock a savoury shelf
    summary: Small spoonfuls that taste like long cooking.
    art: icon/jar
    scenes:
      - kind: point
        heading: Umami isn’t only in meat
        text: That deep savoury taste comes largely from glutamate. Ripe tomatoes, mushrooms and fermented soya are full of it.
        art: food/tomato+shiitake-mushrooms
      - kind: point
        heading: Use two sources together
        text: Dried mushrooms multiply the effect of soy sauce or tomato. Add their soaking water too, leaving the grit behind.
        art: food/dried-shiitake
      - kind: point
        heading: Match it to the dish
        text: Yeast extract suits gravy and pies. Nutritional yeast suits creamy sauces. Stir miso into soups at the end.
        art: icon/spoon
      - kind: chart
        heading: Mind the salt they bring
        text: Sodium in each. Add these first and salt afterwards.
        nutrient: sodium
        bars:
          - {label: 'Soy sauce, 1 tbsp', food: soy-sauce, grams: 16}
          - {label: 'Miso, 1 tbsp', food: miso, grams: 17}
          - {label: 'Yeast extract, 1 tsp', food: yeast-extract, grams: 6}
          - {label: 'Nutritional yeast, 1 tbsp', food: fortified-nutritional-yeast, grams: 5}
      - kind: dish
        heading: Miso mushroom and barley bowl
        text: Miso and mushrooms together taste meatier than either does alone.
    recap:
      - Pair two savoury ingredients
      - Add miso late
      - Taste before you add salt

  - title: Rescue a dull dish
    summary: Taste, change one thing, and taste again.
    art: icon/lemon
    scenes:
      - kind: step
        heading: Experiment on a spoonful
        text: Ladle a little into a cup and try your idea there. If it is wrong, you haven’t spoiled the whole pot.
        art: icon/spoon
      - kind: step
        heading: Flat? Try acid
        text: If it is salty enough and still dull, add lemon or vinegar by the teaspoon. Beans and lentils nearly always want some.
        art: icon/lemon
      - kind: step
        heading: Thin or harsh? Add fat
        text: Meat brings its own fat, and vegetables don’t. Olive oil, tahini or coconut milk rounds off sharpness and chilli heat.
        art: icon/olive
      - kind: step
        heading: Dusty spices? Fry some more
        text: Sizzle cumin and garlic in a little oil for 30 seconds and pour it over. Indian cooks call this a tarka.
        art: icon/chilli
      - kind: step
        heading: All one texture? Top it
        text: Toasted nuts, fried breadcrumbs, raw onion or a handful of herbs keep the last mouthful as interesting as the first.
        art: food/coriander+peanuts+spring-onion
    recap:
      - Check salt, then acid, then fat
      - Wake spices up in hot oil
      - Finish with crunch
