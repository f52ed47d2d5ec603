# Chains that serve meat or fish. The importer never lists their outlets as vegetarian or vegan, whatever the
# outlets' diet tags say. Model-written. Case, accents and punctuation are ignored.

# These match anywhere in a name or brand.
distinctive_names:
  [
    "Applebee's", Burger King, Caffè Nero, "Carl's Jr", Chick-fil-A, Costa Coffee,
    District Chicken and Gyro, "Domino's", Five Guys,
    Honest Burgers, Jollibee, KFC, Kentucky Fried Chicken, LongHorn Steakhouse, "McDonald's", "Mc Donald's",
    McCafé, MOS Burger, "Nando's", Panda Express, Panera Bread, "Papa John's", Pizza Hut, Pret A Manger,
    Shake Shack, Starbucks, Taco Bell, Tim Hortons, Wagamama, Whataburger, Бургер Кинг, Додо Пицца, Макдоналдс,
    サブウェイ, マクドナルド, モスバーガー, 呷尚寶, 弘爺漢堡, 必勝客, 摩斯漢堡, 星巴克, 漢堡王, 繼光香香雞, 肯德基, 麥當勞, 麦当劳,
  ]

# These match a whole name or brand only, because independent venues use the same words.
ambiguous_names:
  [
    "% Arabica", Aldi, "Arby's", Backhaus Hennig, BackWerk, Bäcker Görtz, Black Sheep Coffee, burgerme, Carrefour,
    "Chili's", Chipotle, Cofix, Dairy Queen, dean&david, "Denny's", "Dunkin'", "Dunkin' Donuts", Earls, Edeka,
    Freshslice Pizza, GOSCH Sylt, Greggs, Hans im Glück, Hesburger, IHOP, IKEA, Itsu, Jamba, "L'Osteria", Leon,
    Lidl, Little Caesars, Maple Street Biscuit Company, MealTime Malatang, Nordsee, Olive Garden, Peter Pane,
    PizzaExpress, Popeyes, Rewe, Segafredo, Subway, Sweetgreen, Telepizza, Tesco, The Chopped Leaf,
    Tropical Smoothie Cafe, Vapiano, "Wendy's", Whole Foods Market, Zizzi, 西雅圖極品咖啡,
  ]
