// The sample seasons that the dev entry point can load.
export interface SeasonOptions {
  seed: number;
  playerNames: string[];
  teamNames: string[];
  leagueNames: string[];
  membersPerLeague: number;
  matchCount: number;
  pointsPerGame: number;
}

const club: SeasonOptions = {
  seed: 12,
  playerNames: 'Ane Luis Marta Jon Iker Nerea Begoña Paco Álvaro José Maite Zoe'.split(' '),
  teamNames: ['Los Primos', 'La Peña', 'Txapeldunak', 'Abuelos', 'Nietos', 'Los del Bar'],
  leagueNames: ['Liga de invierno', 'Fiestas'],
  membersPerLeague: 8,
  matchCount: 24,
  pointsPerGame: 40,
};

/** Every name is at or near its limit. */
const longNames: SeasonOptions = {
  ...club,
  playerNames: club.playerNames.map((name) => `${name} Goikoetxea Mendizabal`.slice(0, 30)),
  teamNames: ['Muslaris de Barañáin', 'Hermandad Mano Buena', 'Campeones del Mundo!'],
  leagueNames: [
    'Campeonato de invierno de la Sociedad 27',
    'Memorial de las fiestas de San Bartolomé',
  ],
  matchCount: 10,
};

export const SAMPLE_SEASONS = { club, longNames };
export type SampleName = keyof typeof SAMPLE_SEASONS;
