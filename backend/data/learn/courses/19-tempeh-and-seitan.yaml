title: Tempeh, seitan and soya mince
summary: Three proteins with real chew. Take the bitterness out of tempeh, make tender seitan at home, and turn dry soya mince into a rich ragù.
category: cooking
premium: true
cover:
  palette: sky
  art: [dish/seitan-and-charred-broccoli-bowl, icon/knife]
sources: [food-table]
lessons:
  - title: Tempeh without bitterness
    summary: Steam it, brown it, then glaze it.
    art: food/tempeh
    scenes:
      - kind: point
        heading: A cake of whole soya beans
        text: A white culture knits them together. Small grey or black patches are normal. Slime, pink spots or a smell of ammonia are not.
        art: food/tempeh+soya-beans-cooked
      - kind: step
        heading: Steam for ten minutes
        text: Or simmer it in a shallow pan. This softens the bitter edge and helps the slices take up seasoning.
        art: icon/droplet
      - kind: step
        heading: Slice thinly and fry
        text: Cut it about as thick as a pencil, or thinner for rashers. Give each side three minutes in oil, until deep gold.
        art: icon/knife
      - kind: step
        heading: Glaze in the pan
        text: Pour in two parts soy sauce to one of maple syrup, with smoked paprika. It turns sticky within a minute.
        art: icon/spoon
      - kind: dish
        heading: Maple tempeh rashers with tomatoes and mushrooms
        text: That glaze, at breakfast. Any spare rashers belong in a sandwich.
    recap:
      - Steaming tames the bitterness
      - Thin slices give more crust
      - Sweet glazes go in last

  - title: Seitan from scratch
    summary: A simple dough that must never boil.
    art: dish/seitan-steaks-with-peppercorn-sauce
    scenes:
      - kind: point
        heading: It’s made of wheat protein
        text: Buy vital wheat gluten, as ordinary flour won’t do here. Seitan is unsuitable for anyone with coeliac disease.
        art: icon/grain
      - kind: step
        heading: Season and soften the dough
        text: Flavour can’t get in later, so add it now. Blended tofu or mashed beans keep the gluten from turning to rubber.
        art: icon/bowl
      - kind: step
        heading: Knead for two minutes
        text: Longer kneading makes it chewier. Rest it for ten minutes, then press it into thin cutlets. They swell as they cook.
        art: icon/timer
      - kind: step
        heading: Steam, or barely simmer
        text: Allow about 30 minutes. A rolling boil makes it spongy. Let it cool and firm up before you fry it.
        art: icon/bubbles
      - kind: dish
        heading: Homemade seitan cutlets with green beans
        text: A good first batch, with silken tofu in the dough to keep it tender.
    recap:
      - Season the dough itself
      - Keep the heat gentle
      - Cool it first, then brown it

  - title: Soya mince that tastes good
    summary: Cheap, quick and completely blank.
    art: dish/crispy-soy-mince-lettuce-cups
    scenes:
      - kind: point
        heading: Also sold as TVP
        text: Textured vegetable protein is soya flour with the oil removed. It keeps for months, and needs both flavour and fat put back.
        art: food/soya-mince-dry
      - kind: step
        heading: Soak it in something tasty
        text: Allow 35 g a person. Just cover it with hot stock and a dash of soy sauce, and leave it for ten minutes.
        art: icon/droplet
      - kind: step
        heading: Squeeze, then fry
        text: Press out the spare liquid and keep it. Fry the mince in a generous spoonful of oil until the edges catch.
        art: icon/fire
      - kind: step
        heading: Build the sauce around it
        text: Add tomato purée and spices, then the saved liquid. A few chopped walnuts or mushrooms vary the texture.
        art: icon/can
      - kind: dish
        heading: Jacket potatoes with soy mince and gravy
        text: Proper comfort food, and most of it comes from the cupboard.
    recap:
      - Soak in stock, not plain water
      - Brown it before the sauce goes in
      - Don’t be shy with the oil
