// Spanish texts of Settings, About and Privacy.
import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  title: 'Ajustes',
  appearance: 'Aspecto',
  theme: 'Tema',
  themes: { system: 'Sistema', dark: 'Oscuro', oled: 'Negro OLED' },
  language: 'Idioma',
  languages: { system: 'Sistema', en: 'English', es: 'Español' },
  atTheTable: 'En la mesa',
  haptics: 'Vibración',
  hapticsHint: 'Vibra al apuntar piedras',
  voice: 'Voz',
  voiceHint: 'Canta el tanteo cuando cambia',
  newMatches: 'Partidas nuevas',
  defaultPoints: 'Piedras por juego',
  defaultVacas: 'Vacas para ganar',
  location: 'Ubicación',
  locationHint: 'Guarda dónde se juega',
  locationDenied:
    'Este móvil no deja que Duples use la ubicación, así que las partidas se guardan sin ella.',
  openPhoneSettings: 'Abrir ajustes del móvil',
  phoneSettingsFailed: 'No se han podido abrir los ajustes del móvil',
  dataAndApp: 'Tus datos y la app',
  backup: { title: 'Copia de seguridad', hint: 'Expórtalo todo o importa un archivo' },
  about: {
    title: 'Acerca de',
    hint: 'Versión y créditos',
    version: 'Versión {{version}}',
    description:
      'Lleva el tanteo del mus, organiza tus ligas y enseña a jugar. Se llama como la mejor jugada de pares: dos parejas, igual que en la mesa.',
    credits: 'Créditos',
    texts: {
      title: 'Textos',
      text: 'Los textos en español y el contenido de Aprender los ha escrito un modelo de IA. Las reglas cambian de una mesa a otra: acordad las vuestras antes de repartir.',
    },
    fonts: {
      title: 'Tipografías',
      text: 'Fraunces, © 2018 The Fraunces Project Authors, y Figtree, © 2022 The Figtree Project Authors. Ambas con licencia SIL Open Font License 1.1.',
    },
    icons: {
      title: 'Iconos',
      text: 'Material Design Icons, de Pictogrammers, con licencia Apache 2.0.',
    },
    maps: {
      title: 'Mapas',
      text: '© Colaboradores de OpenStreetMap, con licencia Open Database License. Más en openstreetmap.org/copyright.',
    },
  },
  privacy: {
    title: 'Privacidad',
    hint: 'Qué puede salir de este móvil, y cuándo',
    headline: 'Duples no recoge datos',
    introduction:
      'No tiene cuentas, servidor, anuncios ni analíticas. Tus partidas, jugadores, notas y ubicaciones se guardan en este móvil. Esto es todo lo que puede salir de él.',
    onTap: 'Solo cuando tú lo pides',
    summary: {
      title: 'Compartir el resumen',
      text: 'Las parejas, los jugadores, la liga, el tanteo, la fecha y la duración van a la app que elijas. Las notas y la ubicación, nunca.',
    },
    standings: {
      title: 'Compartir la clasificación o una jornada',
      text: 'El nombre de la liga, los de sus jugadores y sus resultados van a la app que elijas.',
    },
    backupFile: {
      title: 'Exportar una copia',
      text: 'Un archivo con todo, incluidas las notas y las ubicaciones, va adonde lo envíes. No está cifrado: quien lo tenga puede leerlo.',
    },
    map: {
      title: 'Ver mapa',
      text: 'Las imágenes del mapa se piden a OpenStreetMap, que ve la zona con un margen de un kilómetro más o menos, tu dirección IP y el nombre y la versión de la app. Las imágenes quedan en la caché del móvil.',
    },
    openInMaps: {
      title: 'Abrir en mapas',
      text: 'Las coordenadas exactas de la partida y tu dirección IP van a Mapas de Apple en iOS, o a Google Maps en Android.',
    },
    byPhone: 'Por los servicios del propio móvil',
    location: {
      title: 'Servicio de ubicación',
      text: 'Con Ubicación activada, Duples pide una sola posición al empezar la partida. Para calcularla, el móvil puede decir a Apple o a Google qué redes wifi y antenas tiene cerca.',
    },
    speech: {
      title: 'Motor de voz',
      text: 'Con Voz activada, los nombres de las parejas y el tanteo pasan al motor de voz del móvil. Algunas voces funcionan por internet y envían ese texto a su fabricante.',
    },
    systemBackup: {
      title: 'Copia del sistema',
      text: 'En iOS, la copia del móvil en iCloud o en un ordenador incluye todo lo que guarda Duples, también las notas y las ubicaciones. Puedes sacar Duples de la copia de iCloud en los ajustes del móvil. En Android, la copia del sistema está desactivada para Duples.',
    },
  },
};
