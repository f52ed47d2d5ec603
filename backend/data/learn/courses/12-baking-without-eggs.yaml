title: Baking without eggs
summary: No single ingredient replaces an egg. Work out whether it was binding, lifting or foaming, and the right swap follows.
category: cooking
premium: true
cover:
  palette: butter
  art: [dish/banana-oat-blender-pancakes, icon/cupcake]
sources: []
lessons:
  - title: Binding and moisture
    summary: For cookies, brownies and loaf cakes.
    art: dish/banana-and-oat-cookies
    scenes:
      - kind: point
        heading: Count the eggs first
        text: A recipe with one or two converts well. With three or more, eggs are the structure, so find a recipe written without them.
        art: icon/egg
      - kind: figure
        figure: 1 + 3
        heading: Make a flax egg
        text: Stir one tablespoon of ground flaxseed into three of water and wait ten minutes. The gel holds cookies together.
        art: icon/spoon
      - kind: figure
        figure: 60 g
        heading: Or use fruit for each egg
        text: Mashed banana or apple purée keeps a bake moist. Banana brings its flavour along. Soya yogurt is the neutral choice.
        art: icon/banana
      - kind: comparison
        heading: What these swaps can do
        positive:
          label: Good for
          text: Anything chewy, fudgy or dense, such as cookies, brownies and tea loaves.
        negative:
          label: No good for
          text: Airy sponges. They add no lift, and too much makes the middle gummy.
      - kind: dish
        heading: Black bean brownies
        text: Ground flaxseed does the binding here. Let them cool completely before you cut them.
    recap:
      - Convert recipes with one or two eggs
      - Flax binds and fruit moistens
      - Cool egg-free bakes before slicing

  - title: Getting a good rise
    summary: Bubbles come from chemistry, so move quickly.
    art: dish/raspberry-protein-muffins
    scenes:
      - kind: step
        heading: Heat the oven first
        text: Line the tin too. The bubbles begin as soon as wet meets dry, and there is no egg to hold them while you get ready.
        art: icon/fire
      - kind: step
        heading: Sour the milk
        text: Stir a tablespoon of cider vinegar into 250 ml of soya milk. In five minutes it thickens, much like buttermilk.
        art: icon/milk
      - kind: step
        heading: Add bicarbonate of soda
        text: Half a teaspoon reacts with that much sour milk. Whisk it into the flour with the baking powder. More tastes soapy.
        art: icon/bubbles
      - kind: step
        heading: Stop mixing early
        text: Fold only until the dry flour disappears. Small lumps bake out, while beating makes the crumb tough.
        art: icon/bowl
      - kind: point
        heading: Sunk in the middle?
        text: Suspect too much raising agent or an oven opened early. Flat all over? Your baking powder should fizz in hot water.
        art: icon/magnifier
    recap:
      - Acid and bicarbonate give the lift
      - Mix briefly and bake at once
      - Measure raising agents level

  - title: Whipping aquafaba
    summary: The liquid in a chickpea tin makes meringue.
    art: food/chickpeas-cooked
    scenes:
      - kind: figure
        figure: 2 tbsp
        heading: Replaces one egg white
        text: Use unsalted chickpeas. If the liquid is watery, simmer it until it is as thick as egg white, then chill it.
        art: icon/can
      - kind: step
        heading: Start with a spotless bowl
        text: Any grease flattens the foam. Add a quarter teaspoon of cream of tartar to 120 ml of aquafaba to steady it.
        art: icon/bowl
      - kind: step
        heading: Whisk for longer than you’d think
        text: Allow up to ten minutes with an electric whisk. At stiff peaks, add 150 g of caster sugar a spoonful at a time.
        art: icon/timer
      - kind: step
        heading: Dry them low and slow
        text: Give small meringues two hours at 100°C (210°F), and leave them to cool in the oven. A hot oven melts them.
        art: icon/thermometer
      - kind: dish
        heading: Smoky roasted chickpeas
        text: And the chickpeas left in the sieve? Turn the oven up once the meringues are out.
    recap:
      - Thick, cold liquid whips best
      - Keep all fat away from the foam
      - Bake low and store airtight
