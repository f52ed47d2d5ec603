title: Ferments and probiotics
summary: Gut health is a young science with a large marketing budget. See what has been measured, what hasn’t, and what is worth eating anyway.
category: alternative
premium: true
cover:
  palette: peach
  art: [dish/kimchi-fried-rice, icon/microbe]
sources: [stanford-fermented-foods, kopacz-probiotics, vegan-society-b12, reference-intakes, food-table]
lessons:
  - title: What fermented foods can do
    summary: One intriguing trial, and its limits.
    art: icon/jar
    scenes:
      - kind: figure
        figure: 36 adults
        heading: A ten-week experiment
        text: Stanford researchers assigned healthy volunteers at random to eat more fermented food or more fibre.
        art: icon/microscope
      - kind: comparison
        heading: What it showed
        positive:
          label: Measured
          text: The fermented-food group gained more varied gut microbes, and markers of inflammation fell.
        negative:
          label: Not measured
          text: Whether anyone avoided or recovered from a disease. It was small and short.
      - kind: point
        heading: Live, or just sour?
        text: Look in the chiller for unpasteurised kraut, kimchi and live yogurt. Vinegar pickles and baked sourdough aren’t live.
        art: food/kimchi+sauerkraut
      - kind: point
        heading: Two things to check
        text: Kimchi often contains fish sauce or shrimp. And most ferments are salty, so treat them as a relish.
        art: icon/label
      - kind: point
        heading: They don’t replace B12
        text: Despite the rumour, tempeh, miso and sauerkraut are not reliable sources. Keep to your usual routine.
        art: icon/pill
    recap:
      - Early results are promising, not proof
      - Live ferments are kept chilled
      - Enjoy them as food, not as treatment

  - title: Are probiotic pills worth it?
    summary: It depends on the strain and the reason.
    art: icon/pill
    scenes:
      - kind: point
        heading: Not one thing, but many
        text: Each strain of microbe behaves differently. A good result for one product tells you little about the next on the shelf.
        art: icon/microbe
      - kind: comparison
        heading: Where the evidence stands
        positive:
          label: Best supported
          text: Certain strains lower the risk of diarrhoea during a course of antibiotics.
        negative:
          label: Not established
          text: That a daily capsule makes an already healthy person any healthier.
      - kind: step
        heading: Look for a named strain
        text: Trials have often used Lactobacillus GG or the yeast Saccharomyces boulardii. A bigger count is no proof of a better product.
        art: icon/label
      - kind: step
        heading: Check that it’s vegan
        text: Some cultures are grown on milk, and some capsules are made of gelatine. The allergen line is a good first clue.
        art: icon/magnifier
      - kind: step
        heading: Ask if you are unwell
        text: Side effects are uncommon, but these are live organisms. With a weak immune system or a serious illness, ask a doctor first.
        art: icon/stethoscope
    recap:
      - Benefits belong to particular strains
      - The best case is alongside antibiotics
      - Healthy people can skip them

  - title: Feed the microbes you have
    summary: Fibre is the unglamorous part that matters.
    art: dish/quinoa-black-bean-and-sweetcorn-jar-salad
    scenes:
      - kind: point
        heading: They eat what you can’t
        text: Fibre reaches the large intestine undigested, and bacteria ferment it there. A little wind means they are at work.
        art: icon/microbe
      - kind: figure
        figure: 25–38 g
        heading: The daily reference intake
        text: The lower figure is for women and the higher for men, up to the age of 50. Plant-based meals make it very reachable.
        art: icon/target
      - kind: chart
        heading: Fibre in one portion
        text: Pulses leave everything else behind.
        nutrient: fibre
        bars:
          - {label: 'Cooked black beans, 150 g', food: black-beans-cooked, grams: 150}
          - {label: 'Raspberries, 80 g', food: raspberries, grams: 80}
          - {label: 'Oats, 50 g', food: rolled-oats, grams: 50}
          - {label: One apple, food: apple, grams: 180}
          - {label: 'Cooked broccoli, 80 g', food: broccoli-cooked, grams: 80}
      - kind: point
        heading: Don’t expect a quick reset
        text: In the Stanford trial, ten weeks of extra fibre did not make gut microbes more varied. Be sceptical of seven-day promises.
        art: icon/hourglass
      - kind: point
        heading: Build up slowly
        text: Add one portion at a time and drink enough. Pain or bloating that persists is a reason to see a doctor.
        art: icon/droplet
    recap:
      - Pulses are the richest everyday source
      - Increase fibre over weeks
      - No diet resets your gut in days
