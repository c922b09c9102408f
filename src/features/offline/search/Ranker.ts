/** Scoring of candidates. One point is one distinctive query word found in a place's name. */

import type { Position } from '../../../shared/api/generated';
import { BoundedCache } from '../pack/BoundedCache';
import { estimateDistanceM, type Candidate } from './candidates';
import {
  matchContext,
  matchName,
  mentionsPhrase,
  sumQueryWeights,
  type NameMatch,
} from './matching';
import type { Query } from './Query';
import { hasOnlyDigits } from './SearchRules';
import { getDifference, getUnion, isSubset, listRange, type IndexSet } from './sets';

// server/clearway/places/ranking.py gives the reason for each value.
const CONTEXT_FACTOR = 0.8;
const NEARBY_AREA_FACTOR = 0.4;
const PROMINENCE_BONUS = 0.15;
const WHOLE_QUERY_BONUS = 0.25;
const DISTANCE_COST = 0.1;
const ADDRESS_FORM_BONUS = 1.5;
const EXACT_NUMBER_BONUS = 0.3;
const INCLUDED_NUMBER_BONUS = 0.2;
const RELATED_NUMBER_BONUS = 0.08;
const HOUSE_DETAIL_BONUS = 0.02;

/** Candidates share many names and context phrases. */
const CACHED_TEXT_COUNT = 1_000;

export interface Match {
  score: number;
  place: Candidate;
  /** The indexes of the query's words that the place accounts for. */
  wordIndexes: IndexSet;
  /** For a street or a postcode, the index of the query word that is the house number. */
  numberIndex?: number;
}

export class Ranker {
  /** The settlements and postcodes that the query names in full. */
  readonly areas: Match[];
  private readonly nameMatches = new BoundedCache(CACHED_TEXT_COUNT, (name: string) =>
    matchName(this.query, name),
  );
  private readonly mentions = new BoundedCache(CACHED_TEXT_COUNT, (text: string) =>
    mentionsPhrase(this.query, text),
  );

  constructor(
    readonly query: Query,
    places: Candidate[],
    private readonly bias: Position | null,
  ) {
    this.areas = places
      .filter(place => query.rules.areaRadiiM.has(place.category))
      .flatMap(place => {
        const { score, wordIndexes, isComplete } = this.matchBestName(place);
        return isComplete ? { score: score - this.getDistanceCost(place), place, wordIndexes } : [];
      });
  }

  scorePlace(place: Candidate): Match | null {
    const { query } = this;
    const name = this.matchBestName(place);
    if (!this.identifiesPlace(name, place)) {
      return null;
    }
    const contextIndexes = this.matchOwnContext(name, place);
    const ownIndexes = getUnion(name.wordIndexes, contextIndexes);
    const areaIndexes = getDifference(this.matchNearbyAreas(place), ownIndexes);
    const wordIndexes = getUnion(ownIndexes, areaIndexes);
    let score =
      name.score +
      CONTEXT_FACTOR * sumQueryWeights(query, contextIndexes) +
      NEARBY_AREA_FACTOR * sumQueryWeights(query, areaIndexes) +
      this.getProminence(place) -
      this.getDistanceCost(place);
    if (name.isComplete && query.isExplainedBy(name.wordIndexes)) {
      score += WHOLE_QUERY_BONUS;
    }
    const numberIndex = this.findNumberIndex(place, name, wordIndexes);
    if (place.category === 'street' && numberIndex === Math.min(...name.wordIndexes) - 1) {
      score += ADDRESS_FORM_BONUS * name.completeness ** 2;
    }
    return { score, place, wordIndexes, numberIndex };
  }

  /** Scores a house of the street or postcode `parent` whose number is related to the query's. */
  scoreHouse(house: Candidate, parent: Match, numberIndex: number): Match {
    const { query } = this;
    const nameIndexes = getUnion(this.matchBestName(parent.place).wordIndexes, [numberIndex]);
    const details = matchContext(query, [...house.context, ...house.numberKeys], nameIndexes);
    const ownIndexes = getUnion(nameIndexes, details);
    const numberBonus = getNumberBonus(query.getWord(numberIndex), house);
    let score = parent.score + numberBonus + HOUSE_DETAIL_BONUS * details.size;
    if (parent.place.matchType === 'postcode') {
      // A postcode can span several streets, and the query may name another of them.
      const otherStreet = getDifference(
        parent.wordIndexes,
        ownIndexes,
        this.matchNearbyAreas(house),
      );
      score -= CONTEXT_FACTOR * sumQueryWeights(query, otherStreet);
    }
    return { score, place: house, wordIndexes: getUnion(parent.wordIndexes, ownIndexes) };
  }

  private matchBestName(place: Candidate): NameMatch {
    return place.names
      .map(name => this.nameMatches.getValue(name))
      .reduce((best, match) => (match.score > best.score ? match : best));
  }

  private getProminence({ category }: Candidate): number {
    if (this.query.rules.minorCategories.has(category)) {
      return -PROMINENCE_BONUS;
    }
    return this.query.rules.prominentCategories.has(category) ? PROMINENCE_BONUS : 0;
  }

  private getDistanceCost(place: Candidate): number {
    const distanceM = this.bias ? estimateDistanceM(this.bias, place) : 0;
    return DISTANCE_COST * Math.log1p(distanceM / 1000);
  }

  private matchNearbyAreas(place: Candidate): IndexSet {
    const { areaRadiiM } = this.query.rules;
    const nearbyAreas = this.areas.filter(
      area => estimateDistanceM(area.place, place) <= (areaRadiiM.get(area.place.category) ?? 0),
    );
    return new Set(nearbyAreas.flatMap(area => [...area.wordIndexes]));
  }

  /**
   * Returns the index of the number next to the name of a street or a postcode. Other numbers in a
   * message are ages, counts and call categories. The exception is one that starts a query with a
   * postcode, where the street between them may be garbled.
   */
  private findNumberIndex(
    place: Candidate,
    name: NameMatch,
    explained: IndexSet,
  ): number | undefined {
    if (place.category !== 'street' && place.category !== 'postcode') {
      return undefined;
    }
    const indexes = this.query.numberIndexes.filter(index => !name.wordIndexes.has(index));
    const start = Math.min(...name.wordIndexes);
    const nearestFirst = [
      ...indexes.filter(index => index < start).reverse(),
      ...indexes.filter(index => index > start),
    ];
    const adjacentIndexes = nearestFirst.filter(index => {
      const wordsBetween = listRange(Math.min(index, start) + 1, Math.max(index, start));
      const isAdjacent = isSubset(wordsBetween, getUnion(explained, indexes));
      return isAdjacent || (index === 0 && place.category === 'postcode');
    });
    // A flat or unit is the house number only if the query has no other.
    return (
      adjacentIndexes.find(index => /^\d/.test(this.query.getWord(index))) ?? adjacentIndexes[0]
    );
  }

  /** Half a postcode does not, nor do only the generic words or the numbers of a name. */
  private identifiesPlace(name: NameMatch, place: Candidate): boolean {
    const { query } = this;
    const words = [...name.wordIndexes].map(index => query.getWord(index));
    if (name.isComplete) {
      return words.length === query.words.length || !words.every(hasOnlyDigits);
    }
    return place.category !== 'postcode' && words.some(word => query.rules.isSpecificWord(word));
  }

  /** Gives no credit to a place that shares only its town's name with the query. */
  private matchOwnContext(name: NameMatch, place: Candidate): IndexSet {
    const isNamesake = this.areas.some(area => isSubset(name.wordIndexes, area.wordIndexes));
    if (isNamesake && !name.isComplete && place.category !== 'street') {
      return new Set();
    }
    const phrases = place.context.filter(text => this.mentions.getValue(text));
    return matchContext(this.query, phrases, name.wordIndexes);
  }
}

function getNumberBonus(number: string, { numberKeys }: Candidate): number {
  if (number === numberKeys[0]) {
    return EXACT_NUMBER_BONUS;
  }
  return numberKeys.includes(number) ? INCLUDED_NUMBER_BONUS : RELATED_NUMBER_BONUS;
}
