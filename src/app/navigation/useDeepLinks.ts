import {
  getPathFromState,
  getStateFromPath,
  type NavigationContainerRefWithCurrent,
  type PathConfigMap,
  StackActions,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useRoot } from '../contexts/RootContext';
import { useSession } from '../contexts/SessionContext';
import { accountLinkPaths } from './routes/accountRoutes';
import { appointmentLinkPaths } from './routes/appointmentRoutes';
import { chatLinkPaths } from './routes/chatRoutes';
import { groupLinkPaths } from './routes/groupRoutes';
import { newsLinkPaths } from './routes/newsRoutes';
import { notificationLinkPaths } from './routes/notificationRoutes';
import type { StackParams } from './types';

type ContainerRef = NavigationContainerRefWithCurrent<StackParams>;

const LINK_CONFIG: { screens: PathConfigMap<StackParams> } = {
  screens: {
    Home: { screens: { Calendar: 'calendar', News: 'news', Groups: 'groups', Chats: 'chats', Profile: 'profile' } },
    ...accountLinkPaths,
    ...appointmentLinkPaths,
    ...chatLinkPaths,
    ...groupLinkPaths,
    ...newsLinkPaths,
    ...notificationLinkPaths,
  },
};

function getCurrentLink(containerRef: ContainerRef): string | null {
  const state = containerRef.getRootState();
  return state ? getPathFromState(state, LINK_CONFIG).replace(/^\/|\?.*/g, '') : null;
}

/** Opens the screen on top of the current one, so that nothing typed is lost. Ignores an unknown `link`. */
function openLink(containerRef: ContainerRef, link: string): void {
  const route = getStateFromPath(link, LINK_CONFIG)?.routes[0];
  if (!route || link === getCurrentLink(containerRef)) return;

  const tab = route.state?.routes[0];
  containerRef.dispatch(
    tab ? StackActions.popTo('Home', { screen: tab.name }) : StackActions.push(route.name, route.params),
  );
}

/**
 * Opens the root's pending link, which may date from before the sign-in, and reports the current one. Returns the
 * handlers for the navigation container.
 */
export function useDeepLinks(containerRef: ContainerRef): { onReady: () => void; onStateChange: () => void } {
  const { navigation } = useRoot();
  const session = useSession();
  const pendingLink = useStore(navigation, (state) => state.pendingLink);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (!isReady || pendingLink === null) return;
    navigation.setState({ pendingLink: null });
    openLink(containerRef, pendingLink);
  }, [isReady, pendingLink, navigation, containerRef]);

  return {
    onReady: () => setIsReady(true),
    onStateChange: () => {
      session.currentLink = getCurrentLink(containerRef);
    },
  };
}
