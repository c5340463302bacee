import AppBar from '../../components/AppBar';
import { QueryPlaceholder } from '../../components/QueryView';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import type { RootScreenProps } from '../../navigation/types';
import { useProviderQuery } from '../../queries/providers';
import MusicianProfile from './MusicianProfile';
import ProfileLayout from './ProfileLayout';
import ProfileSkeleton from './ProfileSkeleton';
import VenueProfile from './VenueProfile';

export default function ProviderProfileScreen({ route }: RootScreenProps<'ProviderProfile'>) {
  const { providerId, serviceId, date, draft } = route.params;
  const providerQuery = useProviderQuery(providerId);
  const provider = providerQuery.data && { ...providerQuery.data, ...draft };

  if (!provider) {
    return (
      <Screen>
        <AppBar />
        <ScrollContent>
          <QueryPlaceholder query={providerQuery} skeleton={<ProfileSkeleton />} />
        </ScrollContent>
      </Screen>
    );
  }
  if (provider.rooms.length > 0) {
    return <VenueProfile provider={provider} initialDate={date} />;
  }
  const service = provider.services.find(({ id }) => id === serviceId) ?? provider.services[0];
  return service ? (
    <MusicianProfile provider={provider} initialService={service} initialDate={date} />
  ) : (
    <ProfileLayout provider={provider} />
  );
}
