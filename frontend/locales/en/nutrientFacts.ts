/** Model-written. For each nutrient: what it does, and why it matters without meat. */
export const nutrientFacts = {
  kcal: {
    role: 'Calories measure the energy that keeps you warm, moving and thinking.',
    plantBased:
      'Whole plant foods fill you up on fewer calories. If you often fall short, add nuts, seeds, avocado or an extra helping of grains.',
  },
  protein: {
    role: 'Builds and repairs muscle and skin, and makes enzymes and antibodies.',
    plantBased:
      'Plants have all the essential amino acids, and you needn’t combine them in one meal. Have beans, lentils, tofu or tempeh a few times a day.',
  },
  carbs: {
    role: 'The main fuel for your brain and for hard-working muscles.',
    plantBased:
      'Plant-based diets tend to be rich in them. Whole grains, pulses and fruit bring fibre and minerals along with the energy.',
  },
  fat: {
    role: 'Stores energy, forms cell membranes and helps you absorb vitamins A, D, E and K.',
    plantBased:
      'Nuts, seeds, avocado, and olive or rapeseed oil give you mostly unsaturated fat. A little with your vegetables helps you absorb their carotene.',
  },
  fibre: {
    role: 'Keeps digestion regular, feeds your gut bacteria and helps lower cholesterol.',
    plantBased:
      'Only plants and fungi have it, so you have a head start. If you’re new to pulses, build up over a few weeks and drink plenty.',
  },
  sugars: {
    role: 'Quick energy. This total includes the natural sugars of fruit and milk as well as added sugar.',
    plantBased:
      'Plenty of fruit raises this figure, and that’s fine. The ones to limit are in sweets, syrups, juice and sweetened plant milks.',
  },
  b12: {
    role: 'Keeps nerves healthy and makes red blood cells and DNA. A long shortage can cause anaemia and lasting nerve damage.',
    plantBased:
      'No unfortified plant food is a reliable source, not even seaweed, spirulina or tempeh. Vegans need fortified foods or a supplement, and so do many vegetarians. Stores can last for years, so a shortage shows late.',
  },
  vitamin_a: {
    role: 'Supports night vision, skin and your immune system.',
    plantBased:
      'Your body makes it from the carotene in carrots, sweet potato, squash and dark leafy greens. Cooking them with a little oil helps.',
  },
  vitamin_c: {
    role: 'Makes collagen, helps wounds heal and protects your cells.',
    plantBased:
      'It helps you absorb iron from plants. Have peppers, broccoli, kiwi or citrus in the same meal as pulses or whole grains.',
  },
  vitamin_d: {
    role: 'Lets you absorb calcium, and keeps bones and muscles strong.',
    plantBased:
      'Your skin makes it in summer sun, which this total can’t count. Few foods have much beyond fortified ones and mushrooms grown under UV light, so a supplement is widely advised in winter. D2 is vegan, and so is D3 from lichen.',
  },
  vitamin_e: {
    role: 'An antioxidant that protects cell membranes and supports immunity.',
    plantBased:
      'The best sources are plants: sunflower seeds, almonds, hazelnuts and their oils. A very low-fat diet can fall short.',
  },
  vitamin_k: {
    role: 'Lets blood clot and helps build bone.',
    plantBased:
      'One helping of kale or spinach covers a day, and broccoli comes close. If you take warfarin, keep your intake steady and ask your doctor before changing it.',
  },
  thiamin: {
    role: 'Turns carbohydrate into energy, and keeps your nerves and heart working.',
    plantBased:
      'Whole grains, pulses, sunflower seeds and nutritional yeast have plenty. Refining a grain removes most of it, unless it’s added back.',
  },
  riboflavin: {
    role: 'Releases energy from food and keeps skin and eyes healthy.',
    plantBased:
      'Many people get much of theirs from dairy. Without it, look to fortified plant milks, nutritional yeast, almonds and mushrooms.',
  },
  niacin: {
    role: 'Helps cells release energy and repair DNA.',
    plantBased:
      'Peanuts, whole grains and mushrooms are good sources. Your body also makes 1 mg from every 60 mg of tryptophan in protein, and this total counts that.',
  },
  pantothenic_acid: {
    role: 'Helps you make and break down fats, and get energy from food.',
    plantBased:
      'Nearly every food has some, so deficiency is very rare. Mushrooms, sunflower seeds, avocado and lentils are especially rich.',
  },
  vitamin_b6: {
    role: 'Helps you use protein, and makes haemoglobin and the brain’s messengers.',
    plantBased:
      'Chickpeas, potatoes, bananas and pistachios cover it well. High doses from supplements over months can damage nerves.',
  },
  folate: {
    role: 'Makes DNA and new cells, and is vital in early pregnancy.',
    plantBased:
      'Pulses and leafy greens are full of it, though plenty of folate can hide the anaemia of a B12 shortage. If you could become pregnant, 400 µg of folic acid a day is advised on any diet.',
  },
  choline: {
    role: 'Builds cell membranes, moves fat out of the liver and supports memory.',
    plantBased:
      'Eggs and meat are the richest sources, so it takes some attention. Soya foods, beans, quinoa, broccoli and peanuts add up over a day.',
  },
  calcium: {
    role: 'Builds bones and teeth, and lets muscles and nerves work.',
    plantBased:
      'Without dairy, rely on fortified plant milks, calcium-set tofu, kale and pak choi. Spinach has a lot on paper, but its oxalate lets you absorb very little.',
  },
  iron: {
    role: 'Carries oxygen in your blood and muscles. Too little leaves you tired and short of breath.',
    plantBased:
      'Iron from plants is absorbed less easily than iron from meat. Eat lentils, tofu, seeds and whole grains with vitamin C, and keep tea and coffee for between meals.',
  },
  zinc: {
    role: 'Supports immunity, wound healing and your sense of taste.',
    plantBased:
      'Phytate in grains and pulses holds on to some of their zinc. Soaking, sprouting and fermenting release it, so tempeh and leavened bread are good choices, along with pumpkin seeds and cashews.',
  },
  iodine: {
    role: 'Makes the thyroid hormones that set the pace of your metabolism.',
    plantBased:
      'Without fish or dairy, the dependable sources are iodised salt, plant milk with added iodine, or a supplement. Seaweed varies hugely, and kelp can give far too much. Few foods have a measured value, so your total may read low.',
  },
  selenium: {
    role: 'Protects cells from damage and helps your thyroid work.',
    plantBased:
      'The amount in plants depends on the soil, and much of Europe’s is low. One or two Brazil nuts usually cover a day; a daily handful is too much.',
  },
  magnesium: {
    role: 'Takes part in hundreds of reactions, in muscles, nerves and bone.',
    plantBased:
      'Plant-based diets usually have plenty, from seeds, nuts, beans, whole grains and greens. Healthy kidneys clear any excess from food.',
  },
  potassium: {
    role: 'Balances fluids, steadies your heartbeat and helps lower blood pressure.',
    plantBased:
      'Potatoes, beans, lentils, squash and dried apricots are rich in it. If you have kidney disease, follow your doctor’s target instead.',
  },
  phosphorus: {
    role: 'Builds bone with calcium, and helps every cell store energy.',
    plantBased:
      'You absorb less of it from seeds, grains and pulses than from animal foods, but they hold so much that a shortage is rare.',
  },
  copper: {
    role: 'Helps you use iron, and builds connective tissue.',
    plantBased:
      'Nuts, seeds, pulses and dark chocolate are rich in it, so plant-based diets usually have more than enough.',
  },
  manganese: {
    role: 'Helps form bone and process carbohydrate and protein.',
    plantBased:
      'Whole grains, nuts, pulses and tea have so much that plant-based diets can pass the limit. Harm from food alone hasn’t been shown, but don’t add more from supplements.',
  },
  sodium: {
    role: 'Balances fluids and carries nerve signals. Too much raises blood pressure.',
    plantBased:
      'Most comes from bread, soy sauce, stock, cheese and meat alternatives. 2,300 mg is about a teaspoon of salt. Log the salt you cook with, too.',
  },
  ala: {
    role: 'The essential omega-3 fat. Your body turns a small share of it into EPA and DHA.',
    plantBased:
      'Without fish, it’s your main omega-3. A tablespoon of chia or ground flaxseed, or a small handful of walnuts, covers a day.',
  },
  epa: {
    role: 'A long-chain omega-3 that helps regulate inflammation and blood clotting.',
    plantBased:
      'Land plants have next to none, but you make some from ALA. Algae oil supplies it directly, without the fish.',
  },
  dha: {
    role: 'A long-chain omega-3 that is built into your brain and the retina of your eyes.',
    plantBased:
      'You make only a little from ALA, and eggs have a small amount. Algae oil is the vegan source, and is worth asking about if you’re pregnant or breastfeeding.',
  },
  saturated_fat: {
    role: 'A source of energy that raises LDL cholesterol. Guidelines advise under 10% of your calories.',
    plantBased:
      'Without meat, it comes mostly from coconut, palm oil, chocolate, butter and cheese, including many vegan cheeses.',
  },
  monounsaturated_fat: {
    role: 'Helps lower LDL cholesterol when it takes the place of saturated fat.',
    plantBased: 'Olive oil, rapeseed oil, avocado, almonds and hazelnuts are the richest sources.',
  },
  polyunsaturated_fat: {
    role: 'Includes omega-3 and omega-6, the two kinds of fat that your body can’t make.',
    plantBased:
      'Omega-6 is plentiful in seeds and their oils. Omega-3 takes more thought: flaxseed, chia, hemp and walnuts supply it.',
  },
  cholesterol: {
    role: 'Forms cell membranes, some hormones and vitamin D. Your body makes all it needs.',
    plantBased: 'Plant foods have practically none, so anything here usually comes from eggs or dairy.',
  },
  histidine: {
    role: 'Builds protein and makes histamine, used in immunity and digestion.',
    plantBased: 'Soya foods, beans, peanuts and whole grains cover it when you eat enough protein.',
  },
  isoleucine: {
    role: 'A branched-chain amino acid that muscles use for repair and energy.',
    plantBased: 'Tofu, lentils, seeds and oats are good sources.',
  },
  leucine: {
    role: 'A branched-chain amino acid that signals your muscles to build protein.',
    plantBased:
      'Most plant proteins have a little less than animal ones. If you train hard or are older, include soya, seitan or pulses at each meal.',
  },
  lysine: {
    role: 'Builds protein, including collagen, and makes carnitine.',
    plantBased:
      'It’s the amino acid most likely to run short, because grains have little. Beans, lentils, soya foods, quinoa and pistachios make up for it.',
  },
  methionine: {
    role: 'Starts every new protein and supplies sulphur to your cells.',
    plantBased:
      'Pulses have little, while grains, sesame and Brazil nuts have more. Eating both kinds over the day is enough.',
  },
  phenylalanine: {
    role: 'Becomes tyrosine, which makes dopamine, adrenaline and thyroid hormones.',
    plantBased: 'Soya foods, pulses, nuts and grains all have plenty.',
  },
  threonine: {
    role: 'Builds protein, including the mucus that protects your gut.',
    plantBased: 'Soya foods, lentils, beans and seeds are good sources.',
  },
  tryptophan: {
    role: 'Makes serotonin, melatonin and some of your niacin.',
    plantBased: 'Pumpkin seeds, soya foods, oats and peanuts are rich in it.',
  },
  valine: {
    role: 'A branched-chain amino acid used for muscle growth and repair.',
    plantBased: 'Pulses, soya foods, seeds and whole grains cover it well.',
  },
};
