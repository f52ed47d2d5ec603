title: Mind and body practices
summary: What trials say about meditation and acupuncture, and a simple way to pay more attention to a meal. They can sit beside medical care, but never replace it.
category: alternative
premium: true
cover:
  palette: lavender
  art: [dish/masala-chai, icon/lotus]
sources: [goyal-meditation, sherman-acupuncture, rheumatic-acupuncture]
lessons:
  - title: What meditation can offer
    summary: Real effects, and smaller than the headlines.
    art: icon/lotus
    scenes:
      - kind: figure
        figure: 47 trials
        heading: A careful look at the evidence
        text: A 2014 review gathered studies of about 3,500 people. Many had followed a taught course of around eight weeks.
        art: icon/books
      - kind: comparison
        heading: What mindfulness changed
        positive:
          label: Moderate evidence
          text: Small to moderate improvements in anxiety, depression and pain.
        negative:
          label: Little evidence
          text: Better sleep, attention or positive mood. It is not shown to cure any illness.
      - kind: step
        heading: Try five minutes
        text: Sit comfortably and set a timer. Notice where you feel your breath most clearly, and rest your attention there.
        art: icon/chair
      - kind: step
        heading: Wander, and come back
        text: Your mind will drift within seconds. Noticing that and returning is the exercise itself, not a failure at it.
        art: icon/leaves
      - kind: point
        heading: It doesn’t suit everyone
        text: Stop if it stirs up panic or painful memories. For low mood or anxiety that lasts, talk to a doctor as well.
        art: icon/stethoscope
    recap:
      - Expect modest help with anxiety and pain
      - Coming back is the practice
      - Keep up any treatment you have

  - title: Eat one meal mindfully
    summary: An exercise in attention, not a diet.
    art: dish/ginger-broth-with-tofu-and-greens
    scenes:
      - kind: point
        heading: Keep expectations honest
        text: Mindful eating is often sold for weight loss, which it can’t promise. Try it as a way to notice and enjoy your food.
        art: icon/scale
      - kind: step
        heading: Clear the table
        text: Put the food on a plate, sit down and leave your phone out of reach. You can log the meal afterwards.
        art: icon/phone
      - kind: step
        heading: Attend to three mouthfuls
        text: Notice the smell, the texture and how the taste changes as you chew. Rest your fork between them.
        art: food/strawberries+blueberries+mint
      - kind: step
        heading: Pause halfway
        text: Ask yourself how hungry you still are. Carrying on, stopping and having seconds are all acceptable answers.
        art: icon/hourglass
      - kind: point
        heading: When to leave it
        text: If you have had an eating disorder, close attention to fullness can backfire. Follow your care team’s plan instead.
        art: icon/heart
    recap:
      - One meal, with no screen
      - Slow down for the first three bites
      - Notice without judging

  - title: Acupuncture and pain
    summary: Some relief, and a debate about why.
    art: icon/books
    scenes:
      - kind: point
        heading: What happens in a session
        text: A practitioner puts very thin needles into the skin at chosen points. The method comes from traditional Chinese medicine.
        art: icon/pin
      - kind: comparison
        heading: What the research suggests
        positive:
          label: May help
          text: Long-term back pain, osteoarthritis and headaches, by a modest amount.
        negative:
          label: Not shown
          text: That it clearly works better than a sham version of the treatment.
      - kind: point
        heading: Expectation plays a part
        text: Belief and the experience of being cared for seem to explain some of the relief, quite apart from the needles.
        art: icon/brain
      - kind: point
        heading: Choose with care
        text: It is generally safe with a well-trained practitioner and sterile needles. Done badly, it can cause serious harm.
        art: icon/shield
      - kind: point
        heading: Find the cause first
        text: Have new or worsening pain diagnosed. Then agree a few sessions and a goal, and stop if nothing has changed.
        art: icon/stethoscope
    recap:
      - It may ease some long-term pain
      - It doesn’t treat the underlying disease
      - Check training and sterile needles
