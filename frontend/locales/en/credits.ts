export const credits = {
  title: 'Sources and credits',
  groups: {
    nutrition: 'Nutrition data',
    content: 'About our content',
    places: 'Places',
    design: 'Pictures and type',
  },
  items: {
    sr28: {
      title: 'USDA SR28',
      description:
        'Nutrients and portions come from the USDA National Nutrient Database for Standard Reference, release 28. Public domain.',
    },
    fndds: {
      title: 'USDA FNDDS and FoodData Central',
      description: 'Oat milk, soya mince, plant yogurts and some dishes and drinks. Public domain.',
    },
    iodine: { title: 'USDA, FDA and ODS-NIH', description: 'Iodine database, release 4. Public domain.' },
    ciqual: {
      title: 'Anses. 2020. Ciqual French food composition table',
      description: 'Vegan cheeses and meat alternatives, and the sodium in smoked tofu and mustard.',
    },
    mext: {
      title: 'Standard Tables of Food Composition in Japan, 2020',
      description: 'Matcha. Published by Japan’s ministry of education and science (MEXT).',
    },
    yeast: {
      title: 'Marigold Engevita',
      description: 'B12 in fortified nutritional yeast, from a published copy of the label’s figures.',
    },
    referenceIntakes: {
      title: 'US National Academies',
      description:
        'Vitamin and mineral targets follow their Dietary Reference Intakes for adults. Our B12 target is higher, at 4 µg.',
    },
    foodLabels: {
      title: 'Foods',
      description:
        'Diet and allergen labels were added by an AI model, and some foods are estimated from similar ones. The product’s own label comes first.',
    },
    recipes: {
      title: 'Library recipes',
      description:
        'Written by an AI model and not tested in a kitchen. Their nutrition is calculated from the ingredients, without cooking losses.',
    },
    courses: {
      title: 'Courses and guides',
      description: 'Written by an AI model. They are general information, not medical advice.',
    },
    openStreetMap: {
      title: 'OpenStreetMap',
      description: 'Restaurants and shops © OpenStreetMap contributors, under the Open Database Licence.',
    },
    geoNames: { title: 'GeoNames', description: 'Cities, under the CC BY 4.0 licence.' },
    emoji: { title: 'Fluent Emoji', description: '© Microsoft, under the MIT licence. Some are recoloured.' },
    typeface: { title: 'Plus Jakarta Sans', description: 'By Tokotype, under the SIL Open Font License.' },
  },
};
