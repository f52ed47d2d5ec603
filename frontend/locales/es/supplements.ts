import type { supplements as english } from '../en/supplements';

export const supplements: typeof english = {
  title: 'Suplementos',
  list: 'Lo que tomas',
  add: 'Añadir un suplemento',
  manage: 'Gestionar suplementos',
  empty: {
    title: 'Aún no tienes suplementos',
    message: 'Copia la etiqueta una vez. Después, cada dosis es un toque en Hoy.',
  },
  internationalUnit: 'UI',
  nutrientCount_one: '{{count}} nutriente',
  nutrientCount_other: '{{count}} nutrientes',
  labelRows: { vitamin_a: 'Vitamina A (de betacaroteno)', retinol: 'Vitamina A (retinol o retinilo)' },
  schedule: { daily: 'Cada día', weekly: 'Algunos días' },
  kinds: {
    b12: {
      name: 'Vitamina B12',
      summary: 'La que no aportan las plantas',
      guidance: 'The Vegan Society aconseja al menos 10 µg al día, o al menos 2000 µg una vez por semana.',
    },
    vitamin_d: {
      name: 'Vitamina D',
      summary: 'Para los meses con poco sol',
      guidance:
        '1000 UI son 25 µg. La D2 y la D3 de liquen son veganas; el resto de D3 suele venir de la lana.',
    },
    iodine: {
      name: 'Yodo',
      summary: 'Si no usas sal yodada',
      guidance:
        'Un adulto necesita 150 µg al día. El yoduro de potasio es más fiable que el kelp, que varía mucho.',
    },
    algae_oil: {
      name: 'Aceite de algas',
      summary: 'Omega-3 EPA y DHA sin pescado',
      guidance: 'Anota el DHA y el EPA de la etiqueta, no el peso del aceite.',
    },
    iron: {
      name: 'Hierro',
      summary: 'Si te lo ha indicado tu médico',
      guidance: 'Anota el hierro elemental: 200 mg de sulfato ferroso desecado contienen unos 65 mg.',
    },
    multivitamin: {
      name: 'Multivitamínico',
      summary: 'Varios nutrientes en una dosis',
      guidance: 'Rellena lo que figure en tu etiqueta y deja el resto en blanco.',
    },
    other: {
      name: 'Otro suplemento',
      summary: 'Calcio, zinc, magnesio y más',
      guidance: 'Ponle un nombre y añade los nutrientes de su etiqueta.',
    },
  },
  dose: {
    take: 'Tomar',
    takeNamed: 'Tomar {{name}}',
    takeToday: 'Tomar {{name}} hoy',
    takenToday: 'Tomado',
    taken: 'Dosis tomada · {{amount}}',
    remove: 'Quitar la dosis de {{name}}',
    logged: 'Dosis de {{name}} registrada',
    removed: 'Dosis de {{name}} eliminada',
  },
  editor: {
    newTitle: 'Nuevo suplemento',
    editTitle: 'Editar suplemento',
    name: 'Nombre',
    dose: 'En una dosis',
    doseHint: 'Compruébalo con tu etiqueta. «mcg» significa µg.',
    unit: 'Unidad de {{name}}',
    addNutrient: 'Añadir un nutriente',
    removeNutrient: 'Quitar {{name}}',
    schedule: 'Cuándo lo tomas',
    aboveLimit:
      'Supera el límite máximo diario: {{names}}. Revisa la unidad y toma esta cantidad solo por indicación médica.',
    delete: 'Eliminar suplemento',
    deleteTitle: '¿Eliminar {{name}}?',
    deleteMessage: 'Su recordatorio se desactiva. Las dosis que has tomado siguen en tu registro.',
  },
  validation: {
    noAmount: 'Indica la cantidad de al menos un nutriente',
    implausibleAmount: 'Es demasiado para una dosis. Revisa la unidad.',
    noWeekday: 'Elige al menos un día',
  },
  setup: {
    introduction:
      'Las plantas no aportan B12 de forma fiable. Si tomas un suplemento, copia la dosis de la etiqueta y la tendrás a un toque en Hoy.',
    save: 'Guardar mi B12',
    skip: 'Ahora no',
  },
  b12: {
    gauge: '{{amount}} de {{minimum}} µg',
    metDays: 'Cubierta {{metDayCount}}\u00a0de\u00a07\u00a0días',
    setUp: 'Configurar',
    weekStatuses: {
      sufficient: 'Vas bien: cubierta {{metDayCount}} de 7 días',
      insufficient: 'Cubierta {{metDayCount}}\u00a0de\u00a07\u00a0días. Intenta que sean al menos 4.',
      coveredBySupplement: 'Cubierta por tu suplemento',
    },
    food: 'Alimentos {{amount}}',
    supplements: 'Suplementos {{amount}}',
    metDayLabel: '{{date}}: {{food}} de alimentos, {{supplement}} de suplementos. Objetivo cumplido.',
    missedDayLabel:
      '{{date}}: {{food}} de alimentos, {{supplement}} de suplementos. Por debajo del objetivo.',
    routine: 'Tu rutina de B12',
    noSupplement: '¿Tomas un suplemento de B12? Añádelo y cada dosis contará aquí.',
    addSupplement: 'Añadir suplemento de B12',
  },
  regimens: {
    title: 'Tres formas de cubrirla',
    fortifiedFoods: {
      title: 'Alimentos enriquecidos',
      description: 'Dos o tres veces al día, al menos 3 µg en total',
    },
    dailyDose: { title: 'Un suplemento diario', description: 'Al menos 10 µg' },
    weeklyDose: { title: 'Un suplemento semanal', description: 'Al menos 2000 µg' },
    explanation:
      'Basta con una de ellas. Solo absorbes un poco de B12 cada vez, así que cuanto más espacies las tomas, más necesitas. Consulta a tu médico si notas hormigueo, entumecimiento o cansancio persistente.',
    source: 'Fuente: The Vegan Society',
  },
  reminders: {
    title: 'Recordatorios',
    meals: 'Comidas',
    noSupplements: 'Después podrás elegir la hora del aviso',
    changeTime: 'Cambiar la hora de {{name}}, ahora {{time}}',
    footnote: 'Los recordatorios se guardan en este teléfono y funcionan sin conexión.',
    permissionDenied: 'Sorrel no puede enviarte avisos.',
    limitExceeded: 'Tu teléfono no admite tantos recordatorios. Pon varios suplementos a la misma hora.',
    schedulingFailed: 'No se pudieron programar tus recordatorios. Vuelve a abrir Sorrel para reintentarlo.',
    doseTitle_one: 'Es la hora de tu suplemento',
    doseTitle_other: 'Es la hora de tus suplementos',
    mealTitles: {
      breakfast: '¿Qué has desayunado?',
      lunch: '¿Qué has comido?',
      dinner: '¿Qué has cenado?',
      snack: '¿Has picado algo hoy?',
    },
    mealBody: 'Anótalo ahora que lo recuerdas.',
  },
  errors: { supplement_limit_reached: 'Puedes guardar hasta 20 suplementos. Elimina uno para añadir otro.' },
};
