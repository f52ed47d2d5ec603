title: Detoxes and other big claims
summary: Plant-based eating attracts miracle claims. Learn to weigh the evidence, see what a cleanse really does, and keep remedies from clashing with medicines.
category: alternative
premium: false
cover:
  palette: rose
  art: [dish/kale-and-pineapple-smoothie, icon/magnifier]
sources: [nccih-detox, msd-st-johns-wort, dilin-turmeric, food-table]
lessons:
  - title: How to weigh a claim
    summary: Four questions sort evidence from advertising.
    art: icon/scale
    scenes:
      - kind: point
        heading: “It worked for me”
        text: We try remedies when we feel worst, and many complaints then ease anyway. A sincere story can’t tell you why.
        art: icon/speech
      - kind: step
        heading: Was it tested in people?
        text: Plenty of things affect cells in a dish or mice in a lab. Most never turn out to help a human being.
        art: icon/test-tube
      - kind: step
        heading: Compared with what?
        text: Good trials assign people at random to the remedy or a dummy. Without that, hope and time get the credit.
        art: icon/dice
      - kind: step
        heading: Has it been repeated?
        text: One small study is a lead. Look for a systematic review, which gathers the trials and rates their quality.
        art: icon/books
      - kind: step
        heading: Who is selling it?
        text: Be wary of one product for many diseases, of secret causes, and of anyone who tells you to stop your treatment.
        art: icon/flag
    recap:
      - Stories are not trials
      - Look for reviews of studies in people
      - A promised cure is a warning sign

  - title: Do cleanses work?
    summary: What juice fasts can and cannot do.
    art: icon/juice
    scenes:
      - kind: point
        heading: Ask which toxin
        text: Detox products rarely name what they remove, or measure it. Your liver and kidneys already clear waste all day.
        art: icon/magnifier
      - kind: comparison
        heading: What the evidence shows
        positive:
          label: Supported
          text: You may lose weight for a while, because you are eating very few calories.
        negative:
          label: Not supported
          text: There is no convincing evidence that cleanses remove toxins or improve health.
      - kind: chart
        heading: Juicing discards the fibre
        text: Fibre in 200 g of each.
        nutrient: fibre
        bars:
          - {label: Whole oranges, food: orange, grams: 200}
          - {label: Orange juice, food: orange-juice, grams: 200}
          - {label: Whole apples, food: apple, grams: 200}
          - {label: Apple juice, food: apple-juice, grams: 200}
      - kind: point
        heading: They can do harm
        text: Fasting can cause headaches, fainting and dehydration. Colon cleansing is riskier still with kidney or heart disease.
        art: icon/warning
      - kind: dish
        heading: Green lentil and kale soup
        text: Want a fresh start? Have an early night, skip the alcohol and make a pot of this.
    recap:
      - Cleanses aren’t shown to remove toxins
      - Any weight loss comes from eating less
      - Whole fruit beats juice

  - title: Natural isn’t the same as safe
    summary: A herb strong enough to act can also interact.
    art: icon/herb
    scenes:
      - kind: point
        heading: Beware of St John’s wort
        text: Sold for low mood, it makes the body break down some medicines faster. The contraceptive pill can stop working.
        art: icon/herb
      - kind: point
        heading: It doesn’t end there
        text: It can weaken some HIV drugs and blood thinners, and dangerously intensify certain antidepressants.
        art: icon/pill
      - kind: step
        heading: Write everything down
        text: List your medicines, vitamins, powders and herbal teas, with doses. A photo of each label will do.
        art: icon/memo
      - kind: step
        heading: Show a pharmacist
        text: Ask before you start anything new. Ask again if you become pregnant, are due an operation or change a prescription.
        art: icon/stethoscope
      - kind: step
        heading: Try one thing at a time
        text: Decide what should improve, and by when. If it hasn’t by that date, stop paying for it.
        art: icon/calendar
    recap:
      - Herbs can change how medicines work
      - Ask a pharmacist before you start
      - Never swap a treatment for a remedy
