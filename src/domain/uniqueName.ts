// Validation of the names that must be unique: those of players and of leagues.
import { findNameLengthError, type NameError } from './names';
import { getNameKey } from './text';

interface Named {
  name: string;
}

/** The item called `name`, ignoring case, stray spaces and the encoding of accents. */
export function findByName<Item extends Named>(items: Item[], name: string): Item | undefined {
  const nameKey = getNameKey(name);
  return items.find((item) => getNameKey(item.name) === nameKey);
}

export function findUniqueNameError(
  name: string,
  maxLength: number,
  otherItems: Named[],
): NameError | null {
  return (
    findNameLengthError(name, maxLength) ?? (findByName(otherItems, name) ? 'duplicate' : null)
  );
}
