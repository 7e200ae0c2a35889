import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { IconName } from '@/components/icons/icon';
import { EmptyState } from '@/components/ui/empty-state';
import { useOpenTogether } from '@/hooks/use-open-together';
import { useSession } from '@/hooks/use-session';
import type { Activity } from '@/lib/api/generated';
import { isUserAlone, type UpNextSelection } from '@/lib/up-next/selection';

const EMPTY_STATES: Record<Activity, { icon: IconName; title: string; message: string }> = {
  watch: {
    icon: 'tv',
    title: 'Nothing to watch',
    message: 'Episodes and movies that you follow wait here once they are out.',
  },
  read: {
    icon: 'book',
    title: 'Nothing to read',
    message: 'Books that you follow, and new ones by your authors, wait here once they are out.',
  },
  listen: {
    icon: 'headphones',
    title: 'Nothing to listen to',
    message: 'Albums that you follow, and new ones by your artists, wait here once they are out.',
  },
  play: {
    icon: 'game',
    title: 'Nothing to play',
    message: 'Games that you follow wait here once they are out.',
  },
};

interface EmptyUpNextProps {
  selection: UpNextSelection;
  onChange: (fields: Partial<UpNextSelection>) => void;
}

export function EmptyUpNext({ selection, onChange }: EmptyUpNextProps): ReactElement {
  const navigation = useNavigation();
  const openTogether = useOpenTogether();
  const { userId } = useSession();
  const { activity, memberIds, maxRuntimeMinutes } = selection;

  if (activity === 'watch' && maxRuntimeMinutes !== undefined) {
    return (
      <EmptyState
        icon="timer"
        title="Nothing that short"
        message="No next episode or movie is known to fit in that time."
        action={{
          label: 'Show any length',
          onPress: () => onChange({ maxRuntimeMinutes: undefined }),
        }}
      />
    );
  }
  if (activity === 'watch' && selection.services) {
    return (
      <EmptyState
        icon="tv"
        title="Nothing on your services"
        message="No next episode or movie is on a service that has been picked."
        action={{ label: 'Show everything', onPress: () => onChange({ services: undefined }) }}
        secondaryAction={{
          label: 'Choose services',
          onPress: () => navigation.navigate('ServicePicker'),
        }}
      />
    );
  }
  if (activity === 'watch' && !isUserAlone(userId, memberIds)) {
    return (
      <EmptyState
        icon="users"
        title="Nothing waiting"
        message="Choose what these people watch, and its next episode will be here."
        action={{ label: 'Choose who watches what', onPress: () => openTogether('household') }}
      />
    );
  }
  return (
    <EmptyState
      {...EMPTY_STATES[activity]}
      action={{
        label: 'Find something to follow',
        onPress: () => navigation.navigate('Tabs', { screen: 'Suggestions' }),
      }}
    />
  );
}
