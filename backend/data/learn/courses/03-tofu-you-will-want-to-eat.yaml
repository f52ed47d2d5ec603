title: Tofu you’ll want to eat
summary: Bland, wet tofu is a technique problem. Buy the right block, get it properly crisp, and make a scramble worth getting up for.
category: cooking
premium: false
cover:
  palette: peach
  art: [dish/crispy-tofu-and-quinoa-bowl, icon/fire]
sources: [food-table]
lessons:
  - title: Pick the right block
    summary: Most tofu disasters begin in the shop.
    art: food/firm-tofu+smoked-tofu
    scenes:
      - kind: point
        heading: It’s made like fresh cheese
        text: Soya milk is curdled and usually pressed. The more water comes out, the firmer and chewier the block.
        art: food/edamame+soya-beans-cooked
      - kind: comparison
        heading: Which one goes in the pan?
        positive:
          label: Firm or extra-firm
          text: Holds its shape. Fry it, bake it, skewer it or crumble it.
        negative:
          label: Silken
          text: Breaks like custard. Blend it into sauces and puddings, or slip it into soup.
      - kind: chart
        heading: Protein in 100 g
        text: Less water leaves more protein in each bite.
        nutrient: protein
        bars:
          - {label: 'Very firm, calcium-set', food: calcium-set-tofu, grams: 100}
          - {label: Smoked, food: smoked-tofu, grams: 100}
          - {label: Firm, food: firm-tofu, grams: 100}
          - {label: Silken, food: silken-tofu, grams: 100}
      - kind: dish
        heading: Smoked tofu and beetroot sandwich
        text: Nervous? Start with smoked tofu. It is seasoned already and slices straight from the pack.
      - kind: point
        heading: Freeze it for more chew
        text: Ice opens tiny pockets in firm tofu. Thaw it in the fridge, squeeze it out, and it soaks up sauce like a sponge.
        art: icon/snowflake
    recap:
      - Firm for the pan, silken for the blender
      - Smoked tofu is ready to eat
      - Freezing makes it chewy

  - title: Crisp it every time
    summary: Dry it, dust it and leave it alone.
    art: dish/sesame-tofu-and-broccoli-tray-bake
    scenes:
      - kind: step
        heading: Get the surface dry
        text: Wrap a firm block in a clean tea towel and rest a heavy pan on it for 15 minutes. Wet tofu steams instead of browning.
        art: icon/droplet
      - kind: step
        heading: Tear, season and dust
        text: Rough edges crisp best. Toss bite-sized pieces with a tablespoon of soy sauce, then two of cornflour.
        art: food/firm-tofu
      - kind: step
        heading: Fry without fiddling
        text: Use hot oil and leave gaps. Wait three or four minutes before turning. When a side is ready, it lets go of the pan.
        art: icon/fire
      - kind: step
        heading: Add the sauce last
        text: Toss it through for the final 30 seconds and serve at once. Simmering softens the crust you have just made.
        art: icon/spoon
      - kind: dish
        heading: Crispy tofu and quinoa bowl
        text: Practise on this one. Cornflour makes the crust, and lemon and tahini make the dressing.
    recap:
      - A dry surface browns
      - Cornflour makes the crust
      - Sauce goes on at the very end

  - title: A proper scramble
    summary: Soft, savoury and on the table in a quarter of an hour.
    art: dish/mushroom-and-thyme-tofu-scramble
    scenes:
      - kind: step
        heading: Cook the vegetables first
        text: Tomatoes and mushrooms give off water. Let it bubble away before the tofu goes anywhere near the pan.
        art: food/cherry-tomatoes+mushrooms
      - kind: step
        heading: Crumble it coarsely
        text: Allow half a block each, and don’t press it. Leave some large curds, because stirring will break them further.
        art: food/firm-tofu
      - kind: step
        heading: Season in layers
        text: A pinch of turmeric is enough for colour, as more turns bitter. Nutritional yeast and salt bring the flavour.
        art: icon/salt
      - kind: step
        heading: Finish it soft
        text: Add a splash of unsweetened soya milk. Off the heat, a pinch of black salt, kala namak, gives a real eggy aroma.
        art: icon/milk
      - kind: dish
        heading: Spinach and tomato tofu scramble
        text: The basic method with a handful of spinach. Have the toast ready before you start.
    recap:
      - Unpressed tofu stays tender
      - Go lightly with turmeric
      - Add black salt off the heat
