// Decides which of a backup's players, or leagues, are ones that the phone already has.
import { cleanText, getNameKey } from './text';

export interface NamedRecord {
  id: string;
  name: string;
}

export interface NamedRecordMapping {
  /** The id on the phone of each record of the file, by its id in the file. */
  phoneIds: Map<string, string>;
  /** The records that the phone lacks, under names that are free on it. */
  additions: NamedRecord[];
  /** The names in `additions` that were given a number. */
  numberedNames: string[];
}

function createNumberedName(name: string, usedKeys: Set<string>, maxLength: number): string {
  for (let number = 2; ; number += 1) {
    const suffix = ` ${number}`;
    const stem = Array.from(name).slice(0, maxLength - suffix.length);
    const numberedName = cleanText(stem.join('') + suffix);
    if (!usedKeys.has(getNameKey(numberedName))) return numberedName;
  }
}

/**
 * Maps by id, then by name. Two records of the file never map to one of the phone, since they may
 * have played each other: where one has its id and another its name, the other gets a numbered name.
 */
export function mapNamedRecords(
  fileRecords: NamedRecord[],
  phoneRecords: NamedRecord[],
  maxNameLength: number,
): NamedRecordMapping {
  const fileIds = new Set(fileRecords.map(({ id }) => id));
  const existingIds = new Set(phoneRecords.map(({ id }) => id));
  const idsByKey = new Map(phoneRecords.map(({ id, name }) => [getNameKey(name), id]));
  const usedKeys = new Set([...phoneRecords, ...fileRecords].map(({ name }) => getNameKey(name)));
  const mapping: NamedRecordMapping = { phoneIds: new Map(), additions: [], numberedNames: [] };

  for (const { id, name } of fileRecords) {
    const namesakeId = idsByKey.get(getNameKey(name));
    mapping.phoneIds.set(id, id);
    if (existingIds.has(id)) continue;
    if (namesakeId === undefined) {
      mapping.additions.push({ id, name: cleanText(name) });
    } else if (fileIds.has(namesakeId)) {
      const numberedName = createNumberedName(cleanText(name), usedKeys, maxNameLength);
      usedKeys.add(getNameKey(numberedName));
      mapping.additions.push({ id, name: numberedName });
      mapping.numberedNames.push(numberedName);
    } else {
      mapping.phoneIds.set(id, namesakeId);
    }
  }
  return mapping;
}
