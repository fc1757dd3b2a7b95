import { getErrorMessage } from '../../../entities/errorMessages';
import { BackHeader } from '../../components/BackHeader';
import { ConnectedOfflineBanner } from '../../components/ConnectedOfflineBanner';
import { ErrorState } from '../../components/ErrorState';
import { FormScrollView } from '../../components/FormScrollView';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/types';
import { useCalendarLink } from '../../queries/calendarLink';
import { LinkCard } from './LinkCard';
import { ResetSection } from './ResetSection';

export function CalendarLinkScreen({ navigation }: ScreenProps<'CalendarLink'>) {
  const { data: link, error, isFetching, refetch } = useCalendarLink();

  return (
    <Screen grouped>
      <BackHeader title="Calendar link" onBack={() => navigation.goBack()} />
      <ConnectedOfflineBanner />
      {error && !link ? (
        <ErrorState
          title="Could not load your link"
          message={getErrorMessage(error)}
          retrying={isFetching}
          onRetry={() => void refetch()}
        />
      ) : (
        <FormScrollView>
          <LinkCard url={link?.url} />
          <ListSection
            title="Where to paste it"
            footer="Office calendars can take hours to refresh. Skillyard always has the latest."
          >
            <ListRow title="Outlook" description="Add calendar, then Subscribe from web" />
            <ListRow title="Google Calendar" description="On a computer: Other calendars, then From URL" />
            <ListRow title="Apple Calendar" description="Calendars, Add Calendar, then Add Subscription Calendar" />
          </ListSection>
          {link && <ResetSection />}
        </FormScrollView>
      )}
    </Screen>
  );
}
