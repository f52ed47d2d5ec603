title: Creamy without dairy
summary: Make cream from cashews, a white sauce that never goes lumpy, and puddings that nobody guesses are tofu.
category: cooking
premium: true
cover:
  palette: lavender
  art: [dish/creamy-butter-beans-with-spinach-and-lemon, icon/coconut]
sources: []
lessons:
  - title: Cashew cream
    summary: One method gives you pouring cream, soured cream and a spread.
    art: food/cashews
    scenes:
      - kind: step
        heading: Soak plain cashews
        text: Cover them with boiling water for 30 minutes, then drain. Roasted ones will only ever taste of nut butter.
        art: food/cashews
      - kind: step
        heading: Choose your thickness
        text: For 100 g of nuts, use 60 ml of water for a spread, 120 ml for thick cream or 200 ml for pouring.
        art: icon/droplet
      - kind: step
        heading: Blend past the grainy stage
        text: Give it two full minutes, scraping down the sides. Rub a drop between your fingers. It should feel perfectly smooth.
        art: icon/timer
      - kind: dish
        heading: Cashew and chive spread
        text: The thick version. Lemon and salt supply the tang that makes it taste like soft cheese.
      - kind: point
        heading: Need it nut-free?
        text: Soaked sunflower seeds work the same way. For soups, a tin of white beans blends just as smoothly and costs less.
        art: food/sunflower-seeds+cannellini-beans-cooked
    recap:
      - Soak, drain and blend well
      - Water sets the thickness
      - Lemon and salt make it savoury

  - title: A reliable white sauce
    summary: The base for lasagne, pies and macaroni.
    art: dish/cauliflower-and-tofu-gratin
    scenes:
      - kind: comparison
        heading: Begin with the right milk
        positive:
          label: Use
          text: Unsweetened soya for body, or oat for a milder, slightly sweeter sauce.
        negative:
          label: Avoid
          text: Anything with vanilla or sugar. Rice milk is too thin.
      - kind: step
        heading: Cook the flour
        text: Stir 40 g of plain flour into 40 g of oil or vegan butter. Let it bubble gently for two minutes without colouring.
        art: icon/butter
      - kind: step
        heading: Add 500 ml of milk, slowly
        text: Whisk in a splash at a time until it loosens, then pour in the rest. Simmer for five minutes, stirring into the corners.
        art: icon/milk
      - kind: step
        heading: Season it generously
        text: Add salt, pepper and nutmeg. For a cheesy version, whisk in four tablespoons of nutritional yeast and a little mustard.
        art: icon/salt
      - kind: point
        heading: If it goes wrong
        text: Lumps vanish with a stick blender. If it is too thick, add milk. If it is too thin, remember that it thickens as it cools.
        art: icon/bowl
    recap:
      - Always use unsweetened milk
      - Equal weights of fat and flour
      - Yeast flakes and mustard taste cheesy

  - title: Three creamy puddings
    summary: Tofu, bananas and coconut each have a trick.
    art: dish/avocado-chocolate-pots
    scenes:
      - kind: dish
        heading: Silken tofu chocolate mousse
        text: Blend silken tofu with melted dark chocolate and chill it. The chocolate does the setting.
      - kind: point
        heading: Take the chill off the tofu
        text: Straight from the fridge, it hardens melted chocolate into specks. Let it stand while the chocolate melts.
        art: icon/thermometer
      - kind: dish
        heading: Banana nice cream
        text: Freeze ripe bananas in slices, then blend. They turn to crumbs first, and suddenly to soft ice cream.
      - kind: point
        heading: Whip coconut cream
        text: Chill a full-fat tin overnight and whisk only the solid top. It is high in saturated fat, so use it by the spoonful.
        art: icon/coconut
      - kind: point
        heading: Season sweet things too
        text: Cold dulls flavour. Add vanilla and a pinch of salt, and make the mixture a touch sweeter than seems right.
        art: icon/salt
    recap:
      - Silken tofu makes a quick mousse
      - Frozen banana blends into ice cream
      - Only full-fat coconut milk whips
