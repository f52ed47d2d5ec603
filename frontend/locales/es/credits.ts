import type { credits as english } from '../en/credits';

export const credits: typeof english = {
  title: 'Fuentes y créditos',
  groups: {
    nutrition: 'Datos nutricionales',
    content: 'Sobre nuestro contenido',
    places: 'Sitios',
    design: 'Imágenes y tipografía',
  },
  items: {
    sr28: {
      title: 'USDA SR28',
      description:
        'Los nutrientes y las raciones proceden de la base de datos nacional de nutrientes del USDA, versión 28. Dominio público.',
    },
    fndds: {
      title: 'USDA FNDDS y FoodData Central',
      description:
        'Bebida de avena, soja texturizada, yogures vegetales y algunos platos y bebidas. Dominio público.',
    },
    iodine: {
      title: 'USDA, FDA y ODS-NIH',
      description: 'Base de datos de yodo, versión 4. Dominio público.',
    },
    ciqual: {
      title: 'Anses. 2020. Tabla Ciqual de composición de alimentos',
      description: 'Quesos veganos y alternativas a la carne, y el sodio del tofu ahumado y la mostaza.',
    },
    mext: {
      title: 'Tablas de composición de alimentos de Japón, 2020',
      description: 'Té matcha. Publicadas por el ministerio de educación y ciencia de Japón (MEXT).',
    },
    yeast: {
      title: 'Marigold Engevita',
      description: 'B12 de la levadura nutricional enriquecida, según una copia publicada de su etiqueta.',
    },
    referenceIntakes: {
      title: 'Academias Nacionales de EE. UU.',
      description:
        'Los objetivos de vitaminas y minerales siguen sus ingestas de referencia para adultos. Nuestro objetivo de B12 es más alto: 4 µg.',
    },
    foodLabels: {
      title: 'Alimentos',
      description:
        'Las etiquetas de dieta y alérgenos las ha añadido un modelo de IA, y algunos alimentos se estiman a partir de otros parecidos. Manda la etiqueta del producto.',
    },
    recipes: {
      title: 'Recetas de la biblioteca',
      description:
        'Escritas por un modelo de IA y no probadas en cocina. Sus nutrientes se calculan con los ingredientes, sin pérdidas por cocción.',
    },
    courses: {
      title: 'Cursos y guías',
      description: 'Escritos por un modelo de IA. Son información general, no consejo médico.',
    },
    openStreetMap: {
      title: 'OpenStreetMap',
      description: 'Restaurantes y tiendas © colaboradores de OpenStreetMap, con licencia ODbL.',
    },
    geoNames: { title: 'GeoNames', description: 'Ciudades, con licencia CC BY 4.0.' },
    emoji: {
      title: 'Fluent Emoji',
      description: '© Microsoft, con licencia MIT. Algunos tienen otro color.',
    },
    typeface: { title: 'Plus Jakarta Sans', description: 'De Tokotype, con licencia SIL Open Font.' },
  },
};
