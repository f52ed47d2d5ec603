title: Eating out and travelling
summary: Know what to order in most kinds of restaurant, which questions to ask, and how to be an easy guest and a well-fed traveller.
category: beginners
premium: true
cover:
  palette: rose
  art: [dish/pizza-marinara, icon/map]
sources: []
lessons:
  - title: What to order where
    summary: Each cuisine has a safe bet and a hidden catch.
    art: dish/falafel-pitta-with-tarator
    scenes:
      - kind: dish
        heading: Chana masala
        text: In Indian restaurants, start with chickpeas or dal. Ask about ghee and cream, and pick roti over naan.
      - kind: dish
        heading: Pizza marinara
        text: Tomato, garlic and oregano, with no cheese by tradition. Dried pasta is usually egg-free, but fresh is not.
      - kind: dish
        heading: Thai green curry with tofu and aubergine
        text: Tofu doesn’t make it vegetarian. Ask about fish sauce, and shrimp in the paste.
      - kind: dish
        heading: Avocado and cucumber maki
        text: A dependable Japanese order. Soups and dipping sauces often hide dashi, a stock made with fish.
      - kind: dish
        heading: Falafel pitta with tarator
        text: Middle Eastern menus are the easiest of all. Just check whether the white sauce is tahini or yogurt.
    recap:
      - Learn one safe dish per cuisine
      - The catch is usually stock, fat or sauce
      - Ask, even when it says vegetable

  - title: Asking without awkwardness
    summary: Clear questions get reliable answers.
    art: icon/speech
    scenes:
      - kind: step
        heading: Look before you book
        text: Check the menu, or Places in Sorrel. If nothing fits, ring in the quiet of the afternoon. Kitchens like notice.
        art: icon/phone
      - kind: step
        heading: Name the ingredients
        text: People mean different things by vegetarian. Say what you don’t eat, such as meat, fish, stock, dairy and eggs.
        art: icon/speech
      - kind: comparison
        heading: Make it easy to say yes
        positive:
          label: Try this
          text: “Could I have the mushroom pasta with olive oil instead of butter, and no cheese?”
        negative:
          label: Harder to answer
          text: “Can the chef do something vegan?” That tends to end in a green salad.
      - kind: step
        heading: Build a meal from sides
        text: Beans, potatoes, greens and bread make a good plate. Ask for them to arrive with everyone else’s main course.
        art: food/potato+green-beans+cannellini-beans-cooked
      - kind: point
        heading: Is it an allergy?
        text: If you have one, say so first and separately. If you don’t, don’t claim one. It sets off a serious kitchen routine.
        art: icon/warning
    recap:
      - Give the kitchen some notice
      - Name ingredients, not labels
      - Suggest the swap yourself

  - title: Trips and family tables
    summary: A little planning saves a hungry evening.
    art: icon/plane
    scenes:
      - kind: point
        heading: Order flight meals early
        text: Do it when you book, and confirm at check-in. The airline code for vegan is VGML. VLML includes dairy and eggs.
        art: icon/plane
      - kind: point
        heading: Carry a phrase card
        text: Save a note in the local language listing what you do and don’t eat. Showing it works better than pronouncing it.
        art: icon/memo
      - kind: dish
        heading: Peanut and date bars
        text: Pack something filling that survives a bag, along with your B12. Check customs rules for fresh food.
      - kind: point
        heading: Visiting? Bring a dish
        text: Tell your host when you accept, and offer something big enough to share. It takes the worry off their hands.
        art: icon/house
      - kind: point
        heading: Keep the answer short
        text: When someone asks why, one friendly sentence will do. Offer to talk properly once the plates are cleared.
        art: icon/heart
    recap:
      - Book special meals ahead
      - Always carry a real snack
      - Bring enough for everyone to try
