title: The balanced plate
summary: A way to put meals together without weighing anything, a short daily checklist, and how to adjust both for your appetite and goal.
category: beginners
premium: true
cover:
  palette: sky
  art: [dish/rainbow-bowl-with-carrot-ginger-dressing, icon/plate]
sources: [nhs-vegan-diet, vegan-society-b12, vegan-society-omega-3, reference-intakes, food-table]
lessons:
  - title: Four parts of a meal
    summary: A pattern that fits bowls, wraps and stews alike.
    art: dish/beetroot-lentil-and-buckwheat-bowl
    scenes:
      - kind: step
        heading: Choose the protein first
        text: Give a quarter of the plate to beans, lentils, tofu or tempeh. It is the part that new vegetarians most often leave out.
        art: food/firm-tofu+chickpeas-cooked
      - kind: step
        heading: Add a starch
        text: Another quarter goes to potatoes, rice, pasta or bread. Whole grains bring extra fibre, iron and zinc.
        art: food/sweet-potato+wholewheat-pasta-cooked
      - kind: step
        heading: Fill up with vegetables
        text: Aim for one green and one of another colour. Frozen and tinned ones count just as well as fresh.
        art: food/broccoli+red-pepper+carrot
      - kind: step
        heading: Finish with some fat
        text: Nuts, seeds, avocado or a good dressing carry flavour, and turn a heap of vegetables into a satisfying meal.
        art: food/avocado+walnuts
      - kind: dish
        heading: Sweet potato and chickpea bowl with tahini
        text: Spot the parts. Chickpeas are the protein, sweet potato the starch and tahini the fat.
    recap:
      - Start by asking where the protein is
      - Add a starch and two vegetables
      - Don’t skip the dressing

  - title: The daily checklist
    summary: Five small habits cover the usual gaps.
    art: icon/memo
    scenes:
      - kind: step
        heading: Pulses or soya, most meals
        text: They supply protein, iron and zinc together. Hummus, baked beans and a glass of soya milk all qualify.
        art: icon/beans
      - kind: step
        heading: Calcium, at least twice
        text: Fortified milk or yogurt and calcium-set tofu are the dependable sources. Kale and pak choi add to them.
        art: icon/milk
      - kind: step
        heading: Something rich in vitamin C
        text: Fruit, peppers or broccoli with a meal will help you absorb the iron in that meal.
        art: food/orange+strawberries+kiwi
      - kind: step
        heading: A spoonful of seeds
        text: A tablespoon of chia or ground flaxseed covers the essential omega-3. So does a small handful of walnuts.
        art: icon/spoon
      - kind: step
        heading: What food may not cover
        text: Vegans need a reliable source of B12 and of iodine. In a dark winter, everyone should think about vitamin D.
        art: icon/pill
    recap:
      - Pulses, calcium and vitamin C
      - One spoonful of flax or chia
      - B12, iodine and winter vitamin D

  - title: Eating more, or less
    summary: Keep the pattern and change the proportions.
    art: icon/scale
    scenes:
      - kind: chart
        heading: Calories in 100 g
        text: Plant foods run from very light to very rich.
        nutrient: kcal
        bars:
          - {label: Peanut butter, food: peanut-butter, grams: 100}
          - {label: Wholemeal bread, food: wholemeal-bread, grams: 100}
          - {label: Cooked lentils, food: lentils-cooked, grams: 100}
          - {label: Firm tofu, food: firm-tofu, grams: 100}
          - {label: Cooked broccoli, food: broccoli-cooked, grams: 100}
      - kind: point
        heading: To lose weight
        text: Keep the protein, add more vegetables and measure the oil. A single tablespoon has about 120 kcal.
        art: food/courgette+tomato+mushrooms
      - kind: point
        heading: To gain, or stop losing
        text: Shrink the salad, which fills you too soon. Add nut butter, dried fruit and larger helpings of rice or pasta.
        art: icon/peanuts
      - kind: dish
        heading: Peanut butter and cocoa breakfast shake
        text: When your appetite is small, it is easier to drink some of your energy.
      - kind: point
        heading: Hold the numbers lightly
        text: Look at trends over weeks. If logging makes you anxious about food, take a break from it and talk to someone you trust.
        art: icon/heart
    recap:
      - Oils and nuts move calories the most
      - Keep the protein, whatever your goal
      - Judge by weeks, not days
