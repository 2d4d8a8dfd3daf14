// Spanish texts shared by all screens.
import type { common as english } from '../en/common';

export const common: typeof english = {
  back: 'Atrás',
  cancel: 'Cancelar',
  close: 'Cerrar',
  done: 'Hecho',
  save: 'Guardar',
  delete: 'Eliminar',
  retry: 'Reintentar',
  moreOptions: 'Más opciones',
  clearSearch: 'Borrar la búsqueda',
  loading: 'Cargando',
  loadFailed: 'No se ha podido cargar',
  loadFailedHint: 'Tus datos siguen en el móvil. Inténtalo otra vez.',
  saveFailed: 'No se ha podido guardar',
  shareFailed: 'No se ha podido compartir',
  today: 'Hoy',
  yesterday: 'Ayer',
  noLocation: 'Sin ubicación',
  west: 'O',
  namePair: '{{first}} y {{second}}',
  nameRequired: 'Escribe un nombre',
  nameTooLong: 'Usa {{maxLength}} caracteres como mucho',
  notes: 'Notas',
  notesPlaceholder: 'Apunta algo de esta partida…',
  notesTooLong: 'En las notas caben {{maxLength}} caracteres.',
  discardTitle: '¿Descartar los cambios?',
  discardMessage: 'Lo que has puesto aquí no se ha guardado.',
  discard: 'Descartar',
  keepEditing: 'Seguir editando',
  startup: {
    unreadableTitle: 'No se han podido abrir tus partidas',
    unreadableMessage:
      'No se ha cambiado ni borrado nada. Comprueba que queda espacio en el móvil e inténtalo otra vez.',
    newerTitle: 'Hay que actualizar Duples',
    newerMessage:
      'Tus partidas se guardaron con una versión más nueva de Duples. Están intactas: actualiza la app para abrirlas.',
    crashTitle: 'Algo ha fallado',
    crashMessage: 'No se ha perdido ni una piedra. La partida sigue donde la dejaste.',
    crashAction: 'Volver a la mesa',
  },
};
