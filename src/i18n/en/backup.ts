// English texts of Backup.
export const backup = {
  title: 'Backup',
  exportTitle: 'Keep a copy',
  exportDetail:
    'One file with every match, player and league, and your settings. Keep it somewhere other than this phone.',
  exportAction: 'Export a backup',
  exportConfirmTitle: 'Export everything?',
  exportConfirmMessage:
    'The file includes your notes and the location of each match. Anyone you send it to can read them.',
  exportConfirm: 'Export',
  importTitle: 'Restore or merge',
  importDetail:
    'Adds what this phone is missing, and shows you first. No match here is deleted or replaced.',
  importLimit: 'Files of up to {{maxMegabytes}} MB.',
  importAction: 'Import a backup',
  importConfirm: 'Import',
  chooseAnother: 'Choose another file',
  counts: {
    matchCount_one: 'match',
    matchCount_other: 'matches',
    playerCount_one: 'player',
    playerCount_other: 'players',
    leagueCount_one: 'league',
    leagueCount_other: 'leagues',
  },
  progress: {
    exporting: 'Preparing the file…',
    checking: 'Checking the file…',
    importing: 'Importing…',
    matches: '{{completedCount}} of {{totalCount}} matches',
    canLeave: 'It carries on if you leave this screen.',
  },
  summary: {
    title: 'This will be added',
    importedTitle: 'Backup imported',
    nothingTitle: 'Nothing to add',
    nothingDetail: 'Importing this file would change nothing on this phone.',
    memberships_one: '{{count}} league membership',
    memberships_other: '{{count}} league memberships',
    fixtures_one: '{{count}} fixture',
    fixtures_other: '{{count}} fixtures',
    settings: 'The settings saved in the file',
    resumed: 'A match in progress, to resume from Play',
    leftOut: 'The file’s match in progress is left out, because this phone already has one.',
    existing_one: '{{count}} match is already on this phone and stays as it is.',
    existing_other: '{{count}} matches are already on this phone and stay as they are.',
    keptSchedules_one: '{{count}} league keeps this phone’s fixtures instead of the file’s.',
    keptSchedules_other: '{{count}} leagues keep this phone’s fixtures instead of the file’s.',
    unlinked_one:
      '{{count}} match counts in the standings without its fixture, which this phone lacks or has already played.',
    unlinked_other:
      '{{count}} matches count in the standings without their fixtures, which this phone lacks or has already played.',
    numbered: 'Given a number, because the name is in use here: {{names}}',
  },
  unchanged: 'Nothing on this phone has changed.',
  failures: {
    empty: {
      title: 'This file is empty',
      hint: 'It may not have finished downloading. Download it again.',
    },
    tooLarge: {
      title: 'This file is too large',
      hint: 'Duples imports files of up to {{maxMegabytes}} MB.',
    },
    notBackup: {
      title: 'This is not a Duples backup',
      hint: 'Choose a file made with “Export a backup”.',
    },
    newer: {
      title: 'This backup is from a newer version',
      hint: 'Update Duples, then import it again.',
    },
    truncated: {
      title: 'This backup is incomplete',
      hint: 'The end of the file is missing. Download or export it again.',
    },
    damaged: {
      title: 'This backup is damaged',
      hint: 'Some of its data is unreadable or does not add up. Export it again.',
    },
    readFailed: {
      title: 'Could not read the file',
      hint: 'Check that the file is on the phone and that there is free space.',
    },
    importFailed: {
      title: 'Could not import',
      hint: 'Check that the phone has free space, then try again.',
    },
    exportFailed: {
      title: 'Could not export',
      hint: 'Check that the phone has free space, then try again.',
    },
  },
};
