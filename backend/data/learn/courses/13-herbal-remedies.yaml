title: Ginger, mint and turmeric
summary: Three kitchen remedies with three different verdicts. See what trials found, what they didn’t, and where the risks lie. None is a cure.
category: alternative
premium: true
cover:
  palette: butter
  art: [dish/golden-turmeric-milk, icon/ginger]
sources: [viljoen-ginger, ginger-umbrella-review, alammar-peppermint, weerts-peppermint, mayo-peppermint, dilin-turmeric, livertox-turmeric]
lessons:
  - title: Ginger for nausea
    summary: Modest help, from imperfect studies.
    art: icon/ginger
    scenes:
      - kind: figure
        figure: 12 trials
        heading: Tested in pregnancy sickness
        text: A 2014 review pooled results from 1,278 pregnant women, comparing ginger with a dummy or another treatment.
        art: icon/books
      - kind: comparison
        heading: What the review found
        positive:
          label: Supported
          text: Women taking ginger felt less nauseous than those taking a placebo.
        negative:
          label: Not shown
          text: Ginger did not clearly reduce how often they were sick.
      - kind: point
        heading: How sure can we be?
        text: Not very. The trials were few and of low quality, and a later overview rated the reviews themselves as weak.
        art: icon/scale
      - kind: point
        heading: More wasn’t better
        text: Results favoured less than 1.5 g a day. Trials used measured doses, which a tea or a ginger biscuit can’t promise.
        art: icon/tea
      - kind: point
        heading: When ginger isn’t the answer
        text: Ask a midwife or pharmacist before taking capsules. If you can’t keep fluids down, get medical help the same day.
        art: icon/stethoscope
    recap:
      - Ginger may ease mild nausea
      - It isn’t shown to stop vomiting
      - Severe sickness needs medical care

  - title: Peppermint oil for IBS
    summary: The evidence is for capsules, not tea.
    art: food/mint
    scenes:
      - kind: point
        heading: It relaxes the gut wall
        text: Peppermint oil calms the muscle of the intestine. That may ease the cramps of irritable bowel syndrome.
        art: icon/herb
      - kind: figure
        figure: '835'
        heading: People in twelve trials
        text: A 2019 analysis found less pain and fewer symptoms overall than with a placebo, at least in the short term.
        art: icon/books
      - kind: point
        heading: Then came a harder test
        text: A 2020 trial in 189 people found no clear difference on its main measure of pain. The benefit may be smaller than hoped.
        art: icon/scale
      - kind: comparison
        heading: The form matters
        positive:
          label: Studied
          text: Coated capsules, which pass through the stomach before they dissolve.
        negative:
          label: Not the same
          text: Peppermint tea and sweets. Never swallow aromatherapy oil.
      - kind: point
        heading: Get a diagnosis first
        text: The oil can worsen heartburn. And bleeding, weight loss or a lasting change in bowel habit needs a doctor, not a remedy.
        art: icon/stethoscope
    recap:
      - Capsules may ease IBS for a while
      - Results are mixed, and it is no cure
      - Heartburn is the usual side effect

  - title: Turmeric, spice or medicine?
    summary: Lovely in dal. Less simple in a capsule.
    art: dish/golden-turmeric-porridge-with-apricots
    scenes:
      - kind: point
        heading: Promising in the lab
        text: Curcumin, turmeric’s yellow compound, is widely studied for inflammation. Rigorous proof that it treats disease is lacking.
        art: icon/test-tube
      - kind: point
        heading: Capsules are not curry
        text: Supplements pack in concentrated extract. Many add piperine, from black pepper, so that you absorb much more.
        art: icon/pill
      - kind: figure
        figure: 10 cases
        heading: Liver injury is rare but real
        text: A US network linked ten cases to turmeric products. Five people went into hospital, and one died.
        art: icon/warning
      - kind: point
        heading: Know when to stop
        text: Yellow skin or eyes, dark urine or lasting nausea need urgent advice. Stop the capsules and take the pot with you.
        art: icon/stethoscope
      - kind: dish
        heading: Turmeric tofu and kale bowl
        text: The concern is with supplements. Go on cooking with the spice, for its colour and flavour.
    recap:
      - Turmeric is not a proven treatment
      - Concentrated capsules can harm the liver
      - Cooking amounts are not the concern
