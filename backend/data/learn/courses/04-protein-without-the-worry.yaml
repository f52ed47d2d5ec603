title: Protein without the worry
summary: How much you need, why you can forget about combining foods at every meal, and what a day with plenty of protein looks like.
category: nutrition
premium: false
cover:
  palette: sky
  art: [dish/peanut-tempeh-and-brown-rice-bowl, icon/muscle]
sources: [mariotti-protein, reference-intakes, food-table]
lessons:
  - title: How much, and from where
    summary: Enough is easier than people think.
    art: food/firm-tofu+chickpeas-cooked+edamame
    scenes:
      - kind: figure
        figure: 46–56 g
        heading: The daily reference intake
        text: That is 46 g for a woman and 56 g for a man of average size. A bigger body needs more.
        art: icon/target
      - kind: point
        heading: Why Sorrel’s target is higher
        text: Sorrel gives protein a fifth of your calories. That is a generous goal, so just missing it is not a deficiency.
        art: icon/chart
      - kind: chart
        heading: Protein in one portion
        text: Build each meal around one of these.
        nutrient: protein
        bars:
          - {label: 'Seitan, 100 g', food: seitan, grams: 100}
          - {label: 'Tempeh, 100 g', food: tempeh, grams: 100}
          - {label: 'Cooked lentils, 200 g', food: lentils-cooked, grams: 200}
          - {label: 'Firm tofu, 150 g', food: firm-tofu, grams: 150}
      - kind: chart
        heading: The extras add up
        text: You may not think of these as protein foods at all.
        nutrient: protein
        bars:
          - {label: 'Cooked pasta, 200 g', food: pasta-cooked, grams: 200}
          - {label: 'Wholemeal bread, 2 slices', food: wholemeal-bread, grams: 70}
          - {label: 'Peanut butter, 30 g', food: peanut-butter, grams: 30}
          - {label: 'Peas, 80 g', food: peas, grams: 80}
      - kind: point
        heading: What the research says
        text: A 2019 review found that pulses, nuts and seeds are enough to meet adults’ needs. Older people have to plan with more care.
        art: icon/books
    recap:
      - Put one protein food in every meal
      - Bread, pasta and peas count too
      - Take extra care in later life

  - title: The combining myth
    summary: Rice and beans don’t have to share a plate.
    art: dish/black-bean-mango-and-lime-rice-bowl
    scenes:
      - kind: point
        heading: Plants have all nine
        text: Nine amino acids must come from food. Plant foods contain every one of them, only in differing proportions.
        art: icon/seedling
      - kind: point
        heading: Lysine is the one to watch
        text: Grains are low in lysine. That matters if you live on toast and pasta, and hardly at all once you add pulses.
        art: icon/grain
      - kind: chart
        heading: Lysine in 200 g, cooked
        text: Pulses and soya make up what grains lack.
        nutrient: lysine
        bars:
          - {label: Edamame, food: edamame, grams: 200}
          - {label: Lentils, food: lentils-cooked, grams: 200}
          - {label: Quinoa, food: quinoa-cooked, grams: 200}
          - {label: Pasta, food: pasta-cooked, grams: 200}
          - {label: White rice, food: white-rice-cooked, grams: 200}
      - kind: comparison
        heading: What is worth your effort?
        positive:
          label: Worth doing
          text: Eating beans, lentils or soya every day, and eating enough food overall.
        negative:
          label: No need
          text: Pairing foods at each meal, or hunting for “complete” proteins.
      - kind: point
        heading: A note on seitan
        text: It is rich in protein, but that protein is wheat. Enjoy it in turn with tofu and beans, not instead of them.
        art: food/seitan+chickpeas-cooked
    recap:
      - Variety over the day is enough
      - Pulses and soya supply lysine
      - Don’t rely on wheat alone

  - title: Build a high-protein day
    summary: About 70 g from three ordinary meals.
    art: dish/green-goddess-edamame-bowl
    scenes:
      - kind: figure
        figure: 18 g
        heading: Breakfast
        text: Cook 50 g of oats in 250 ml of soya milk and stir in 20 g of peanut butter. Almond milk would lose you over 5 g.
        art: icon/bowl
      - kind: figure
        figure: 22 g
        heading: Lunch
        text: A soup holding 150 g of cooked lentils, with two slices of wholemeal bread. The bread alone gives nearly 9 g.
        art: icon/bread
      - kind: figure
        figure: 30 g
        heading: Dinner
        text: Stir-fry 100 g of tempeh with 150 g of broccoli, and serve it over 200 g of cooked brown rice.
        art: food/tempeh+broccoli
      - kind: dish
        heading: Chilli and lime roasted edamame
        text: Want more? A snack made from 100 g of edamame adds another 12 g.
      - kind: point
        heading: Do you need a powder?
        text: Usually not. It is a convenience for small appetites or heavy training, when eating more is the hard part.
        art: icon/spoon
    recap:
      - Fix breakfast first
      - Use soya milk and soya yogurt
      - Let snacks do some of the work
