# Invented venues, people and reviews. Each city has one venue for each template, in the same order.
templates:
  - { category: restaurant, diet: vegan, cuisines: [salad, mediterranean], hours: "Mo-Sa 11:30-22:00; Su 12:00-20:00" }
  - { category: cafe, diet: vegan, cuisines: [breakfast, cake], hours: "Mo-Fr 07:30-18:00; Sa-Su 09:00-17:00" }
  - { category: restaurant, diet: vegetarian, cuisines: [indian], hours: "Tu-Su 12:00-15:00,18:00-22:30" }
  - { category: fast_food, diet: vegan, cuisines: [falafel], hours: 24/7 }
  - { category: grocery, diet: vegan, hours: "Mo-Sa 09:00-20:00; PH off" }
  - { category: restaurant, diet: vegan, cuisines: [ramen, japanese], hours: "Mo-Su 12:00-22:00" }
  - { category: bakery, diet: vegetarian, hours: "Tu-Su 06:30-14:00" }
  - { category: restaurant, diet: vegetarian }
  - { category: bar, diet: vegan, cuisines: [mexican], hours: "We-Su 18:00-02:00" }
  - { category: ice_cream, diet: vegan, hours: "Mo-Su 13:00-21:00" }
  - { category: restaurant, diet: vegan_options, cuisines: [pizza, italian], hours: "Mo-Su 12:00-23:00" }
  - { category: health_food, diet: vegan_options }

# By GeoNames id.
cities:
  2950159:
    address: Beispielstraße {number}, Berlin
    names:
      [Blattwerk, Café Haferglück, Kardamom Haus, Kichererbse 24, Korn & Kiste, Nudelmond, Backstube Mohnfeld,
       Omas Gemüsegarten, Kaktus Bar, Eisblume, Pizzeria Lindenhof, Kräuterkammer]
  2643743:
    address: "{number} Example Street, London"
    names:
      [The Sprouting Fork, Oat & Ember, Tamarind Veranda, Chickpea Corner, The Pulse Pantry, Miso Moon,
       Poppy Seed Bakehouse, The Allotment Table, The Prickly Pear, Cashew Cloud, Crust & Canal, Nettle & Nut]
  3117735:
    address: Calle del Ejemplo {number}, Madrid
    names:
      [La Huerta Alta, Café Avena, Casa Cúrcuma, Don Garbanzo, La Despensa Verde, Luna de Miso, Horno Amapola,
       El Puchero de Acelgas, Bar Chumbera, Helados Almendra, Masa y Olivo, Herbolario Romero]
  3530597:
    address: Calle del Ejemplo {number}, Ciudad de México
    names:
      [Milpa y Quelite, Café Amaranto, Patio Cardamomo, Garbanzo Nocturno, La Canasta de Chía, Fideo Lunar,
       Panadería Ajonjolí, Fonda Calabacita, Cantina El Nopal, Nieves de Mamey, Horno de Barro, Semilla y Raíz]
  5128581:
    address: "{number} Example Avenue, New York"
    names:
      [Kale Avenue, Maple & Oat, Saffron Stoop, Midnight Falafel, Lentil Market, Shiitake Social, Rye & Shine,
       Grandma’s Garden Diner, Agave Alley, Coconut Drift, Fire Escape Pizza, Root & Remedy]

reviews:
  - author: Priya Raman
    stars: 5
    text: Everything is labelled clearly, and the staff knew exactly what was made with nuts. I’ve been back twice.
  - author: Jonas Weidner
    stars: 4
    text: Generous and fairly priced. It gets busy around one, so come a little earlier.
  - author: Lucía Ferrer
    stars: 5
    text: I brought my sceptical dad, and he asked when we’re going again.
  - author: Theo Marsh
    stars: 3
    text: Good quality, but the choice was small late in the day.
  - author: Amara Diallo
    stars: 5
    text: Such a relief not to have to ask what’s in anything. Friendly people, too.
