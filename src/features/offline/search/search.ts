/**
 * Text search: match names first, then look up houses in the best streets and postcodes.
 *
 * The modules here mirror those in server/clearway/places/, so change them together.
 */

import type { PlaceResult, Position } from '../../../shared/api/generated';
import { flatMapInBatches } from './batches';
import { dropDuplicates, type Candidate } from './candidates';
import { listRelatedNumbers } from './houseNumbers';
import { findHouses, findNamedPlaces, type PlaceSearch } from './placeIndex';
import { Query } from './Query';
import { Ranker, type Match } from './Ranker';
import { SearchRules } from './SearchRules';
import { isSubset } from './sets';
import { findCorrections } from './spelling';

const MAX_WORD_COUNT = 40;
const MAX_RESULT_COUNT = 10;
const MAX_PARENT_COUNT = 16;
const MAX_AREA_COUNT = 3;
/** A result that scores this much below the first is noise. */
const MAX_SCORE_GAP = 2;

/** Returns the best of `matches`, which may come from several packs. */
export function selectResults(matches: Match[]): PlaceResult[] {
  const places = dropNoise(sortMatches(matches)).map(match => match.place);
  return dropDuplicates(places, MAX_RESULT_COUNT);
}

/**
 * Searches for the words as typed. If that leaves some unexplained, it corrects spellings and also
 * looks around the settlements and postcodes that the text names.
 */
export async function findMatches(search: PlaceSearch, text: string): Promise<Match[]> {
  const { pack, bias } = search;
  const rules = new SearchRules(pack.readJson(pack.header.searchRules));
  const typedWords = rules.splitWords(text).slice(0, MAX_WORD_COUNT);
  const query = new Query(rules, typedWords);
  const places = await findQueryPlaces(search, query, bias);
  const ranker = new Ranker(query, places, bias);
  const matches = await rankPlaces(search, ranker, places);
  const [best] = matches;
  if (best && query.isExplainedBy(best.wordIndexes)) {
    return matches;
  }

  // Words that found a house need no second reading.
  const settledIndexes = best?.place.numberKeys.length ? best.wordIndexes : new Set<number>();
  const openWords = typedWords.filter((_word, index) => !settledIndexes.has(index));
  const corrected = new Query(rules, typedWords, await findCorrections(search, rules, openWords));
  const newKeys = [...corrected.phrases.keys()].filter(key => !query.phrases.has(key));
  const openAreas = ranker.areas.filter(area => !isSubset(area.wordIndexes, settledIndexes));
  const newPlaces = await findNamedPlaces(search, newKeys, [], bias);
  for (const area of sortMatches(openAreas).slice(0, MAX_AREA_COUNT)) {
    newPlaces.push(...(await findQueryPlaces(search, corrected, area.place)));
  }
  if (newPlaces.length === 0) {
    return matches;
  }
  const placesById = new Map([...places, ...newPlaces].map(place => [place.id, place]));
  const allPlaces = [...placesById.values()];
  return rankPlaces(search, new Ranker(corrected, allPlaces, bias), allPlaces);
}

function findQueryPlaces(
  search: PlaceSearch,
  query: Query,
  centre: Position | null,
): Promise<Candidate[]> {
  const prefixes = query.prefixes.map(({ prefix }) => prefix);
  return findNamedPlaces(search, [...query.phrases.keys()], prefixes, centre);
}

/** Returns the matches among `places` and among their houses. */
async function rankPlaces(
  { pack, yieldControl }: PlaceSearch,
  ranker: Ranker,
  places: Candidate[],
): Promise<Match[]> {
  const matches = sortMatches(
    await flatMapInBatches(places, place => ranker.scorePlace(place) ?? [], yieldControl),
  );
  const houseMatches = dropNoise(matches)
    .filter(hasHouseNumber)
    .slice(0, MAX_PARENT_COUNT)
    .flatMap(parent => {
      const numbers = listRelatedNumbers(ranker.query.getWord(parent.numberIndex));
      const houses = findHouses(pack, parent.place, numbers);
      return houses.map(house => ranker.scoreHouse(house, parent, parent.numberIndex));
    });
  return sortMatches([...houseMatches, ...matches]);
}

function hasHouseNumber(match: Match): match is Required<Match> {
  return match.numberIndex !== undefined;
}

/** Returns the best first. On a tie, "12 Mill Lane" precedes "Flat 1, 12 Mill Lane". */
function sortMatches(matches: Match[]): Match[] {
  return [...matches].sort(
    (first, second) =>
      second.score - first.score ||
      first.place.label.length - second.place.label.length ||
      first.place.placeIndex - second.place.placeIndex,
  );
}

function dropNoise(sortedMatches: Match[]): Match[] {
  const bestScore = sortedMatches[0]?.score ?? 0;
  return sortedMatches.filter(match => match.score > bestScore - MAX_SCORE_GAP);
}
