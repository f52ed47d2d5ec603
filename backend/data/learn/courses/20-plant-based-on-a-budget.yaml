title: Plant-based on a budget
summary: The cheapest foods in the shop are already plants. Learn where the money leaks, what to cook from a bare cupboard, and how to waste less.
category: beginners
premium: true
cover:
  palette: peach
  art: [dish/tomato-and-red-lentil-soup, icon/coin]
sources: [vegan-society-b12, leftovers-safety]
lessons:
  - title: Where the money goes
    summary: Staples are cheap. Imitations are not.
    art: icon/cart
    scenes:
      - kind: comparison
        heading: Two very different baskets
        positive:
          label: Build meals on
          text: Lentils, beans, oats, rice, potatoes, cabbage, carrots and frozen vegetables.
        negative:
          label: Keep as treats
          text: Branded burgers, vegan cheese, snack bars and anything called a superfood.
      - kind: step
        heading: Read the price per kilo
        text: It is in small print on the shelf. Dried pulses more than double in weight when cooked, so they are cheaper than they look.
        art: icon/label
      - kind: step
        heading: Try another aisle
        text: Tofu, spices, tahini and big bags of lentils often cost less in the world foods section or at an Asian grocer.
        art: icon/map
      - kind: step
        heading: Buy it frozen
        text: Spinach, berries, peas and edamame come ready to use, and you take out only what you need.
        art: icon/snowflake
      - kind: point
        heading: Where not to economise
        text: Keep the B12 and the fortified milk. Plain tablets and own-brand long-life soya milk do the job, if the label checks out.
        art: icon/pill
    recap:
      - Base meals on pulses and grains
      - Compare prices per kilo
      - Never cut the B12

  - title: Dinner from the cupboard
    summary: Three meals for the day before you shop.
    art: icon/can
    scenes:
      - kind: point
        heading: Keep a small reserve
        text: Red lentils, tinned beans, tinned tomatoes, pasta, peanut butter and onions. Replace each one as you open the last.
        art: icon/basket
      - kind: dish
        heading: Tomato and red lentil soup
        text: An onion, a tin of tomatoes and some lentils. They thicken the soup and make it a meal.
      - kind: dish
        heading: Smoky cannellini beans on toast
        text: Any white bean will do, and it is a fine use for bread that is past its best.
      - kind: point
        heading: Peanut noodles
        text: Loosen two spoonfuls of peanut butter with hot water, soy sauce and vinegar. Toss with noodles and frozen peas.
        art: icon/peanuts
      - kind: point
        heading: Buy one spice a week
        text: Start with cumin, smoked paprika and curry powder. With those three, the same tin of beans makes three different dinners.
        art: icon/chilli
    recap:
      - Keep six basics in reserve
      - Learn three meals by heart
      - Let spices provide the variety

  - title: Use all that you buy
    summary: Food in the bin is the dearest food of all.
    art: food/carrot+savoy-cabbage+leek
    scenes:
      - kind: step
        heading: Plan five dinners, not seven
        text: Plans change and leftovers appear. Two open evenings give you the chance to eat what is already there.
        art: icon/memo
      - kind: step
        heading: Eat the delicate things first
        text: Leaves, herbs and mushrooms belong early in the week. Cabbage, carrots and squash will wait for you.
        art: food/spinach+mushrooms+basil
      - kind: step
        heading: Freeze the odd halves
        text: Half a tin of coconut milk, spare tomato purée, sliced bread and peeled brown bananas all freeze well.
        art: icon/snowflake
      - kind: step
        heading: Cook the stalks and leaves
        text: Peel broccoli stems and slice them into a stir-fry. Cauliflower leaves roast to a crisp in ten minutes.
        art: food/broccoli+cauliflower
      - kind: dish
        heading: Banana and oat lunchbox muffins
        text: The blacker the banana, the sweeter the muffin. These replace a week of bought snacks.
    recap:
      - Leave room for leftovers
      - Cook in order of what spoils first
      - Freeze it before it turns
