// English texts of Settings, About and Privacy.
export const settings = {
  title: 'Settings',
  appearance: 'Appearance',
  theme: 'Theme',
  themes: { system: 'System', dark: 'Dark', oled: 'OLED black' },
  language: 'Language',
  languages: { system: 'System', en: 'English', es: 'Español' },
  atTheTable: 'At the table',
  haptics: 'Haptics',
  hapticsHint: 'Vibrate when points are added',
  voice: 'Voice',
  voiceHint: 'Say the score aloud when it changes',
  newMatches: 'New matches',
  defaultPoints: 'Default points',
  defaultVacas: 'Default vacas goal',
  location: 'Location',
  locationHint: 'Save where each match is played',
  locationDenied:
    'This phone does not let Duples use its location, so matches are saved without one.',
  openPhoneSettings: 'Open phone settings',
  phoneSettingsFailed: 'Could not open the phone’s settings',
  dataAndApp: 'Your data and the app',
  backup: { title: 'Backup', hint: 'Export everything, or import a file' },
  about: {
    title: 'About',
    hint: 'Version and credits',
    version: 'Version {{version}}',
    description:
      'Keeps the score of Mus, runs your leagues and teaches the game. Named after the best hand at pares: two pairs, as at the table.',
    credits: 'Credits',
    texts: {
      title: 'Texts',
      text: 'The Spanish text and the content of Learn were written by an AI model. Rules vary from table to table, so agree on yours before you deal.',
    },
    fonts: {
      title: 'Typefaces',
      text: 'Fraunces, © 2018 The Fraunces Project Authors, and Figtree, © 2022 The Figtree Project Authors. Both under the SIL Open Font License 1.1.',
    },
    icons: {
      title: 'Icons',
      text: 'Material Design Icons by Pictogrammers, under the Apache License 2.0.',
    },
    maps: {
      title: 'Maps',
      text: '© OpenStreetMap contributors, under the Open Database License. See openstreetmap.org/copyright.',
    },
  },
  privacy: {
    title: 'Privacy',
    hint: 'What can leave this phone, and when',
    headline: 'Duples collects no data',
    introduction:
      'It has no account, server, adverts or analytics. Your matches, players, notes and locations are kept on this phone. This is everything that can leave it.',
    onTap: 'Only when you tap',
    summary: {
      title: 'Share summary',
      text: 'The teams, players, league, scores, date and duration go to the app that you choose. Notes and location never do.',
    },
    standings: {
      title: 'Share standings or a round',
      text: 'The league’s name, its players’ names and their results go to the app that you choose.',
    },
    backupFile: {
      title: 'Export a backup',
      text: 'One file with everything, notes and locations included, goes where you send it. It is not encrypted: whoever has it can read it.',
    },
    map: {
      title: 'Show map',
      text: 'Map tiles are requested from OpenStreetMap, which sees the area to within about a kilometre, your IP address and the app’s name and version. The tiles stay in the phone’s cache.',
    },
    openInMaps: {
      title: 'Open in maps',
      text: 'The match’s exact coordinates and your IP address go to Apple Maps on iOS, or to Google Maps on Android.',
    },
    byPhone: 'Through your phone’s own services',
    location: {
      title: 'Location provider',
      text: 'With Location on, Duples asks for one position when a match starts. To find it, the phone may tell Apple or Google which Wi-Fi networks and masts are nearby.',
    },
    speech: {
      title: 'Speech engine',
      text: 'With Voice on, the team names and the score go to the phone’s speech engine. Some voices work online, and send that text to their maker.',
    },
    systemBackup: {
      title: 'System backup',
      text: 'On iOS, the phone’s iCloud or computer backup includes all that Duples holds, notes and locations too. You can leave Duples out of the iCloud backup in the phone’s settings. On Android, system backup is off for Duples.',
    },
  },
};
