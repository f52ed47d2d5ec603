# Invented people and model-written posts, for development only. `age` is in minutes.
# sam, maya and noor are the test logins.
members:
  lena: Lena Vogt
  priya: Priya Raman
  tomas: Tomás Ibarra
  jonah: Jonah Whitlock
  aiko: Aiko Marsh
  carmen: Carmen Olmedo
  seller: Glow Greens Shop

threads:
  - author: priya
    age: 95
    category: cooking
    title: The trick that finally got my tofu crispy
    cover_slug: crispy-tofu-and-quinoa-bowl
    text: >-
      Tear it instead of cutting it, toss it in cornflour and salt, and then leave it alone in the pan for four
      whole minutes. The rough edges catch and go golden. I wasted years stirring.
    replies:
      - { author: jonah, age: 80, text: Freezing it first helps too. It comes out spongy and soaks up any sauce. }
      - { author: sam, age: 55, text: 'Tried it for lunch and it worked first time. Does it do the same in the oven?' }
      - { author: priya, age: 40, text: 'It does: 25 minutes at 220 °C, turned once.' }
  - author: sam
    age: 310
    category: nutrition
    title: B12 every day or once a week?
    text: I keep forgetting the daily tablet. Has anyone switched to a weekly one, and how do you remember it?
    replies:
      - { author: lena, age: 280, text: 'Weekly for three years. Sunday breakfast, and the jar lives next to the coffee.' }
      - { author: noor, age: 240, text: 'Both work, at different doses. You can set either schedule under Supplements. If you have symptoms, ask your doctor for a blood test.' }
      - author: seller
        age: 200
        text: You don’t need B12 at all if you take our algae powder. Throw the tablets away!
        reports: { lena: misinformation, aiko: spam }
  - author: jonah
    age: 1300
    category: beginners
    title: One month in, and what I wish I’d known
    text: >-
      Eat more than you think, because a plate of vegetables is not dinner. Keep tinned beans in the cupboard.
      And try three oat milks before deciding you don’t like it.
    replies:
      - { author: maya, age: 1200, text: Congratulations! The hungry first week caught me out as well. }
      - { author: aiko, age: 900, text: Learn five dinners you can make half asleep. The rest is a bonus. }
  - author: carmen
    age: 1900
    category: eating_out
    title: ¿Qué pedís en un bar de tapas de toda la vida?
    text: El sábado salgo con la familia y no quiero acabar otra vez cenando pan y aceitunas.
    replies:
      - { author: tomas, age: 1800, text: 'Pimientos de Padrón, pisto sin huevo y espinacas con garbanzos. Pregunta siempre por el jamón, que aparece donde menos lo esperas.' }
  - author: seller
    age: 2400
    category: general
    title: Lose 10 kg in a week with this one powder
    text: Message me for a discount code. Only today!
    reports: { lena: spam, jonah: spam, priya: misinformation }
  - author: aiko
    age: 3100
    category: questions
    title: What replaces eggs in a birthday cake?
    text: My niece turns six and has ordered chocolate. Banana made the last one taste of, well, banana.
    replies:
      - { author: priya, age: 3000, text: 'Soy milk with a spoonful of vinegar, and a little extra bicarbonate. Nobody will notice.' }
  - author: maya
    age: 5800
    category: questions
    title: Packed lunches that survive a bike ride?
    text: There’s no microwave at work and the road is mostly cobbles. Soup has been ruled out.

events:
  - title: Sunday potluck
    organiser: lena
    city_id: 2950159
    place: Neighbourhood kitchen, Neukölln
    description: Bring a dish for four and a card that lists its allergens. We have plates, tea and an oven. Beginners are very welcome, and so is shop-bought hummus.
    weekday: 6
    time: '13:00'
    capacity: 12
    attendees: [priya, jonah, aiko, maya, sam]
  - title: Dumpling folding evening
    organiser: aiko
    city_id: 2643743
    place: Community hall, Hackney
    description: I’ll bring the dough and two fillings. You bring an apron and a box for leftovers.
    weekday: 3
    time: '18:30'
    capacity: 3
    attendees: [priya, jonah, noor]
  - title: Ruta de tapas veganas
    organiser: tomas
    city_id: 3117735
    place: Salida del metro de Lavapiés
    description: Tres bares, una tapa en cada uno y cada cual paga lo suyo.
    weekday: 4
    time: '20:30'
    capacity: 10
    attendees: [carmen]
  - title: Easy 5 km and breakfast
    organiser: maya
    city_id: 2950159
    place: Tempelhofer Feld, east gate
    description: A pace at which we can still talk, then porridge.
    weekday: 5
    time: '09:30'
    capacity: 20
    attendees: [lena, jonah]

# By channel name. Each author has read a channel up to their own last message.
conversations:
  Kitchen table:
    - { author: noor, age: 1500, text: 'Welcome, everyone who joined this week. What brought you here?' }
    - { author: jonah, age: 1490, text: 'A bet with my sister. I’m winning, and annoyingly I like it.' }
    - { author: sam, age: 1480, text: My flatmate’s dal. }
    - { author: maya, age: 130, text: Morning! First snow here. }
    - { author: lena, age: 126, text: Soup weather at last }
  What’s cooking?:
    - { author: sam, age: 1460, text: 'I have half a cabbage, a tin of chickpeas and no plan.' }
    - { author: priya, age: 1456, text: Roast both until the edges burn a little }
    - { author: priya, age: 1455, text: 'Then tahini, lemon and garlic over the top' }
    - { author: maya, age: 1430, text: Stealing this for tomorrow. }
    - { author: sam, age: 38, text: That was so good that I’m making it again. }
    - { author: aiko, age: 21, text: Add a spoonful of miso to the dressing }
    - { author: aiko, age: 20, text: And toasted sesame if you have it }
    - { author: jonah, age: 12, text: 'Right, I’m off to buy a cabbage.' }
  New to plants:
    - { author: jonah, age: 2900, text: 'Is all dark chocolate vegan?' }
    - { author: lena, age: 2890, text: 'A lot of it is, but look for butterfat or whey on the label.' }
  Sunday potluck:
    - { author: maya, age: 700, text: I’ll bring a lentil salad. }
    - { author: sam, age: 640, text: 'Focaccia from me, if it rises.' }
    - { author: lena, age: 420, text: 'Lovely. Nobody has claimed pudding yet, just saying.' }
