import type { IconName } from '../../../shared/components/Icon';
import type { ColorName } from '../../../shared/constants/theme';
import type { Place } from '../../../shared/types/place';

const KIND_ICONS = {
  apartments: 'office-building-outline',
  farm: 'barn',
  road: 'highway',
  junction: 'call-split',
  emergency_hospital: 'hospital-box-outline',
  hospital: 'hospital-building',
  health: 'medical-bag',
  police: 'police-badge-outline',
  fire_station: 'fire-station',
  ambulance_station: 'ambulance',
  station: 'train',
  bus_stop: 'bus-stop',
  education: 'school-outline',
  park: 'tree-outline',
  sport: 'run',
  shop: 'storefront-outline',
  pub: 'glass-mug-variant',
  food: 'silverware-fork-knife',
  hotel: 'bed-outline',
  fuel: 'gas-station-outline',
  parking: 'parking',
  place_of_worship: 'hands-pray',
  care: 'hand-heart-outline',
  building: 'domain',
  area: 'city-variant-outline',
  coordinates: 'crosshairs-gps',
  grid_reference: 'grid',
  three_words: 'dots-horizontal',
  clearway_words: 'dots-horizontal',
  house: 'home-outline',
  street: 'road-variant',
  postcode: 'mailbox-outline',
  place: 'map-marker-outline',
} satisfies Record<string, IconName>;

/** The groups in which the app presents the server's open-ended categories. */
type PlaceKind = keyof typeof KIND_ICONS;

const GROUPED_CATEGORIES: [PlaceKind, string[]][] = [
  ['area', ['city', 'borough', 'town', 'village', 'hamlet', 'suburb', 'quarter', 'neighbourhood']],
  ['care', ['social_facility', 'nursing_home']],
  ['education', ['school', 'college', 'university', 'kindergarten']],
  ['food', ['restaurant', 'cafe', 'fast_food']],
  ['health', ['doctors', 'clinic', 'dentist', 'pharmacy']],
  ['hotel', ['guest_house', 'hostel']],
  ['park', ['garden', 'playground', 'nature_reserve', 'recreation_ground', 'wood']],
  ['postcode', ['postcode_district']],
  ['pub', ['bar', 'nightclub']],
  ['sport', ['stadium', 'sports_centre', 'pitch', 'fitness_centre', 'golf_course']],
];

const KIND_COLORS: Partial<Record<PlaceKind, ColorName>> = {
  house: 'accent',
  apartments: 'accent',
  farm: 'accent',
  emergency_hospital: 'danger',
};

function isPlaceKind(category: string): category is PlaceKind {
  return Object.hasOwn(KIND_ICONS, category);
}

export function getPlaceKind(place: Place): PlaceKind {
  const category = place.category ?? 'place';
  if (isPlaceKind(category)) {
    return category;
  }
  return GROUPED_CATEGORIES.find(([, categories]) => categories.includes(category))?.[0] ?? 'place';
}

export function getKindIcon(kind: PlaceKind): { icon: IconName; iconColor?: ColorName } {
  return { icon: KIND_ICONS[kind], iconColor: KIND_COLORS[kind] };
}
