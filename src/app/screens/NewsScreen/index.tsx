import DraftsIcon from '@material-symbols/svg-400/rounded/edit_note.svg';
import { useNavigation } from '@react-navigation/native';

import { Button } from '../../components/Button';
import { ConnectedOfflineBanner } from '../../components/ConnectedOfflineBanner';
import { FirstSyncPlaceholder } from '../../components/FirstSyncPlaceholder';
import { FloatingButton } from '../../components/FloatingButton';
import { LargeTitleHeader } from '../../components/LargeTitleHeader';
import { Screen } from '../../components/Screen';
import { useHasSynced } from '../../hooks/useCache';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { Feed } from './Feed';
import { FeedSkeleton } from './FeedSkeleton';

export function NewsScreen() {
  const navigation = useNavigation();
  const hasSynced = useHasSynced();
  const isEditor = useCurrentUser().role === 'editor';

  return (
    <Screen hasTabBar>
      <LargeTitleHeader
        title="News"
        actions={
          isEditor && (
            <Button
              compact
              variant="tonal"
              icon={DraftsIcon}
              label="Drafts"
              onPress={() => navigation.navigate('PostDrafts')}
            />
          )
        }
      />
      <ConnectedOfflineBanner />
      {hasSynced ? (
        <Feed isEditor={isEditor} />
      ) : (
        <FirstSyncPlaceholder skeleton={<FeedSkeleton />} errorTitle="Could not load the news" />
      )}
      {isEditor && <FloatingButton label="New post" onPress={() => navigation.navigate('PostEditor')} />}
    </Screen>
  );
}
