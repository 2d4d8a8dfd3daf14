// Spanish texts of Backup.
import type { backup as english } from '../en/backup';

export const backup: typeof english = {
  title: 'Copia de seguridad',
  exportTitle: 'Guarda una copia',
  exportDetail:
    'Un archivo con todas las partidas, jugadores y ligas, y tus ajustes. Guárdalo fuera de este móvil.',
  exportAction: 'Exportar una copia',
  exportConfirmTitle: '¿Exportarlo todo?',
  exportConfirmMessage:
    'El archivo incluye tus notas y la ubicación de cada partida. Quien lo reciba podrá leerlas.',
  exportConfirm: 'Exportar',
  importTitle: 'Recupera una copia',
  importDetail:
    'Añade lo que le falta a este móvil, y antes te lo enseña. No borra ni sustituye ninguna partida.',
  importLimit: 'Archivos de hasta {{maxMegabytes}} MB.',
  importAction: 'Importar una copia',
  importConfirm: 'Importar',
  chooseAnother: 'Elegir otro archivo',
  counts: {
    matchCount_one: 'partida',
    matchCount_other: 'partidas',
    playerCount_one: 'jugador',
    playerCount_other: 'jugadores',
    leagueCount_one: 'liga',
    leagueCount_other: 'ligas',
  },
  progress: {
    exporting: 'Preparando el archivo…',
    checking: 'Comprobando el archivo…',
    importing: 'Importando…',
    matches: '{{completedCount}} de {{totalCount}} partidas',
    canLeave: 'Sigue aunque salgas de esta pantalla.',
  },
  summary: {
    title: 'Se añadirá esto',
    importedTitle: 'Copia importada',
    nothingTitle: 'Nada que añadir',
    nothingDetail: 'Importar este archivo no cambiaría nada en este móvil.',
    memberships_one: '{{count}} inscripción en una liga',
    memberships_other: '{{count}} inscripciones en ligas',
    fixtures_one: '{{count}} cruce del calendario',
    fixtures_other: '{{count}} cruces del calendario',
    settings: 'Los ajustes guardados en el archivo',
    resumed: 'Una partida en juego, para seguirla desde Jugar',
    leftOut: 'La partida en juego del archivo se queda fuera, porque este móvil ya tiene una.',
    existing_one: '{{count}} partida ya está en este móvil y se queda como está.',
    existing_other: '{{count}} partidas ya están en este móvil y se quedan como están.',
    keptSchedules_one: '{{count}} liga conserva el calendario de este móvil y no el del archivo.',
    keptSchedules_other:
      '{{count}} ligas conservan el calendario de este móvil y no el del archivo.',
    unlinked_one:
      '{{count}} partida cuenta en la clasificación sin su cruce, que aquí no existe o ya está jugado.',
    unlinked_other:
      '{{count}} partidas cuentan en la clasificación sin sus cruces, que aquí no existen o ya están jugados.',
    numbered: 'Con un número, porque el nombre ya se usa aquí: {{names}}',
  },
  unchanged: 'No ha cambiado nada en este móvil.',
  failures: {
    empty: {
      title: 'El archivo está vacío',
      hint: 'Puede que no terminara de descargarse. Descárgalo otra vez.',
    },
    tooLarge: {
      title: 'El archivo es demasiado grande',
      hint: 'Duples importa archivos de hasta {{maxMegabytes}} MB.',
    },
    notBackup: {
      title: 'No es una copia de Duples',
      hint: 'Elige un archivo creado con «Exportar una copia».',
    },
    newer: {
      title: 'La copia es de una versión más nueva',
      hint: 'Actualiza Duples y vuelve a importarla.',
    },
    truncated: {
      title: 'La copia está incompleta',
      hint: 'Le falta el final al archivo. Descárgala o expórtala otra vez.',
    },
    damaged: {
      title: 'La copia está dañada',
      hint: 'Hay datos que no se pueden leer o no cuadran. Expórtala otra vez.',
    },
    readFailed: {
      title: 'No se ha podido leer el archivo',
      hint: 'Comprueba que el archivo está en el móvil y que queda espacio.',
    },
    importFailed: {
      title: 'No se ha podido importar',
      hint: 'Comprueba que queda espacio en el móvil e inténtalo otra vez.',
    },
    exportFailed: {
      title: 'No se ha podido exportar',
      hint: 'Comprueba que queda espacio en el móvil e inténtalo otra vez.',
    },
  },
};
