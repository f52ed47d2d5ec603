title: Iron that you absorb
summary: Plants hold plenty of iron. The skill is in absorbing it, which depends on what else is on the plate and in your cup.
category: nutrition
premium: true
cover:
  palette: rose
  art: [dish/beetroot-orange-and-lentil-salad, icon/blood]
sources: [mja-iron, phytate-iron, siegenberg-vitamin-c, veganhealth-iron, reference-intakes, food-table]
lessons:
  - title: Where the iron is
    summary: Think lentils before you think spinach.
    art: dish/dal-palak
    scenes:
      - kind: point
        heading: Iron carries oxygen
        text: It sits at the heart of haemoglobin in your red blood cells. You recycle most of it, and food replaces what you lose.
        art: icon/blood
      - kind: chart
        heading: Daily reference intake
        text: Periods are the reason for the gap.
        unit: mg
        bars:
          - {label: 'Women, 19 to 50', value: 18}
          - {label: Women over 50, value: 8}
          - {label: Men, value: 8}
      - kind: chart
        heading: Iron in one portion
        text: Pulses win because you eat them by the bowlful.
        nutrient: iron
        bars:
          - {label: 'Cooked lentils, 200 g', food: lentils-cooked, grams: 200}
          - {label: 'Cooked chickpeas, 200 g', food: chickpeas-cooked, grams: 200}
          - {label: 'Cooked spinach, 80 g', food: spinach-cooked, grams: 80}
          - {label: 'Pumpkin seeds, 30 g', food: pumpkin-seeds, grams: 30}
          - {label: 'Oats, 50 g', food: rolled-oats, grams: 50}
      - kind: point
        heading: Your gut adjusts
        text: Plant iron is harder to absorb than the iron in meat. But when your stores are low, you take up a larger share.
        art: icon/scale
      - kind: point
        heading: The reassuring part
        text: Vegetarians tend to store less iron. But on a varied diet, a 2012 review found them at no greater risk of anaemia from it.
        art: icon/books
    recap:
      - Needs are highest if you have periods
      - Eat pulses every day
      - Seeds and whole grains top you up

  - title: Help it in
    summary: Vitamin C opens the door. Tea holds it shut.
    art: icon/lemon
    scenes:
      - kind: point
        heading: Phytate holds iron back
        text: This compound in grains and pulses binds iron. In one study it cut absorption by 18 to 82 per cent, depending on the dose.
        art: icon/grain
      - kind: figure
        figure: 50 mg
        heading: Vitamin C pushes back
        text: Aim for this much in the same meal. In another study 30 mg offset the phytate, and meals rich in tannin needed 50 mg or more.
        art: icon/lemon
      - kind: chart
        heading: Easy ways to reach 50 mg
        text: A squeeze of lemon helps less than you’d think.
        nutrient: vitamin_c
        bars:
          - {label: 'Red pepper, 80 g', food: red-pepper, grams: 80}
          - {label: One orange, food: orange, grams: 130}
          - {label: One kiwi, food: kiwi, grams: 70}
          - {label: 'Cooked broccoli, 80 g', food: broccoli-cooked, grams: 80}
          - {label: 'Lemon juice, 1 tbsp', food: lemon-juice, grams: 15}
      - kind: figure
        figure: 1 hour
        heading: Move your tea and coffee
        text: Both reduce absorption, as does cocoa. If your iron tends to run low, drink them an hour away from meals.
        art: icon/coffee
      - kind: dish
        heading: Beetroot, orange and lentil salad
        text: Lentils bring the iron and fresh orange brings the vitamin C, in every forkful.
    recap:
      - Add a vitamin C food to main meals
      - Peppers and broccoli count
      - Low iron? Keep tea between meals

  - title: Tests and tablets
    summary: Why iron is not a just-in-case supplement.
    art: icon/test-tube
    scenes:
      - kind: point
        heading: Signs of running low
        text: Tiredness, breathlessness, feeling cold and a pounding heart can all mean low iron. They can mean other things too.
        art: icon/warning
      - kind: step
        heading: Ask for a blood test
        text: Haemoglobin shows whether you are anaemic. Ferritin reflects your stores, which run down first.
        art: icon/test-tube
      - kind: step
        heading: Look for the cause
        text: Don’t assume it is your diet. Heavy periods, bleeding in the gut and poor absorption each need their own treatment.
        art: icon/stethoscope
      - kind: figure
        figure: 45 mg
        heading: The adult upper limit
        text: Your body has little means of shedding spare iron. Take high doses only on medical advice, and lock them away from children.
        art: icon/pill
      - kind: point
        heading: What your log can’t see
        text: Sorrel counts the iron you eat, not the iron you absorb or store. A green bar doesn’t rule out a deficiency.
        art: icon/chart
    recap:
      - Test before you supplement
      - Ask about ferritin as well as haemoglobin
      - More iron is not always better
