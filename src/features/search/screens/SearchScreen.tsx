import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDistance } from '../../../i18n/units';
import type { UserPlace } from '../../../shared/api/generated';
import { ConfirmDialog } from '../../../shared/components/ConfirmDialog';
import { Screen } from '../../../shared/components/Screen';
import type { Place } from '../../../shared/types/place';
import { useSettingsStore } from '../../../store/settingsStore';
import { FormatGuide } from '../components/FormatGuide';
import { HospitalButton } from '../components/HospitalButton';
import { HospitalSheet } from '../components/HospitalSheet';
import { PlaceList } from '../components/PlaceList';
import { PlaceMenu } from '../components/PlaceMenu';
import { ProblemMessage } from '../components/ProblemMessage';
import { SearchField } from '../components/SearchField';
import type { SearchOutcome } from '../findPlaces';
import { useOpenPlace } from '../hooks/useOpenPlace';
import { useSearchOutcome } from '../hooks/useSearchOutcome';
import { parseSearchInput } from '../parsing/searchInput';
import { setSearchText, useSearchTextStore } from '../searchText';

type Sheet =
  | { type: 'hospitals' }
  | { type: 'menu'; place: UserPlace }
  | { type: 'farResult'; place: Place; distanceM: number };

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const units = useSettingsStore(settings => settings.units);
  const text = useSearchTextStore(state => state.text);
  const { outcome, isLoading, searchNow } = useSearchOutcome(text);
  const openPlace = useOpenPlace();
  const [sheet, setSheet] = useState<Sheet | null>(null);
  const isIdle = outcome.places.length === 0 && !outcome.problem;

  // The screen unmounts when a trip starts or the user signs out.
  useEffect(() => () => setSearchText(''), []);

  function closeSheet(): void {
    setSheet(null);
  }

  function openFromSheet(place: Place): void {
    closeSheet();
    openPlace(place);
  }

  function openResult(place: Place, { unconfirmedDistanceM }: SearchOutcome): void {
    if (unconfirmedDistanceM === undefined) {
      openPlace(place);
    } else {
      setSheet({ type: 'farResult', place, distanceM: unconfirmedDistanceM });
    }
  }

  /** A position or three words have one answer, which opens. Among addresses the crew picks. */
  async function submitSearch(): Promise<void> {
    const submittedOutcome = await searchNow();
    const place = submittedOutcome?.places[0];
    if (place && !submittedOutcome.problem && parseSearchInput(text).kind !== 'text') {
      openResult(place, submittedOutcome);
    }
  }

  function renderHeader(): ReactElement | null {
    if (outcome.problem) {
      return (
        <ProblemMessage
          problem={outcome.problem}
          hasResults={outcome.places.length > 0}
          onRetry={() => void searchNow()}
          onSearchAsText={() => setSearchText(text.replace(/[./]+/g, ' ').trim())}
        />
      );
    }
    return isIdle ? <HospitalButton onPress={() => setSheet({ type: 'hospitals' })} /> : null;
  }

  return (
    <Screen title={t('search.title')} isTab isScrollable={false}>
      <SearchField
        text={text}
        isLoading={isLoading}
        onChangeText={setSearchText}
        onSubmit={() => void submitSearch()}
      />
      <PlaceList
        results={outcome.places}
        header={renderHeader()}
        emptyContent={isIdle ? <FormatGuide /> : null}
        onPressResult={place => openResult(place, outcome)}
        onPressStored={openPlace}
        onOpenMenu={place => setSheet({ type: 'menu', place })}
      />
      {sheet?.type === 'hospitals' && (
        <HospitalSheet onSelect={openFromSheet} onClose={closeSheet} />
      )}
      {sheet?.type === 'menu' && <PlaceMenu place={sheet.place} onClose={closeSheet} />}
      {sheet?.type === 'farResult' && (
        <ConfirmDialog
          title={t('search.farResult.title', { distance: formatDistance(sheet.distanceM, units) })}
          message={t('search.farResult.message', { words: sheet.place.label })}
          confirmLabel={t('search.farResult.confirm')}
          confirmVariant="primary"
          cancelLabel={t('search.farResult.cancel')}
          onConfirm={() => openFromSheet(sheet.place)}
          onCancel={closeSheet}
        />
      )}
    </Screen>
  );
}
