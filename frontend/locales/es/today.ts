import type { today as english } from '../en/today';

export const today: typeof english = {
  kcalLeft: 'kcal libres',
  kcalOver: 'kcal de más',
  ofKcalEaten: 'de {{target}} kcal',
  allNutrients: 'Ver nutrientes',
  incomplete: '* Algunos alimentos no tienen este dato',
  chooseDate: 'Elegir una fecha',
  backToToday: 'Volver a hoy',
  dayWithEntries: '{{date}}, con registros',
  empty: { title: 'Aún no hay nada: añade tu primer alimento', action: 'Añadir alimento' },
  repeatYesterday: 'Lo mismo que ayer',
  repeatPreviousDay: 'Igual que el día anterior',
  entry: {
    date: 'Fecha: {{date}}',
    deleted: 'Has eliminado {{name}}',
    updated: 'Has actualizado {{name}}',
    unsynced: 'Sin sincronizar',
  },
  sync: {
    offline: 'Sin conexión. Lo que registres se guarda en tu teléfono.',
    partialDay: 'No se ha podido cargar este día y pueden faltar registros. Aun así, puedes añadir más.',
    pending_one: '{{count}} cambio está guardado en tu teléfono y se sincronizará cuando haya conexión.',
    pending_other:
      '{{count}} cambios están guardados en tu teléfono y se sincronizarán cuando haya conexión.',
    rejectedTitle_one: 'Un cambio no se ha guardado',
    rejectedTitle_other: '{{count}} cambios no se han guardado',
    discard: 'Descartar',
  },
  errors: {},
};
