import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { useToast } from '../../../shared/components';
import { mailLink, mapsLink, phoneLink, type Destination } from '../links';

/** Opens the device's own maps, phone or mail app. */
export function useReachOut() {
  const { t } = useTranslation();
  const toast = useToast();
  const open = (link: string) =>
    Linking.openURL(link).catch(() => toast(t('clients.reach.noApp'), { tone: 'error' }));
  return {
    openMaps: (site: Destination) => open(mapsLink(site, Platform.OS)),
    call: (phone: string) => open(phoneLink(phone)),
    mail: (email: string) => open(mailLink(email)),
  };
}
