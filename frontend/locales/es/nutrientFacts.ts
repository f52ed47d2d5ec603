import type { nutrientFacts as english } from '../en/nutrientFacts';

export const nutrientFacts: typeof english = {
  kcal: {
    role: 'Las calorías miden la energía que usas para mantener el calor, moverte y pensar.',
    plantBased:
      'Los vegetales integrales sacian con menos calorías. Si sueles quedarte por debajo, añade frutos secos, semillas, aguacate u otra ración de cereales.',
  },
  protein: {
    role: 'Forma y repara los músculos y la piel, y produce enzimas y anticuerpos.',
    plantBased:
      'Las plantas tienen todos los aminoácidos esenciales y no hace falta combinarlos en una misma comida. Toma legumbres, tofu o tempeh varias veces al día.',
  },
  carbs: {
    role: 'Son el combustible principal del cerebro y de los músculos durante el esfuerzo.',
    plantBased:
      'Suelen abundar en una dieta vegetal. Los cereales integrales, las legumbres y la fruta aportan además fibra y minerales.',
  },
  fat: {
    role: 'Almacena energía, forma las membranas celulares y ayuda a absorber las vitaminas A, D, E y K.',
    plantBased:
      'Los frutos secos, las semillas, el aguacate y el aceite de oliva o de colza aportan sobre todo grasa insaturada. Un poco con las verduras ayuda a absorber sus carotenos.',
  },
  fibre: {
    role: 'Regula el tránsito, alimenta la flora intestinal y ayuda a bajar el colesterol.',
    plantBased:
      'Solo está en plantas y hongos, así que partes con ventaja. Si no sueles comer legumbres, auméntalas poco a poco y bebe suficiente.',
  },
  sugars: {
    role: 'Dan energía rápida. Este total incluye los azúcares naturales de la fruta y la leche, además de los añadidos.',
    plantBased:
      'Comer mucha fruta sube esta cifra, y no pasa nada. Conviene limitar los de dulces, siropes, zumos y bebidas vegetales azucaradas.',
  },
  b12: {
    role: 'Mantiene sanos los nervios y forma glóbulos rojos y ADN. Una carencia prolongada puede causar anemia y daño nervioso permanente.',
    plantBased:
      'Ningún vegetal sin enriquecer es una fuente fiable, ni siquiera las algas, la espirulina o el tempeh. Las personas veganas necesitan alimentos enriquecidos o un suplemento, y muchas vegetarianas también. Las reservas pueden durar años, así que la carencia se nota tarde.',
  },
  vitamin_a: {
    role: 'Contribuye a la visión nocturna, la piel y las defensas.',
    plantBased:
      'El cuerpo la fabrica con los carotenos de la zanahoria, el boniato, la calabaza y las hojas verde oscuro. Cocinarlos con un poco de aceite ayuda.',
  },
  vitamin_c: {
    role: 'Forma colágeno, ayuda a cicatrizar y protege las células.',
    plantBased:
      'Mejora la absorción del hierro vegetal. Toma pimiento, brócoli, kiwi o cítricos en la misma comida que las legumbres o los cereales integrales.',
  },
  vitamin_d: {
    role: 'Permite absorber el calcio y mantiene fuertes los huesos y los músculos.',
    plantBased:
      'La piel la produce con el sol de verano, y eso no cuenta en este total. Aparte de los alimentos enriquecidos y las setas expuestas a luz UV, pocos la aportan, por lo que en invierno suele aconsejarse un suplemento. La D2 es vegana, y también la D3 de liquen.',
  },
  vitamin_e: {
    role: 'Es un antioxidante que protege las membranas celulares y ayuda a las defensas.',
    plantBased:
      'Sus mejores fuentes son vegetales: pipas de girasol, almendras, avellanas y sus aceites. Una dieta muy baja en grasa puede quedarse corta.',
  },
  vitamin_k: {
    role: 'Permite que la sangre coagule y ayuda a formar hueso.',
    plantBased:
      'Una ración de col rizada o de espinacas cubre un día, y una de brócoli se acerca. Si tomas warfarina o acenocumarol, mantén un consumo estable y consulta a tu médico antes de cambiarlo.',
  },
  thiamin: {
    role: 'Convierte los hidratos en energía y mantiene en marcha los nervios y el corazón.',
    plantBased:
      'Abunda en cereales integrales, legumbres, pipas de girasol y levadura nutricional. Al refinar un cereal se pierde la mayor parte, salvo que se enriquezca.',
  },
  riboflavin: {
    role: 'Libera la energía de los alimentos y mantiene sanos la piel y los ojos.',
    plantBased:
      'Mucha gente la obtiene sobre todo de los lácteos. Sin ellos, recurre a bebidas vegetales enriquecidas, levadura nutricional, almendras y champiñones.',
  },
  niacin: {
    role: 'Ayuda a las células a obtener energía y a reparar el ADN.',
    plantBased:
      'Los cacahuetes, los cereales integrales y los champiñones son buenas fuentes. El cuerpo también produce 1 mg por cada 60 mg de triptófano de las proteínas, y este total lo incluye.',
  },
  pantothenic_acid: {
    role: 'Ayuda a fabricar y descomponer grasas y a obtener energía de los alimentos.',
    plantBased:
      'Casi todos los alimentos tienen algo, así que su carencia es muy rara. Destacan las setas, las pipas de girasol, el aguacate y las lentejas.',
  },
  vitamin_b6: {
    role: 'Ayuda a aprovechar las proteínas y a formar hemoglobina y neurotransmisores.',
    plantBased:
      'Los garbanzos, las patatas, los plátanos y los pistachos la cubren bien. Las dosis altas de suplementos durante meses pueden dañar los nervios.',
  },
  folate: {
    role: 'Forma ADN y células nuevas, y es clave al principio del embarazo.',
    plantBased:
      'Abunda en legumbres y hojas verdes, aunque mucho folato puede ocultar la anemia por falta de B12. Si puedes quedarte embarazada, se aconsejan 400 µg diarios de ácido fólico con cualquier dieta.',
  },
  choline: {
    role: 'Forma las membranas celulares, saca la grasa del hígado e interviene en la memoria.',
    plantBased:
      'El huevo y la carne son sus mayores fuentes, así que requiere algo de atención. La soja, las alubias, la quinoa, el brócoli y los cacahuetes van sumando a lo largo del día.',
  },
  calcium: {
    role: 'Forma los huesos y los dientes, y permite que funcionen los músculos y los nervios.',
    plantBased:
      'Sin lácteos, recurre a bebidas vegetales enriquecidas, tofu cuajado con calcio, col rizada y pak choi. Las espinacas tienen mucho sobre el papel, pero sus oxalatos dejan absorber muy poco.',
  },
  iron: {
    role: 'Transporta el oxígeno en la sangre y los músculos. Su falta causa cansancio y sensación de ahogo.',
    plantBased:
      'El hierro vegetal se absorbe peor que el de la carne. Acompaña las lentejas, el tofu, las semillas y los cereales integrales con vitamina C, y deja el té y el café para entre horas.',
  },
  zinc: {
    role: 'Contribuye a las defensas, la cicatrización y el sentido del gusto.',
    plantBased:
      'Los fitatos de cereales y legumbres retienen parte de su zinc. Remojar, germinar y fermentar lo libera, así que el tempeh y el pan fermentado son buenas opciones, igual que las pipas de calabaza y los anacardos.',
  },
  iodine: {
    role: 'Forma las hormonas tiroideas, que marcan el ritmo del metabolismo.',
    plantBased:
      'Sin pescado ni lácteos, las fuentes fiables son la sal yodada, las bebidas vegetales con yodo o un suplemento. Las algas varían muchísimo y el kombu puede aportar demasiado. Pocos alimentos tienen un valor medido, así que tu total puede parecer bajo.',
  },
  selenium: {
    role: 'Protege las células y ayuda al funcionamiento de la tiroides.',
    plantBased:
      'Su cantidad en las plantas depende del suelo, que es pobre en buena parte de Europa. Una o dos nueces de Brasil suelen cubrir un día; un puñado diario es demasiado.',
  },
  magnesium: {
    role: 'Interviene en cientos de reacciones en los músculos, los nervios y los huesos.',
    plantBased:
      'Suele abundar en una dieta vegetal gracias a semillas, frutos secos, legumbres, cereales integrales y hojas verdes. Unos riñones sanos eliminan el exceso de los alimentos.',
  },
  potassium: {
    role: 'Equilibra los líquidos, regula el latido y ayuda a bajar la tensión.',
    plantBased:
      'Abunda en patatas, alubias, lentejas, calabaza y orejones. Si tienes una enfermedad renal, sigue el objetivo que te marque tu médico.',
  },
  phosphorus: {
    role: 'Forma hueso junto con el calcio y ayuda a las células a almacenar energía.',
    plantBased:
      'El de semillas, cereales y legumbres se absorbe peor que el de origen animal, pero contienen tanto que rara vez falta.',
  },
  copper: {
    role: 'Ayuda a aprovechar el hierro y a formar tejido conectivo.',
    plantBased:
      'Abunda en frutos secos, semillas, legumbres y chocolate negro, así que una dieta vegetal suele aportar de sobra.',
  },
  manganese: {
    role: 'Ayuda a formar hueso y a procesar hidratos y proteínas.',
    plantBased:
      'Los cereales integrales, los frutos secos, las legumbres y el té tienen tanto que una dieta vegetal puede superar el límite. No se han visto daños solo por los alimentos, pero no añadas más con suplementos.',
  },
  sodium: {
    role: 'Equilibra los líquidos y transmite los impulsos nerviosos. En exceso sube la tensión.',
    plantBased:
      'La mayor parte viene del pan, la salsa de soja, los caldos, el queso y los sustitutos de la carne. 2300 mg son más o menos una cucharadita de sal. Registra también la que usas al cocinar.',
  },
  ala: {
    role: 'Es el omega-3 esencial. El cuerpo convierte una pequeña parte en EPA y DHA.',
    plantBased:
      'Sin pescado, es tu omega-3 principal. Una cucharada de chía o de lino molido, o un puñadito de nueces, cubre un día.',
  },
  epa: {
    role: 'Es un omega-3 de cadena larga que ayuda a regular la inflamación y la coagulación.',
    plantBased:
      'Las plantas terrestres apenas lo contienen, pero fabricas algo a partir del ALA. El aceite de algas lo aporta directamente, sin pescado.',
  },
  dha: {
    role: 'Es un omega-3 de cadena larga que forma parte del cerebro y de la retina.',
    plantBased:
      'Fabricas muy poco a partir del ALA, y el huevo tiene una pequeña cantidad. El aceite de algas es la fuente vegana; consúltalo si estás embarazada o das el pecho.',
  },
  saturated_fat: {
    role: 'Es una fuente de energía que sube el colesterol LDL. Las guías aconsejan menos del 10 % de las calorías.',
    plantBased:
      'Sin carne, viene sobre todo del coco, el aceite de palma, el chocolate, la mantequilla y el queso, incluidos muchos quesos veganos.',
  },
  monounsaturated_fat: {
    role: 'Ayuda a bajar el colesterol LDL cuando sustituye a la grasa saturada.',
    plantBased:
      'Sus mejores fuentes son el aceite de oliva y de colza, el aguacate, las almendras y las avellanas.',
  },
  polyunsaturated_fat: {
    role: 'Incluye el omega-3 y el omega-6, los dos tipos de grasa que el cuerpo no puede fabricar.',
    plantBased:
      'El omega-6 abunda en las semillas y sus aceites. El omega-3 requiere más atención: lo aportan el lino, la chía, el cáñamo y las nueces.',
  },
  cholesterol: {
    role: 'Forma membranas celulares, algunas hormonas y vitamina D. El cuerpo fabrica todo el que necesita.',
    plantBased:
      'Los vegetales prácticamente no tienen, así que lo que veas aquí suele venir del huevo o los lácteos.',
  },
  histidine: {
    role: 'Forma proteínas y produce histamina, que interviene en las defensas y la digestión.',
    plantBased:
      'La soja, las alubias, los cacahuetes y los cereales integrales la cubren si tomas suficiente proteína.',
  },
  isoleucine: {
    role: 'Es un aminoácido ramificado que los músculos usan para repararse y obtener energía.',
    plantBased: 'El tofu, las lentejas, las semillas y la avena son buenas fuentes.',
  },
  leucine: {
    role: 'Es un aminoácido ramificado que indica a los músculos que fabriquen proteína.',
    plantBased:
      'La mayoría de las proteínas vegetales tienen algo menos que las animales. Si entrenas mucho o eres mayor, incluye soja, seitán o legumbres en cada comida.',
  },
  lysine: {
    role: 'Forma proteínas, como el colágeno, y produce carnitina.',
    plantBased:
      'Es el aminoácido que más fácilmente escasea, porque los cereales tienen poco. Lo compensan las alubias, las lentejas, la soja, la quinoa y los pistachos.',
  },
  methionine: {
    role: 'Inicia cada proteína nueva y aporta azufre a las células.',
    plantBased:
      'Las legumbres tienen poca; los cereales, el sésamo y las nueces de Brasil, más. Basta con tomar de ambos grupos a lo largo del día.',
  },
  phenylalanine: {
    role: 'Se convierte en tirosina, con la que se forman la dopamina, la adrenalina y las hormonas tiroideas.',
    plantBased: 'Abunda en la soja, las legumbres, los frutos secos y los cereales.',
  },
  threonine: {
    role: 'Forma proteínas, entre ellas las del moco que protege el intestino.',
    plantBased: 'La soja, las lentejas, las alubias y las semillas son buenas fuentes.',
  },
  tryptophan: {
    role: 'Produce serotonina, melatonina y parte de tu niacina.',
    plantBased: 'Abunda en las pipas de calabaza, la soja, la avena y los cacahuetes.',
  },
  valine: {
    role: 'Es un aminoácido ramificado que interviene en el crecimiento y la reparación muscular.',
    plantBased: 'Las legumbres, la soja, las semillas y los cereales integrales la cubren bien.',
  },
};
