// The English texts, by area.
import { backup } from './backup';
import { common } from './common';
import { history } from './history';
import { leagues } from './leagues';
import { learn } from './learn';
import { match } from './match';
import { play } from './play';
import { players } from './players';
import { settings } from './settings';

export const en = { backup, common, history, leagues, learn, match, play, players, settings };
