title: Beans and lentils from scratch
summary: Which lentil does what, how to cook dried beans safely until they are creamy, and three ways to make a tin taste slow-cooked.
category: cooking
premium: true
cover:
  palette: peach
  art: [dish/chana-masala, icon/beans]
sources: [bean-safety, food-table]
lessons:
  - title: Know your lentils
    summary: Some melt and some hold. None needs soaking.
    art: dish/tomato-and-red-lentil-soup
    scenes:
      - kind: comparison
        heading: Will it hold its shape?
        positive:
          label: Green, brown and black
          text: They keep their skins, so they suit salads, pies and ragù.
        negative:
          label: Red and yellow
          text: Split and skinned, they collapse. That is just right for dal and soup.
      - kind: chart
        heading: Rough simmering times
        text: Start tasting five minutes early.
        unit: min
        bars:
          - {label: Yellow split peas, value: 50}
          - {label: Green or brown lentils, value: 30}
          - {label: Puy or black lentils, value: 25}
          - {label: Red lentils, value: 15}
      - kind: step
        heading: Rinse, then simmer gently
        text: Pick out any grit and cover with three times their volume of water. A fierce boil throughout will burst the skins.
        art: icon/droplet
      - kind: step
        heading: Add sour things late
        text: Tomatoes, lemon and vinegar slow the softening. For a salad, dress the lentils once tender, while they’re still warm.
        art: icon/lemon
      - kind: dish
        heading: Dal palak
        text: Here you want collapse. Dal thickens as it stands, so loosen leftovers with water.
    recap:
      - Red for soup, green for salad
      - No soaking needed
      - Acid goes in once they soften

  - title: A pot of dried beans
    summary: One safety rule, then mostly waiting.
    art: food/kidney-beans-cooked+cannellini-beans-cooked+pinto-beans-cooked
    scenes:
      - kind: step
        heading: Soak them overnight
        text: Use a big bowl, as they double in size. A spoonful of salt in the water helps the skins soften. Drain and rinse.
        art: icon/droplet
      - kind: step
        heading: Boil hard for ten minutes
        text: Raw beans, above all kidney beans, contain a lectin that causes vomiting. At least ten minutes at a full boil destroys it.
        art: icon/fire
      - kind: point
        heading: Slow cookers aren’t enough
        text: They may never get hot enough. Boil soaked beans on the hob first. Tinned beans are cooked already and are safe.
        art: icon/warning
      - kind: step
        heading: Simmer until creamy
        text: Allow 45 to 90 minutes, with an onion and a bay leaf. Taste five beans. If any one is chalky, keep going.
        art: icon/timer
      - kind: step
        heading: Freeze in tin-sized tubs
        text: About 240 g of cooked beans replaces a drained tin. Cover them with their broth so that they don’t dry out.
        art: icon/snowflake
    recap:
      - Soak, drain and use fresh water
      - Always boil hard for ten minutes
      - Test five beans, not one

  - title: Make a tin taste great
    summary: Braise them, roast them or smash them.
    art: icon/can
    scenes:
      - kind: point
        heading: Braise for ten minutes
        text: Sizzle garlic and rosemary in olive oil. Add the beans and a mug of stock, then crush a few to thicken the broth.
        art: icon/garlic
      - kind: dish
        heading: Brothy beans with rosemary and garlic toast
        text: Add dark greens and something to mop the bowl, and that braise is dinner.
      - kind: point
        heading: Roast until they rattle
        text: Dry chickpeas well, oil them lightly and give them 30 minutes at 200°C (400°F). Spice them afterwards so nothing burns.
        art: food/roasted-chickpeas
      - kind: point
        heading: Smash with a fork
        text: Mash white beans roughly with something rich, something sharp and something crunchy. Try avocado, lemon and radish.
        art: food/cannellini-beans-cooked+avocado
      - kind: point
        heading: Keep the liquid?
        text: Rinse it away for salads, or to cut the salt. Keep it for stews, where its starch gives the sauce body.
        art: icon/jar
    recap:
      - Crush a few beans to thicken a sauce
      - Dry chickpeas well before roasting
      - Always finish with something sharp
