import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '../../../navigation/routes';
import { RowGroup } from '../../../shared/components/Card';
import { Icon } from '../../../shared/components/Icon';
import { ListRow } from '../../../shared/components/ListRow';
import { Screen } from '../../../shared/components/Screen';
import { SectionTitle } from '../../../shared/components/SectionTitle';
import { captureError, getServices } from '../../../shared/services/services';
import libraryLicences from '../libraryLicences.json';

const CREDITS = [
  { name: 'openStreetMap', icon: 'map-outline', url: 'https://www.openstreetmap.org/copyright' },
  { name: 'mapbox', icon: 'layers-outline', url: 'https://www.mapbox.com/about/maps' },
  { name: 'scowl', icon: 'alphabetical-variant', url: 'http://wordlist.aspell.net' },
  { name: 'eff', icon: 'format-list-text', url: 'https://www.eff.org/dice' },
  { name: 'naturalEarth', icon: 'earth', url: 'https://www.naturalearthdata.com' },
  { name: 'barlow', icon: 'format-font', url: 'https://github.com/jpt/barlow' },
  { name: 'icons', icon: 'shape-outline', url: 'https://pictogrammers.com/docs/general/license/' },
] as const;

const LINK_ICON = <Icon name="open-in-new" size={20} color="muted" />;

export function LicencesScreen({ navigation }: RootScreenProps<'Licences'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('account.licences.title')} onBack={() => navigation.goBack()}>
      <SectionTitle>{t('account.licences.content')}</SectionTitle>
      <RowGroup>
        {CREDITS.map(({ name, icon, url }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`account.licences.credits.${name}.title`)}
            subtitle={t(`account.licences.credits.${name}.detail`)}
            detail={LINK_ICON}
            onPress={() => openLink(url)}
          />
        ))}
      </RowGroup>
      <SectionTitle>{t('account.licences.software')}</SectionTitle>
      <RowGroup>
        {Object.entries(libraryLicences).map(([name, licence]) => (
          <ListRow
            key={name}
            title={name}
            subtitle={licence}
            detail={LINK_ICON}
            onPress={() => openLink(`https://www.npmjs.com/package/${name}`)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}

function openLink(url: string): void {
  getServices().links.openUrl(url).catch(captureError);
}
